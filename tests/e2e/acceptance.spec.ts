import { expect, test } from './app';

const FALLING = 'seconds,bpm\n0,72\n30,64\n60,64';

test('1. a fresh install shows the empty calendar with the watch prompt', async ({ app }) => {
  await app.open();
  await app.phone.shows('January 2027', 'Start your first session on your watch.');
  await expect(app.phone.root.getByRole('button', { name: /: 0 minutes$/ })).toHaveCount(31);
});

test('2. Box with one cycle gives four phase taps 4 s apart, and ends in the summary', async ({
  app,
}) => {
  await app.open();
  await app.freeze();
  await app.watch.press('Box', ...Array(9).fill('Fewer cycles'));
  await expect(app.watch.button('Fewer cycles')).toBeDisabled();
  await app.watch.shows('too short to save');
  await app.watch.press('Start');
  await app.wait(19);
  expect(await app.phaseTaps()).toEqual([
    [3, 'inhale'],
    [7, 'hold'],
    [11, 'exhale'],
    [15, 'holdEmpty'],
    [19, 'finish'],
  ]);
  await app.watch.shows('Complete', '19 s', '1 of 1', 'Too short to save');
  await app.phone.shows('Start your first session on your watch.');
});

test('3. at 21:30 haptic-only is locked on, and an override lasts one session', async ({ app }) => {
  await app.open('2027-01-07T21:30:00Z');
  const { watch } = app;
  await watch.shows('Bedtime');
  await watch.press('Box');
  await expect(watch.toggle('Haptic only')).toBeChecked();
  await expect(watch.toggle('Haptic only')).toBeDisabled();
  await watch.press('Override once');
  await expect(watch.toggle('Haptic only')).not.toBeChecked();
  await watch.press('Start', 'End', 'Done', 'Box');
  await expect(watch.toggle('Haptic only')).toBeChecked();
});

test('4. with the wrist down for 60 s the taps go on, and 4-7-8 completes', async ({ app }) => {
  await app.open();
  await app.freeze();
  await app.watch.start('4-7-8');
  await app.set('Wrist raised', false);
  await expect(app.watch.button('Pause')).toBeHidden();
  await app.wait(60);
  expect((await app.phaseTaps()).map(([at]) => at)).toEqual([3, 7, 14, 22, 26, 33, 41, 45, 52, 60]);
  await app.set('Wrist raised', true);
  await app.watch.shows('Inhale', '4 of 4');
  await app.wait(19);
  await app.watch.shows('Complete', '1 min 19 s');
});

test('5. with health access denied the summary says so, and the session is saved', async ({
  app,
}) => {
  await app.open();
  await app.set('Health access', false);
  await app.watch.complete('4-7-8', 79);
  await app.watch.shows('Heart data unavailable');
  await app.phone.press('Today', '4-7-8');
  await app.phone.shows('Heart data unavailable');
});

test('6. 72 for the first 30 s and 64 for the last shows −8 bpm and a sparkline', async ({
  app,
}) => {
  await app.open();
  await app.replay(FALLING);
  await app.watch.complete('Calm 4-6', 63, { cycles: -4 });
  await app.phone.press('Today', 'Calm 4-6');
  for (const device of [app.watch, app.phone]) {
    await device.shows('−8 bpm', /^72$/, /^64$/);
    await expect(device.picture('from 72 to 64 bpm').locator('path').last()).toBeVisible();
  }
});

for (const [pattern, seconds, entry] of [
  ['4-7-8', 79, /4-7-8.*10 sessions.*−8 bpm/],
  ['Sigh', 21, /Sigh.*10 sessions.*Too short to measure a change/],
] as const) {
  test(`7. insights count to nine, and rank at the tenth ${pattern}`, async ({ app }) => {
    await app.open();
    await app.replay(FALLING);
    await app.phone.press('Insights');
    const ranking = app.phone.root.getByRole('list', { name: 'Average heart-rate change' });
    for (let count = 0; count < 10; count += 1) {
      await app.phone.shows(`${count} of 10 sessions logged`);
      await expect(ranking).toBeHidden();
      await app.watch.complete(pattern, seconds);
      await app.watch.press('Done');
    }
    await expect(ranking.getByRole('listitem')).toHaveText([entry]);
    await app.phone.shows('Too early to tell');
  });
}

test('8. a session logged out of reach arrives when the link returns, also after a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await app.set('Link', false);
  await app.watch.complete('Box', 163);
  await app.watch.press('Done');
  await page.reload();
  await app.phone.shows('Start your first session on your watch.');
  await app.set('Link', true);
  await expect(app.phone.button('Today')).toHaveAccessibleName(/2 minutes/);
});

test('9. deleting a session removes it from the calendar and both gardens', async ({ app }) => {
  await app.open();
  const { phone, watch } = app;
  await watch.complete('Coherent', 300);
  await watch.press('Done');
  await watch.complete('Box', 163);
  await watch.press('Done', 'Garden');
  await watch.shows('7 min this week');
  await phone.press('Today', 'Coherent', 'Delete session', 'Cancel');
  await watch.shows('7 min this week');
  await phone.press('Delete session', 'Delete');
  await phone.shows('1 session');
  await phone.press('Back');
  await expect(phone.button('Today')).toHaveAccessibleName(/2 minutes/);
  await phone.shows('2 min this week');
  await watch.shows('2 min this week');
});

test('10. a reminder set a minute ahead arrives, and denied permission shows the warning', async ({
  app,
}) => {
  await app.open();
  await app.freeze();
  const { phone } = app;
  await phone.press('Settings');
  await phone.field('Reminder time').fill('10:01');
  await phone.toggle('Wind-down reminder').click();
  await expect(phone.toggle('Wind-down reminder')).toBeChecked();
  await expect(phone.text('Time to wind down')).toBeHidden();
  await app.wait(60);
  await phone.shows('Time to wind down');

  await app.set('Notifications', false);
  await phone.shows('Notifications off in system settings.');
  await expect(phone.toggle('Wind-down reminder')).not.toBeChecked();
  await app.set('Notifications', true);
  await expect(phone.toggle('Wind-down reminder')).toBeChecked();
});

test('11. after 12 minutes today’s plant is at stage 3', async ({ app }) => {
  await app.open();
  for (const cycles of [6, 6]) {
    await app.watch.complete('Coherent', 366, { cycles });
    await app.watch.press('Done');
  }
  await app.watch.press('Garden');
  await expect(app.watch.picture('Thursday: 12 minutes, stage 3')).toBeVisible();
  await expect(app.watch.picture('0 minutes, stage 0')).toHaveCount(6);
});

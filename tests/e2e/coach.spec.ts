import { expect, test } from './app';
import { loadSamples } from './tour';

test('the lesson is offered once, names each cue as it plays, and can be replayed', async ({
  app,
}) => {
  await app.open();
  await app.freeze();
  const { phone, watch } = app;
  await watch.shows('New here?');
  await watch.press('Learn the taps');
  await watch.shows('Never practise while driving or in water');
  await watch.press('Play');
  for (const name of [
    'One tap',
    'Light ticks',
    'A sharp tap',
    'Two taps',
    'A long tap',
    'A run of taps',
  ]) {
    await watch.shows(name);
    await app.wait(5);
  }
  const kinds = new Set((await app.taps()).map(([, kind]) => kind));
  expect([...kinds]).toEqual(['inhale', 'tick', 'inhale2', 'hold', 'exhale', 'finish']);

  await watch.press('Back');
  await expect(watch.text('New here?')).toBeHidden();
  await watch.press('Learn the taps', 'Play');
  await app.wait(1);
  await watch.swipeRight();
  await watch.shows('Patterns');
  await app.wait(10);
  expect(await app.taps()).toHaveLength(1);
  await phone.shows('Start your first session');
});

test('five days earn a step of the ladder, and a deletion takes it back', async ({ app, page }) => {
  await app.open('2027-01-07T19:00:00Z');
  const { phone, watch } = app;
  for (const line of [
    '1 of 5 days',
    '2 of 5 days',
    '3 of 5 days',
    '4 of 5 days',
    'Calm 4-6 earned',
  ]) {
    await page.clock.fastForward('24:00:00');
    await watch.complete('Calm 4-6', 103);
    await watch.shows(line);
    await watch.press('Done');
  }
  await expect(watch.button('Suggested')).toHaveAccessibleName(/Calm 4-7/);
  await phone.press('Insights');
  await phone.shows('Earned', 'Your step · 0 of 5 days');

  await phone.press('Back', 'Today', 'Calm 4-6');
  await phone.radio('2').click();
  await expect(watch.button('Suggested')).toHaveAccessibleName(/Calm 4-6/);
  await phone.radio('3').click();
  await expect(watch.button('Suggested')).toHaveAccessibleName(/Calm 4-7/);
  await phone.press('Delete session', 'Delete');
  await expect(watch.button('Suggested')).toHaveAccessibleName(/Calm 4-6/);
});

for (const [guidance, tickTimes] of [
  ['Always', [4, 7, 8, 9, 10, 11, 13, 16, 17, 18, 19, 20]],
  ['Fade out', [4, 7, 8, 9, 10, 11, 13]],
  ['None', []],
] as const) {
  test(`with ticks set to "${guidance}" on the phone, the watch plays ${tickTimes.length}`, async ({
    app,
    page,
  }) => {
    await app.open();
    await app.freeze();
    await app.phone.press('Settings');
    await app.phone.radio(guidance).click();
    await app.phone.radio('Soft').click();
    await app.watch.start('Sigh', { isDark: true });
    await app.wait(21);
    expect((await app.taps()).flatMap(([at, kind]) => (kind === 'tick' ? [at] : []))).toEqual(
      tickTimes,
    );
    expect(await app.phaseTaps()).toHaveLength(7);
    await expect(page.getByRole('log').getByText('finish')).toHaveAttribute('data-strength', '50');
  });
}

test('a pattern of one’s own is checked, felt, synced, and never rewrites the past', async ({
  app,
}) => {
  await app.open();
  const { phone, watch } = app;
  await phone.press('Settings', 'New pattern');
  await phone.field('Name').fill('=1+1');
  for (const seconds of ['0.4', '21', '']) {
    await phone.field('Seconds of phase 1').fill(seconds);
    await phone.press('Save');
    await phone.shows('from 0.5 to 20', 'Fix the marked fields');
  }
  await phone.field('Seconds of phase 1').fill('5,5');
  await phone.radio('Hold').last().click();
  await phone.shows('needs an inhale and an exhale');
  await phone.press('Add phase', 'Feel it');
  await app.wait(16);
  expect((await app.phaseTaps()).map(([, kind]) => kind)).toEqual([
    'inhale',
    'hold',
    'exhale',
    'finish',
  ]);
  await phone.press('Back');
  await phone.shows('Discard your changes?');
  await phone.press('Cancel', 'Save');

  await watch.shows('In 5.5 · Hold 6 · Out 4');
  await watch.complete('=1+1', 158);
  await watch.press('Done');
  expect(await app.download('Export CSV')).toContain(`'=1+1`);

  await phone.press('Edit =1+1');
  await phone.field('Name').fill('Slow');
  await phone.press('Remove phase 2', 'Save');
  await watch.shows('In 5.5 · Out 4');
  await phone.press('Edit Slow', 'Delete pattern', 'Delete');
  await expect(watch.button('Slow')).toBeHidden();
  await phone.press('Back', 'Today', '=1+1');
  await phone.shows('In 5.5 · Hold 6 · Out 4');
});

test('Drift off is offered at bedtime, slows to 4-8, and ends unlit with no finish cue', async ({
  app,
}) => {
  await app.open();
  await expect(app.watch.button('Drift off')).toBeHidden();
  await app.controls.field('Time of day').fill('22:00');
  await app.freeze();
  await app.watch.start('Drift off');
  await app.wait(480);
  const taps = await app.phaseTaps();
  expect(taps.slice(0, 3)).toEqual([
    [3, 'inhale'],
    [5, 'exhale'],
    [8, 'inhale'],
  ]);
  expect(taps.slice(-2)).toEqual([
    [467, 'inhale'],
    [471, 'exhale'],
  ]);
  await expect(app.watch.root).toHaveText('');
  await expect(app.phone.button('Today')).toHaveAccessibleName(/7 minutes/);
  await app.watch.press('Show summary');
  await app.watch.shows('7 min 59 s');
  await expect(app.watch.text('How calm')).toBeHidden();
});

test('twelve weeks of history name a winner, and rank by calm and by week too', async ({ app }) => {
  await app.open();
  await loadSamples(app);
  const { phone } = app;
  await phone.press('Insights');
  await phone.shows('Coherent calms you most');
  await expect(
    phone
      .picture(/Latest sessions range from −\d+ to/)
      .first()
      .locator('circle'),
  ).toHaveCount(50);
  const calm = phone.root.getByRole('list', { name: 'How calm you felt' }).getByRole('listitem');
  await expect(calm.first()).toHaveText(/\d+ ratings[\d.]+ of 5/);
  await expect(phone.picture(/^Minutes a week since Oct 19: (\d+, ){11}\d+$/)).toBeVisible();
});

test('the counter says why sessions do not count', async ({ app, page }) => {
  await app.open();
  await app.watch.start('Box');
  await page.clock.fastForward(70_000);
  await app.watch.press('End', 'Done');
  await app.set('Health access', false);
  await app.watch.complete('Box', 163);
  await app.phone.press('Insights');
  await app.phone.shows('0 of 10', 'because it ended early', 'because it has no heart-rate change');
});

test.describe('on a Portuguese device', () => {
  test.use({ locale: 'pt-PT' });

  test('words, dates, times and decimals are Portuguese', async ({ app, page }) => {
    await app.open('2027-01-07T15:00:00Z');
    await app.watch.press('Coerente');
    await app.watch.shows('Inspire 5,5');
    await app.watch.press('Começar');
    await app.watch.shows('1 de 27');
    await page.clock.fastForward(300_000);
    await app.phone.press('Hoje');
    await app.phone.shows('7 de janeiro de 2027', '15:00 · 5 min', '1 sessão');
  });
});

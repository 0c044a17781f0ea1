import { expect, test } from './app';

test.describe('a morning session on the watch', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.freeze();
  });

  test('runs from the suggestion to the calendar, and is still there after a reload', async ({
    app,
    page,
  }) => {
    const { phone, watch } = app;
    await watch.start('Suggested');
    await app.wait(21);
    expect((await app.taps()).slice(0, 5)).toEqual([
      [3, 'inhale'],
      [4, 'tick'],
      [5, 'inhale2'],
      [6, 'exhale'],
      [7, 'tick'],
    ]);
    await expect(phone.button('Today'), 'saved before Done').toHaveAccessibleName(/1 minute/);
    await watch.radio('4').click();
    await phone.press('Today', 'Sigh');
    await expect(phone.radio('4')).toBeChecked();

    await page.reload();
    await watch.press('Garden');
    await expect(watch.picture('Thursday: 1 minute, stage 1, a sprout')).toBeVisible();
    await phone.press('Today');
    await expect(phone.button('Sigh')).toHaveAccessibleName('Sigh, 10:00 AM, 21 s');
  });

  test('keeps its times through an 8 s stall, with no burst', async ({ app, page }) => {
    await app.watch.start('Box', { isDark: true });
    await app.wait(4.5);
    await page.clock.fastForward(8000);
    await app.wait(3);
    expect(await app.taps()).toEqual([
      [3, 'inhale'],
      [4, 'tick'],
      [12.5, 'exhale'],
      [13, 'tick'],
      [14, 'tick'],
      [15, 'holdEmpty'],
    ]);
  });

  test('keeps its cues, length and heart data when the wall clock jumps an hour', async ({
    app,
    page,
  }) => {
    await app.replay('seconds,bpm\n0,72\n30,64');
    await app.watch.start('4-7-8', { isDark: true });
    await app.wait(40);
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 3_600_000);
    await app.wait(39);
    expect((await app.phaseTaps()).map(([at]) => at)).toEqual([
      3, 7, 14, 22, 26, 33, 41, 45, 52, 60, 64, 71, 79,
    ]);
    await app.watch.shows('1 min 19 s', '−8 bpm');
  });

  test('plays the rest of a paused phase, and leaves the pause out of its length', async ({
    app,
  }) => {
    await app.watch.start('Calm 4-6', { cycles: -8, isDark: true });
    await app.wait(4.5);
    await app.watch.press('Show controls', 'Pause');
    await app.wait(30);
    await app.watch.press('Resume');
    await app.wait(18.5);
    expect((await app.phaseTaps()).slice(0, 2)).toEqual([
      [3, 'inhale'],
      [37, 'exhale'],
    ]);
    await app.watch.shows('Complete', '23 s');
  });

  test('acts once when Start, End and Delete are pressed twice', async ({ app }) => {
    const { phone, watch } = app;
    await watch.complete('Sigh', 21);
    await watch.press('Done', 'Box');
    await watch.button('Start').dblclick();
    await app.wait(4);
    expect(await app.phaseTaps()).toEqual([[3, 'inhale']]);
    await app.page.clock.fastForward(20_000);
    await watch.button('End').dblclick();
    await watch.shows('Ended early', '24 s');
    await phone.press('Today');
    await phone.shows('2 sessions');
    await phone.press('Box', 'Delete session');
    await phone.button('Delete').dblclick();
    await app.page.reload();
    await phone.press('Today');
    await phone.shows('1 session', 'Sigh');
  });

  test('pauses at a swipe back, and elsewhere the swipe goes back', async ({ app }) => {
    await app.watch.press('Garden');
    await app.watch.swipeRight();
    await app.watch.start('Box');
    await app.wait(3);
    await app.watch.swipeRight();
    await app.watch.shows('Paused');
    await app.wait(20);
    expect(await app.taps()).toEqual([[3, 'inhale']]);
  });

  test('is there at the next launch after the app is killed', async ({ app, page }) => {
    await app.watch.start('Box', { isDark: true });
    await app.wait(70);
    await page.reload();
    await app.phone.press('Today', 'Box');
    await app.phone.shows('Ended early', '1 min 7 s', '4 of 10', /−\d bpm/);
  });

  test('ends an hour after Start, even while paused', async ({ app, page }) => {
    await app.watch.start('Box', { isDark: true });
    await app.wait(30);
    await app.watch.press('Show controls', 'Pause');
    await page.clock.fastForward(3_570_000);
    await app.watch.shows('Ended early', '30 s');
  });

  test('is kept for another try when it cannot be saved', async ({ app }) => {
    const { phone, watch } = app;
    await app.set('Failing storage', true);
    await watch.complete('Sigh', 21);
    await watch.radio('5').click();
    await watch.shows('could not be saved');
    await watch.press('Done');
    await watch.complete('Box', 163);
    await watch.press('Done');
    await watch.shows('2 sessions are not saved yet');
    await app.set('Failing storage', false);
    await watch.press('Retry');
    await phone.press('Today');
    await phone.shows('2 sessions');
    await phone.press('Sigh');
    await expect(phone.radio('5')).toBeChecked();
  });

  test('holds back what is waiting until it ends', async ({ app }) => {
    await app.set('Link', false);
    await app.watch.complete('Sigh', 21);
    await app.watch.press('Done');
    await app.watch.start('Box', { isDark: true });
    await app.set('Link', true);
    await app.wait(10);
    await app.phone.shows('Start your first session');
    await app.watch.press('Show controls', 'End');
    await expect(app.phone.button('Today')).toHaveAccessibleName(/1 minute/);
  });

  test('shows a ring that grows with the inhale and shrinks with the exhale', async ({ app }) => {
    await app.watch.start('Calm 4-6');
    const widths = [];
    for (const seconds of [3, 2, 2, 3]) {
      await app.wait(seconds);
      widths.push((await app.watch.root.getByTestId('ring').boundingBox()).width);
    }
    const [empty, filling, full, emptying] = widths;
    expect(filling).toBeGreaterThan(empty + 10);
    expect(full).toBeGreaterThan(Math.max(filling, emptying) + 10);
  });

  test('lights the screen and says so when taps fail', async ({ app }) => {
    await app.set('Failing haptics', true);
    await app.watch.start('Box', { isDark: true });
    await app.wait(3);
    await app.watch.shows('Taps are not working', 'Inhale');
  });

  test('says "No heart data" when the sensor gives none', async ({ app }) => {
    await app.set('Silent sensor', true);
    await app.watch.complete('Box', 163);
    await app.watch.shows('No heart data');
  });

  test('can be started, paused and ended in the dark by names and keys alone', async ({ app }) => {
    const { watch } = app;
    await watch.button('Box').press('Enter');
    await watch.toggle('Haptic only').press('Enter');
    await watch.button('Start').press('Enter');
    await expect(watch.root.getByRole('button')).toHaveAccessibleName('Show controls');
    await expect(watch.root).toHaveText('');
    for (const name of ['Show controls', 'Pause']) await watch.button(name).press('Enter');
    await expect(watch.button('Resume')).toBeFocused();
    await watch.button('End').press('Enter');
    await watch.shows('Ended early');
  });

  test('starts in one tap from the complication', async ({ app }) => {
    await app.controls.field('HRV, ms').fill('30');
    await app.controls.press('Complication');
    await app.watch.shows('Settle in', '1 of 27');
  });

  test('takes its cycle count from the crown, which otherwise scrolls', async ({ app }) => {
    await app.watch.press('Box');
    await app.wait(1);
    await app.watch.toggle('Set cycles with the crown').click();
    await app.controls.press('Crown down', 'Crown down', 'Crown up');
    await app.watch.toggle('now 11').click();
    await expect(app.watch.button('Back')).not.toBeInViewport();
    await app.controls.press('Crown down', 'Crown down');
    await expect(app.watch.button('Back')).toBeInViewport();
  });
});

test('a session on the phone holds the screen awake, and pauses when the phone locks', async ({
  app,
}) => {
  await app.open();
  await app.freeze();
  const { phone, controls } = app;
  await phone.press('Breathe on this phone');
  await phone.start('Sigh', { isDark: true });
  await controls.shows('Kept awake: phone');
  await app.wait(3);
  await app.set('Phone unlocked', false);
  await app.wait(60);
  await app.set('Phone unlocked', true);
  expect(await app.taps()).toEqual([[3, 'inhale']]);
  await phone.shows('Paused', 'Taps cannot go on');
  await controls.shows('Kept awake: neither');
  await phone.press('Resume');
  await app.wait(18);
  await phone.shows('Complete', '21 s');
  await controls.shows('Kept awake: neither');
  await app.watch.press('Garden');
  await app.watch.shows('1 min this week');
});

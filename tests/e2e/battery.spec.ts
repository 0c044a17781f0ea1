import { expect, test } from './app';
import { countWork, recordWork } from './recordWork';

for (const [situation, isDark, isWristRaised, isStill] of [
  ['with the ring showing', false, true, false],
  ['in haptic-only', true, true, true],
  ['with the wrist down', false, false, true],
] as const) {
  test(`a session ${situation} draws ${isStill ? 'nothing' : 'frames'} between phases`, async ({
    app,
    page,
  }) => {
    await app.open();
    await page.addInitScript(recordWork);
    await page.reload();
    await app.watch.shows('Lulltap');
    await app.freeze();
    await app.watch.start('Coherent', { isDark });
    await app.set('Wrist raised', isWristRaised);
    await app.wait(2);
    await page.evaluate('work.length = 0');
    await app.wait(10);
    const { frames, wakeUps, tickRenders } = countWork(await page.evaluate('work'));
    expect([frames === 0, tickRenders === 0]).toEqual([isStill, isStill]);
    if (isStill) expect(wakeUps, 'ten cues and two samples').toBeLessThanOrEqual(12 * 1.1);
  });
}

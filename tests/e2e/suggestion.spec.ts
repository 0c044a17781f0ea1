import { expect, test } from './app';

test('the suggestion follows health figures, and the time alone when access is denied', async ({
  app,
}) => {
  await app.open();
  for (const [figure, value, expected] of [
    ['Active kcal', '401', 'Box. Morning, active day'],
    ['Sleep, hours', '5.5', 'Calm 4-6. Morning, short sleep'],
    ['HRV, ms', '49', 'Coherent. Morning, low HRV'],
  ]) {
    await app.controls.field(figure).fill(value);
    await expect(app.watch.button('Suggested')).toHaveAccessibleName(`Suggested: ${expected}`);
  }
  await app.set('Health access', false);
  await expect(app.watch.button('Suggested')).toHaveAccessibleName(/Sigh/);
});

import { createRefresher } from '@src/data/refresher';

import { createTestClock } from '../helpers/clock';

test('one change is read at once, a flood twice a second, and the last change always', async () => {
  const { clock, time } = createTestClock();
  const seen = [];
  let version = 0;
  const refresh = createRefresher(async () => void seen.push(version), clock);
  refresh();
  expect(seen).toEqual([0]);

  while (version < 500) {
    version += 1;
    refresh();
    await time.tickAsync(10);
  }
  await time.runAllAsync();
  expect(seen.length).toBeLessThan(25);
  expect(seen.at(-1)).toBe(500);
});

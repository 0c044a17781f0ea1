import fc from 'fast-check';

import { createHealthReader } from '@src/core/health/healthReader';
import { signedBpm } from '@src/core/heart/bpm';
import { measuredChange, summariseHeart } from '@src/core/heart/heartSummary';
import { samplesFrom } from '@src/core/heart/samples';

import { holds } from '../../helpers/arbitraries';
import { createTestClock } from '../../helpers/clock';

const every5s = (rates) => rates.map((bpm, index) => ({ t: index * 5, bpm }));

test('the windows are t < 30 and t > length − 30', () => {
  const samples = every5s([72, 72, 72, 72, 72, 72, 200, 64, 64, 64, 64, 64, 64]);
  expect(summariseHeart(samples, 60)).toEqual({
    heart: 'measured',
    hrStart: 72,
    hrEnd: 64,
    hrDelta: -8,
  });
});

test('an empty window gives null, and the sparkline stays', () => {
  expect(summariseHeart(every5s([70, 71, 72]), 120)).toEqual({
    heart: 'measured',
    hrStart: 71,
    hrEnd: null,
    hrDelta: null,
  });
});

test('windows with the very same samples give 0, which supports no claim', () => {
  const summary = summariseHeart(every5s([80, 75, 70, 65]), 21);
  expect([summary.heart, summary.hrDelta, measuredChange(summary)]).toEqual(['tooShort', 0, null]);
});

test('under 3 samples there is no data, and without access it is unavailable', () => {
  expect(summariseHeart(every5s([70, 70]), 60).heart).toBe('noData');
  expect(summariseHeart(null, 60)).toEqual({
    heart: 'unavailable',
    hrStart: null,
    hrEnd: null,
    hrDelta: null,
  });
});

test('a session played backwards has the opposite change', () => {
  holds(
    fc.property(
      fc.array(fc.integer({ min: 30, max: 220 }), { minLength: 8, maxLength: 80 }),
      (rates) => {
        const change = (list) => summariseHeart(every5s(list), (list.length - 1) * 5).hrDelta;
        expect(change(rates.toReversed())).toBeCloseTo(-change(rates));
      },
    ),
  );
});

test.each([
  [-7.5, '−8'],
  [7.5, '+8'],
  [-0.4, '0'],
  [-0.5, '−1'],
  [0, '0'],
])('a change of %d shows as %s', (change, shown) => {
  expect(signedBpm(change)).toBe(shown);
});

test('readings from a pause, out of range or too close together are dropped', () => {
  const stretches = [
    { wallStartMs: 100_000, activeStartMs: 0, activeEndMs: 12_000 },
    { wallStartMs: 142_000, activeStartMs: 12_000, activeEndMs: 30_000 },
  ];
  const readings = [
    [99, 70],
    [100, 30],
    [101, 71],
    [105, 29],
    [110, 221],
    [120, 72],
    [145, 220],
    [161, 73],
  ];
  const samples = samplesFrom(
    readings.map(([s, bpm]) => ({ atMs: s * 1000, bpm })).reverse(),
    stretches,
  );
  expect(samples).toEqual([
    { t: 0, bpm: 30 },
    { t: 15, bpm: 220 },
  ]);
});

test('a health call that fails or takes over 2 s counts as null, and spares the others', async () => {
  const { clock, time } = createTestClock();
  const after = (ms, value) => () =>
    new Promise((resolve) => clock.setTimer(() => resolve(value), ms));
  const source = {
    authorization: after(0, 'granted'),
    hrvLatest24h: after(1999, 40),
    hrvMedian14d: after(2001, 50),
    sleepHours: () => Promise.reject(new Error('locked')),
    activeKcal: after(0, 300),
  };
  const figures = createHealthReader(source, clock).figures();
  await time.tickAsync(2000);
  expect(await figures).toEqual({
    hrvMs: 40,
    hrvMedianMs: null,
    sleepHours: null,
    activeKcal: 300,
  });
});

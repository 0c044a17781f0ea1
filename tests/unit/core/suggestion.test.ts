import fc from 'fast-check';

import { isBedtime, isValidBedtimeStart } from '@src/core/bedtime/bedtime';
import { freshFigures, NO_FIGURES } from '@src/core/health/figures';
import { suggestPattern } from '@src/core/suggestion/suggestion';

import { holds } from '../../helpers/arbitraries';

const STRAINED = { hrvMs: 30, hrvMedianMs: 50, sleepHours: 5, activeKcal: 500 };
const suggest = (hour, figures = {}) =>
  suggestPattern({ ...NO_FIGURES, ...figures, hour }, 'calm47');

test('by the time of day alone', () => {
  const runs = [
    ['sleep478', 6],
    ['coherent', 3],
    ['sigh', 9],
    ['calm47', 3],
    ['sleep478', 3],
  ];
  expect(Array.from({ length: 24 }, (_, hour) => suggest(hour).patternId)).toEqual(
    runs.flatMap(([id, hours]) => Array(hours).fill(id)),
  );
});

test.each([
  [21, STRAINED, 'sleep478 night night'],
  [19, STRAINED, 'coherent evening lowHrv'],
  [13, { ...STRAINED, hrvMs: 50 }, 'calm47 afternoon shortSleep'],
  [7, { ...STRAINED, hrvMedianMs: null, sleepHours: 6 }, 'box morning activeDay'],
  [17, { activeKcal: 400 }, 'sigh afternoon daytime'],
  [18, { activeKcal: 900 }, 'calm47 evening unwind'],
])('at %i with %j the highest score is %s', (hour, figures, expected) => {
  const { patternId, dayPart, rule } = suggest(hour, figures);
  expect(`${patternId} ${dayPart} ${rule}`).toBe(expected);
});

test('a missing figure counts the same as an ordinary one', () => {
  const ordinary = fc.record({
    hrvMs: fc.option(fc.integer({ min: 50, max: 150 })),
    hrvMedianMs: fc.option(fc.integer({ min: 10, max: 50 })),
    sleepHours: fc.option(fc.integer({ min: 6, max: 12 })),
    activeKcal: fc.option(fc.nat(400)),
  });
  holds(
    fc.property(
      fc.nat(23),
      ordinary,
      (hour, figures) => void expect(suggest(hour, figures)).toEqual(suggest(hour)),
    ),
  );
});

test('the phone’s figures are skipped once they are too old to be true', () => {
  const report = { ...STRAINED, readAtMs: new Date(2027, 0, 7, 20).getTime() };
  expect(freshFigures(report, new Date(2027, 0, 7, 23))).toEqual(STRAINED);
  expect(freshFigures(report, new Date(2027, 0, 8, 7))).toEqual({
    ...NO_FIGURES,
    hrvMs: 30,
    hrvMedianMs: 50,
  });
  expect(freshFigures(report, new Date(2027, 0, 11))).toEqual(NO_FIGURES);
});

test('bedtime runs from its start up to, not including, the next 06:00', () => {
  const minute = fc.oneof(fc.nat(1439), fc.constantFrom(0, 30, 359, 360, 361, 1259, 1260));
  holds(
    fc.property(minute, minute, (start, now) => {
      const bedtimeStart = new Date(start * 60_000).toISOString().slice(11, 16);
      expect(isValidBedtimeStart(bedtimeStart)).toBe(start !== 360);
      fc.pre(start !== 360);
      const since = (at) => (at - start + 1440) % 1440;
      const date = new Date(2027, 0, 7, 0, now);
      expect(isBedtime({ bedtimeOn: true, bedtimeStart }, date)).toBe(since(now) < since(360));
      expect(isBedtime({ bedtimeOn: false, bedtimeStart }, date)).toBe(false);
    }),
  );
});

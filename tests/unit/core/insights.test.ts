import fc from 'fast-check';

import { insightsOf, weeklyMinutes } from '@src/core/insights/insights';
import { addToTotals, NO_TOTALS } from '@src/core/insights/totals';
import { ladderOf } from '@src/core/ladder/ladder';

import { anyDay, holds } from '../../helpers/arbitraries';
import { sessionRecord } from '../../helpers/db/records';

const BASE = sessionRecord('any').session;
const times = (count, patternId, hrDelta, more = {}) =>
  Array(count).fill({ ...BASE, patternId, hrDelta, ...more });
const totalsOf = (...groups) => addToTotals(NO_TOTALS, groups.flat());
const ids = (patterns) => patterns.map(({ patternId }) => patternId);

test('only completed sessions with a change count, and the tenth unlocks the ranking', () => {
  const nine = [
    times(9, 'box', -3),
    times(2, 'box', null),
    times(1, 'box', -9, { status: 'ended_early' }),
  ];
  expect(totalsOf(...nine)).toMatchObject({ withoutHeartCount: 2, endedEarlyCount: 1 });
  expect(insightsOf(totalsOf(...nine))).toMatchObject({
    qualifyingCount: 9,
    isUnlocked: false,
    ranking: [],
  });
  expect(ids(insightsOf(totalsOf(...nine, times(1, 'sigh', 0))).ranking)).toEqual(['box']);
});

test('patterns with 3 sessions are ranked, the most negative mean first', () => {
  const totals = totalsOf(
    times(3, 'box', 2),
    times(3, 'calm46', -6),
    times(3, 'coherent', -1),
    times(2, 'sigh', -20),
  );
  expect(ids(insightsOf(totals).ranking)).toEqual(['calm46', 'coherent', 'box']);
});

test('with 10 sessions and no pattern at 3, the nearest are named', () => {
  const totals = totalsOf(
    ...[1, 1, 2, 2, 1, 2, 1].map((count, index) => times(count, `p${index}`, -1)),
  );
  const { ranking, nearest } = insightsOf(totals);
  expect([ranking, nearest.map((n) => [n.pattern.patternId, n.needed])]).toEqual([
    [],
    [
      ['p2', 1],
      ['p3', 1],
      ['p5', 1],
    ],
  ]);
});

test('a retimed pattern is another entry, and a renamed one is not', () => {
  const own = (name, seconds) =>
    times(3, 'own', -1, { customPattern: { name, phases: [{ kind: 'inhale', seconds }] } });
  const { patterns } = totalsOf(own('Old', 4), own('New', 4), own('New', 5));
  expect(patterns.map((p) => [p.customPattern.name, p.changes.count])).toEqual([
    ['New', 6],
    ['New', 3],
  ]);
});

test('sessions too short to measure make no winner, of themselves or of a rival', () => {
  const sighs = times(20, 'sigh', 0, { heart: 'tooShort' });
  expect(insightsOf(totalsOf(sighs, times(20, 'box', -9))).winner).toBeNull();
  expect(insightsOf(totalsOf(times(20, 'sigh', 0), times(20, 'box', -9))).winner.patternId).toBe(
    'box',
  );
});

test('a pattern that raises the heart rate is never called calming', () => {
  expect(insightsOf(totalsOf(times(20, 'box', 2), times(20, 'coherent', 12))).winner).toBeNull();
});

test('the calm ranking needs no heart data', () => {
  const totals = totalsOf(
    times(3, 'box', null, { calmRating: 3 }),
    times(3, 'sigh', null, { calmRating: 5 }),
  );
  expect(ids(insightsOf(totals).calmRanking)).toEqual(['sigh', 'box']);
});

test('minutes a week cover twelve weeks, this one last', () => {
  const days = ['2026-10-18', '2026-10-19', '2027-01-03', '2027-01-04', '2027-01-07'];
  const totals = totalsOf(days.map((localDate) => ({ ...BASE, localDate, activeSeconds: 300 })));
  expect(weeklyMinutes(totals, '2027-01-07').map((w) => w.minutes)).toEqual([
    5, 0, 0, 0, 0, 0, 0, 0, 0, 0, 5, 10,
  ]);
});

test('totals are the same wherever the history is split', () => {
  const session = fc.record({
    patternId: fc.constantFrom('box', 'calm46'),
    completedCycles: fc.constant(10),
    localDate: anyDay,
    hrDelta: fc.option(fc.integer({ min: -20, max: 20 })),
  });
  holds(
    fc.property(fc.array(session, { maxLength: 120, size: 'max' }), fc.nat(120), (parts, at) => {
      const all = parts
        .map((part) => ({ ...BASE, ...part }))
        .sort((a, b) => a.localDate.localeCompare(b.localDate));
      expect(addToTotals(totalsOf(all.slice(0, at)), all.slice(at))).toEqual(totalsOf(all));
    }),
  );
});

describe('the exhale ladder', () => {
  const day = (number, more = {}) =>
    times(1, 'calm46', null, { localDate: `2027-01-0${number}`, completedCycles: 10, ...more });
  const stepAfter = (fifth) =>
    ladderOf(totalsOf(day(1), day(2), day(4), day(6), fifth).ladderDays).current;

  test.each([{}, { completedCycles: 12 }, { calmRating: 3 }])(
    'a fifth day with %j earns the step',
    (more) => {
      expect(stepAfter(day(9, more))).toBe('calm47');
    },
  );

  test.each([
    { localDate: '2027-01-06' },
    { completedCycles: 9 },
    { calmRating: 2 },
    { status: 'ended_early' },
  ])('one with %j does not', (more) => {
    expect(stepAfter(day(9, more))).toBe('calm46');
  });
});

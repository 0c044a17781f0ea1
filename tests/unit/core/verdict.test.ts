import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { addToTotals, NO_TOTALS } from '@src/core/insights/totals';
import { mostCalming } from '@src/core/insights/verdict';

import { sessionRecord } from '../../helpers/db/records';

const USERS = 1500;
const NOISE_BPM = 7;
const BASE = sessionRecord('any').session;

/** The share of simulated users for whom `outcome` holds. `practise` draws a user's next sessions. */
const shareOfUsers = (outcome) => {
  const generator = xoroshiro128plus(478);
  const uniform = () => unsafeUniformIntDistribution(1, 2 ** 30, generator) / 2 ** 30;
  const noise = () =>
    NOISE_BPM * Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
  const practise = (counts, means = [], before = NO_TOTALS) =>
    addToTotals(
      before,
      counts.flatMap((length, index) =>
        Array.from({ length }, () => ({
          ...BASE,
          patternId: `p${index}`,
          hrDelta: (means[index] ?? -5) + noise(),
        })),
      ),
    );
  return Array.from({ length: USERS }, () => outcome(practise)).filter(Boolean).length / USERS;
};

test.each([
  [[10, 10]],
  [[20, 20]],
  [[40, 40]],
  [[20, 160]],
  [[13, 47]],
  [[20, 20, 20]],
  [[10, 25, 80]],
  [[20, 20, 20, 20, 20, 20, 20]],
  [[3, 10, 12, 20, 31, 40, 90]],
])(
  'of users whose patterns are all alike, with %j sessions, at most 5%% get a winner',
  (counts) => {
    expect(shareOfUsers((practise) => mostCalming(practise(counts).patterns))).toBeLessThanOrEqual(
      0.05,
    );
  },
);

test('that holds even over every judgement from 10 to 160 sessions together', () => {
  const share = shareOfUsers((practise) => {
    let totals = NO_TOTALS;
    return [10, 10, 20, 40, 80].some((more) =>
      mostCalming((totals = practise([more, more], [], totals)).patterns),
    );
  });
  expect(share).toBeLessThanOrEqual(0.05);
});

test('one of three that is 8 bpm better is named for at least 80% of users at 20 sessions each', () => {
  const isRight = (practise) =>
    mostCalming(practise([20, 20, 20], [0, -8, 0]).patterns)?.patternId === 'p1';
  expect(shareOfUsers(isRight)).toBeGreaterThanOrEqual(0.8);
});

test('the judgement does not change between 20 and 39 sessions', () => {
  const share = shareOfUsers((practise) => {
    const at20 = practise([20, 20], [0, -5]);
    return (
      mostCalming(at20.patterns)?.key !==
      mostCalming(practise([19, 7], [0, -5], at20).patterns)?.key
    );
  });
  expect(share).toBe(0);
});

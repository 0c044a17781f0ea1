import type { Moments, PatternTotals } from './totals';

export const meanOf = ({ count, sum }: Moments): number => sum / count;

const squaredDeviations = (m: Moments): number => m.sumOfSquares - m.sum * meanOf(m);

/** Readings that happen to agree exactly are not taken for certainty. */
const MIN_VARIANCE = 1;

/**
 * The lead, in standard errors, that a winner needs over a rival, by the smaller of their counts.
 * Every judgement is another chance of a false winner, so most of that risk is spent on one of
 * them: at 20 sessions, the first at which a real difference is likely to show.
 */
const leadNeeded = (count: number): number => (count === 20 ? 2.25 : 3.2);

/** The pattern that is clearly ahead of every other that has reached 10 sessions, if any is. */
export const mostCalming = (patterns: PatternTotals[]): PatternTotals | null => {
  const judged = patterns
    .flatMap((pattern) => pattern.checkpoints.slice(-1).map((at) => ({ pattern, at })))
    .sort((a, b) => meanOf(a.at) - meanOf(b.at));
  const [best, ...rivals] = judged;
  if (!best || rivals.length === 0 || meanOf(best.at) >= 0) return null;

  const total = (part: (at: Moments) => number): number =>
    judged.reduce((sum, { at }) => sum + part(at), 0);
  const pooled = Math.max(total(squaredDeviations) / total((at) => at.count - 1), MIN_VARIANCE);
  const ownSquaredError = (at: Moments): number =>
    squaredDeviations(at) / (at.count - 1) / at.count;

  const isClear = rivals.every(({ at }) => {
    // The larger of two estimates, so that a noisy pattern cannot hide behind steady ones.
    const squaredError = Math.max(
      pooled / best.at.count + pooled / at.count,
      ownSquaredError(best.at) + ownSquaredError(at),
    );
    const lead = (meanOf(at) - meanOf(best.at)) / Math.sqrt(squaredError);
    return lead > leadNeeded(Math.min(at.count, best.at.count));
  });
  return isClear ? best.pattern : null;
};

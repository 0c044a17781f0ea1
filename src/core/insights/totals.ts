import { measuredChange } from '../heart/heartSummary';
import { addToLadder, NO_LADDER_DAYS, type LadderDays } from '../ladder/ladder';
import type { Session } from '../session/session';
import type { DayKey } from '../time/days';

export interface Moments {
  count: number;
  sum: number;
  sumOfSquares: number;
}

/** All sessions of one pattern at one timing. */
export interface PatternTotals extends Pick<Session, 'patternId' | 'customPattern'> {
  key: string;
  /** Heart-rate changes of the sessions that qualify for insights. */
  changes: Moments;
  latestChanges: number[];
  /** Of those, the ones that can support a claim, and how they stood at 10, 20, 40… sessions. */
  evidence: Moments;
  checkpoints: Moments[];
  ratings: Moments;
}

/** All that the all-time views need, in a size that does not grow with the history. */
export interface HistoryTotals {
  sessionCount: number;
  endedEarlyCount: number;
  withoutHeartCount: number;
  patterns: PatternTotals[];
  ladderDays: LadderDays;
  /** The latest days with practice, earliest first. */
  recentDays: { localDate: DayKey; activeSeconds: number }[];
}

export const TOTALS_RULES = { latestChanges: 50, firstCheckpoint: 10, recentDays: 84 } as const;

const NO_MOMENTS: Moments = { count: 0, sum: 0, sumOfSquares: 0 };

export const NO_TOTALS: HistoryTotals = {
  sessionCount: 0,
  endedEarlyCount: 0,
  withoutHeartCount: 0,
  patterns: [],
  ladderDays: NO_LADDER_DAYS,
  recentDays: [],
};

const withValue = ({ count, sum, sumOfSquares }: Moments, value: number): Moments => ({
  count: count + 1,
  sum: sum + value,
  sumOfSquares: sumOfSquares + value * value,
});

// A renamed pattern stays one entry; a retimed one starts another.
const keyOf = ({ patternId, customPattern }: Session): string =>
  [patternId, ...(customPattern?.phases ?? []).map((p) => `${p.kind}:${p.seconds}`)].join(' ');

const withSession = (before: PatternTotals, session: Session): PatternTotals => {
  const after = { ...before, customPattern: session.customPattern };
  if (session.calmRating !== null) after.ratings = withValue(before.ratings, session.calmRating);
  if (session.status !== 'completed' || session.hrDelta === null) return after;

  after.changes = withValue(before.changes, session.hrDelta);
  after.latestChanges = [...before.latestChanges, session.hrDelta].slice(
    -TOTALS_RULES.latestChanges,
  );
  const change = measuredChange(session);
  if (change === null) return after;

  after.evidence = withValue(before.evidence, change);
  if (after.evidence.count === TOTALS_RULES.firstCheckpoint * 2 ** before.checkpoints.length) {
    after.checkpoints = [...before.checkpoints, after.evidence];
  }
  return after;
};

/** Folds in whole months, in order: `sessions` are earliest first, and later than all in `totals`. */
export const addToTotals = (totals: HistoryTotals, sessions: Session[]): HistoryTotals => {
  const patterns = new Map(totals.patterns.map((pattern) => [pattern.key, pattern]));
  for (const session of sessions) {
    const key = keyOf(session);
    const before = patterns.get(key) ?? {
      key,
      patternId: session.patternId,
      customPattern: null,
      changes: NO_MOMENTS,
      latestChanges: [],
      evidence: NO_MOMENTS,
      checkpoints: [],
      ratings: NO_MOMENTS,
    };
    patterns.set(key, withSession(before, session));
  }

  const secondsByDay = new Map<DayKey, number>();
  for (const { localDate, activeSeconds } of [...totals.recentDays, ...sessions]) {
    secondsByDay.set(localDate, (secondsByDay.get(localDate) ?? 0) + activeSeconds);
  }

  const completed = sessions.filter(({ status }) => status === 'completed');
  return {
    sessionCount: totals.sessionCount + sessions.length,
    endedEarlyCount: totals.endedEarlyCount + sessions.length - completed.length,
    withoutHeartCount:
      totals.withoutHeartCount + completed.filter((s) => s.hrDelta === null).length,
    patterns: [...patterns.values()],
    ladderDays: addToLadder(totals.ladderDays, sessions),
    recentDays: [...secondsByDay]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .slice(-TOTALS_RULES.recentDays)
      .map(([localDate, activeSeconds]) => ({ localDate, activeSeconds })),
  };
};

import { BUILT_IN } from '../patterns/builtInPatterns';
import type { Session } from '../session/session';
import type { DayKey } from '../time/days';

export const LADDER_STEPS = ['calm46', 'calm47', 'calm48'] as const;
export type LadderStep = (typeof LADDER_STEPS)[number];

export const LADDER_RULES = { daysToEarn: 5, minRating: 3 } as const;

/** The days that count towards each step: no more than it takes to earn it. */
export type LadderDays = Record<LadderStep, DayKey[]>;

export const NO_LADDER_DAYS: LadderDays = { calm46: [], calm47: [], calm48: [] };

export interface Ladder {
  /** The first step that is not earned yet, or the top one once all are. */
  current: LadderStep;
  steps: { id: LadderStep; days: number; isEarned: boolean }[];
}

const countsFor = (step: LadderStep, session: Session): boolean =>
  session.patternId === step &&
  session.status === 'completed' &&
  session.completedCycles >= BUILT_IN[step].defaultCycles &&
  (session.calmRating === null || session.calmRating >= LADDER_RULES.minRating);

export const addToLadder = (before: LadderDays, sessions: Session[]): LadderDays => {
  const daysOf = (step: LadderStep): DayKey[] => {
    const added = sessions.filter((s) => countsFor(step, s)).map((s) => s.localDate);
    return [...new Set([...before[step], ...added])].slice(0, LADDER_RULES.daysToEarn);
  };
  return { calm46: daysOf('calm46'), calm47: daysOf('calm47'), calm48: daysOf('calm48') };
};

export const ladderOf = (days: LadderDays): Ladder => {
  const steps = LADDER_STEPS.map((id) => ({
    id,
    days: days[id].length,
    isEarned: days[id].length >= LADDER_RULES.daysToEarn,
  }));
  return { steps, current: steps.find(({ isEarned }) => !isEarned)?.id ?? 'calm48' };
};

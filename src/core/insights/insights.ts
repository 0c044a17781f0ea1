import { addWeeks } from 'date-fns/addWeeks';

import { weekOf } from '../garden/garden';
import { minutesByDay } from '../time/dayMinutes';
import { dayKeyOf, startOfKey, type DayKey } from '../time/days';
import { TOTALS_RULES, type HistoryTotals, type PatternTotals } from './totals';
import { meanOf, mostCalming } from './verdict';

export const INSIGHT_RULES = { minSessions: 10, minPerPattern: 3 } as const;

export interface Insights {
  qualifyingCount: number;
  isUnlocked: boolean;
  /** By mean heart-rate change, the largest drop first. */
  ranking: PatternTotals[];
  /** The patterns closest to being ranked, for when none is. */
  nearest: { pattern: PatternTotals; needed: number }[];
  winner: PatternTotals | null;
  /** By mean calm rating, the calmest first. It needs no heart data. */
  calmRanking: PatternTotals[];
}

const NEAREST_SHOWN = 3;

export const insightsOf = ({ patterns }: HistoryTotals): Insights => {
  const { minSessions, minPerPattern } = INSIGHT_RULES;
  const qualifyingCount = patterns.reduce((sum, { changes }) => sum + changes.count, 0);
  const isUnlocked = qualifyingCount >= minSessions;
  return {
    qualifyingCount,
    isUnlocked,
    ranking: patterns
      .filter(({ changes }) => isUnlocked && changes.count >= minPerPattern)
      .sort((a, b) => meanOf(a.changes) - meanOf(b.changes)),
    nearest: patterns
      .filter(({ changes }) => changes.count > 0 && changes.count < minPerPattern)
      .map((pattern) => ({ pattern, needed: minPerPattern - pattern.changes.count }))
      .sort((a, b) => a.needed - b.needed)
      .slice(0, NEAREST_SHOWN),
    winner: mostCalming(patterns),
    calmRanking: patterns
      .filter(({ ratings }) => ratings.count >= minPerPattern)
      .sort((a, b) => meanOf(b.ratings) - meanOf(a.ratings)),
  };
};

export interface WeekMinutes {
  monday: DayKey;
  minutes: number;
}

/** The latest twelve weeks, this one last. */
export const weeklyMinutes = ({ recentDays }: HistoryTotals, today: DayKey): WeekMinutes[] => {
  const byDay = minutesByDay(recentDays);
  const weekCount = TOTALS_RULES.recentDays / 7;
  return Array.from({ length: weekCount }, (_, index) => {
    const days = weekOf(dayKeyOf(addWeeks(startOfKey(today), index + 1 - weekCount)));
    const minutes = days.reduce((sum, day) => sum + (byDay.get(day) ?? 0), 0);
    return { monday: days[0] ?? today, minutes };
  });
};

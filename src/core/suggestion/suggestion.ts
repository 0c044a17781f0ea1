import type { HealthFigures } from '../health/figures';
import type { LadderStep } from '../ladder/ladder';
import type { BuiltInId } from '../patterns/builtInPatterns';

export interface ContextSnapshot extends HealthFigures {
  hour: number;
}

export const SUGGESTION_SCORES = {
  night: 5,
  lowHrv: 4,
  shortSleep: 3,
  activeDay: 2,
  daytime: 1,
} as const;

export const SUGGESTION_THRESHOLDS = {
  nightFromHour: 21,
  nightUntilHour: 6,
  shortSleepHours: 6,
  activeKcal: 400,
  activeUntilHour: 18,
  daytimeFirstHour: 9,
  daytimeLastHour: 17,
  noonHour: 12,
} as const;

export const DAY_PART_STARTS = { morning: 6, afternoon: 12, evening: 18, night: 21 } as const;

export type DayPart = keyof typeof DAY_PART_STARTS;
type ScoredRule = keyof typeof SUGGESTION_SCORES;
/** `steady` and `unwind` stand in when no scored rule applies. */
export type SuggestionRule = ScoredRule | 'steady' | 'unwind';

export interface Suggestion {
  patternId: BuiltInId;
  dayPart: DayPart;
  rule: SuggestionRule;
}

const dayPartOf = (hour: number): DayPart => {
  if (hour >= DAY_PART_STARTS.night || hour < DAY_PART_STARTS.morning) return 'night';
  if (hour >= DAY_PART_STARTS.evening) return 'evening';
  return hour >= DAY_PART_STARTS.afternoon ? 'afternoon' : 'morning';
};

export const suggestPattern = (context: ContextSnapshot, calmStep: LadderStep): Suggestion => {
  const { hour, hrvMs, hrvMedianMs, sleepHours, activeKcal } = context;
  const at = SUGGESTION_THRESHOLDS;
  const candidates: [ScoredRule, BuiltInId, boolean][] = [
    ['night', 'sleep478', hour >= at.nightFromHour || hour < at.nightUntilHour],
    ['lowHrv', 'coherent', hrvMs !== null && hrvMedianMs !== null && hrvMs < hrvMedianMs],
    ['shortSleep', calmStep, sleepHours !== null && sleepHours < at.shortSleepHours],
    ['activeDay', 'box', (activeKcal ?? 0) > at.activeKcal && hour < at.activeUntilHour],
    ['daytime', 'sigh', hour >= at.daytimeFirstHour && hour <= at.daytimeLastHour],
  ];
  const [winner] = candidates
    .filter(([, , applies]) => applies)
    .sort(([a], [b]) => SUGGESTION_SCORES[b] - SUGGESTION_SCORES[a]);

  const dayPart = dayPartOf(hour);
  if (winner) return { rule: winner[0], patternId: winner[1], dayPart };
  if (hour < at.noonHour) return { rule: 'steady', patternId: 'coherent', dayPart };
  return { rule: 'unwind', patternId: calmStep, dayPart };
};

import { isBedtime } from '../bedtime/bedtime';
import type { Pattern } from '../patterns/pattern';
import type { Settings } from '../settings/settings';
import type { SessionPlan } from './closeSession';

/** What the user may change for one session. */
export type PlanChoices = Partial<Pick<SessionPlan, 'cycles' | 'hapticOnly'>>;

export const planSession = (
  pattern: Pattern,
  settings: Settings,
  now: Date,
  choices: PlanChoices = {},
): SessionPlan => {
  const bedtimeMode = isBedtime(settings, now);
  return {
    pattern,
    bedtimeMode,
    cycles: choices.cycles ?? pattern.defaultCycles,
    hapticOnly: choices.hapticOnly ?? bedtimeMode,
    guidance: settings.guidance,
    tapStrength: settings.tapStrength,
  };
};

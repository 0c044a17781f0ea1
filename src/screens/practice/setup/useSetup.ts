import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Pattern } from '@src/core/patterns/pattern';
import type { SessionPlan } from '@src/core/session/closeSession';
import { planSession, type PlanChoices } from '@src/core/session/planSession';
import { compileTimeline } from '@src/core/timeline/compileTimeline';
import { useNow } from '@src/state/usePresence';
import { useRuntime, useSettings } from '@src/state/useRuntime';

export interface Setup {
  plan: SessionPlan;
  totalMs: number;
  /** Bedtime mode holds haptic-only on, and the user has not overridden it. */
  isLocked: boolean;
  hasStartFailed: boolean;
  choose: (choices: PlanChoices) => void;
  start: () => void;
}

export const useSetup = (pattern: Pattern): Setup => {
  const { runner } = useRuntime();
  const [choices, setChoices] = useState<PlanChoices>({});
  const plan = planSession(pattern, useSettings(), useNow(), choices);
  const starting = useMutation({ mutationFn: runner.start });
  return {
    plan,
    totalMs: compileTimeline(plan).totalMs,
    isLocked: plan.bedtimeMode && choices.hapticOnly === undefined,
    hasStartFailed: starting.isError,
    choose: (more) => setChoices((before) => ({ ...before, ...more })),
    start: () => starting.mutate(plan),
  };
};

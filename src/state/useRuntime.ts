import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@src/core/settings/settings';

import type { Outcome } from './outcomes';
import type { PhoneRuntime } from './phoneRuntime';
import { useRequired } from './requiredContext';
import type { Runtime } from './runtime';
import { isInTheDark, type RunnerState } from './sessionRunner';

export const RuntimeContext = createContext<Runtime | null>(null);
export const PhoneRuntimeContext = createContext<PhoneRuntime | null>(null);

export const useRuntime = (): Runtime => useRequired(RuntimeContext);

export const usePhoneRuntime = (): PhoneRuntime => useRequired(PhoneRuntimeContext);

export const useSettings = (): Settings => useStore(useRuntime().settings);

export const useRunner = <T>(select: (state: RunnerState) => T): T =>
  useStore(useRuntime().runner.store, select);

/** A running session is the only screen in its stack, so no way back can leave its taps running. */
export const useStage = (): 'browsing' | 'session' | 'summary' =>
  useRunner(({ live, summaryId }) => {
    if (live) return 'session';
    return summaryId === null ? 'browsing' : 'summary';
  });

export const useShownOutcome = (): Outcome | undefined => {
  const id = useRunner(({ summaryId }) => summaryId);
  return useStore(useRuntime().outcomes.store, ({ byId }) => (id === null ? undefined : byId[id]));
};

/** The lights are down for a haptic-only session, and for a summary at bedtime. */
export const useIsDim = (): boolean => {
  const isSessionDark = useRunner(({ live }) => live !== null && isInTheDark(live));
  return (useShownOutcome()?.record.session.bedtimeMode ?? false) || isSessionDark;
};

import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@src/core/settings/settings';

import type { PhoneRuntime } from './phoneRuntime';
import { useRequired } from './requiredContext';
import type { Runtime } from './runtime';
import type { RunnerState } from './sessionRunner';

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

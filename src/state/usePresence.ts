import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Lifecycle } from '@src/core/ports/device';
import { dayKeyOf, type DayKey } from '@src/core/time/days';

import { useRuntime } from './useRuntime';

const MINUTE_MS = 60_000;

export const useIsOnScreen = (lifecycle: Lifecycle): boolean =>
  useSyncExternalStore(lifecycle.subscribe, () => lifecycle.presence() !== 'background');

/** The time, renewed as each minute starts and on return. No timer runs in the background. */
export const useNow = (): Date => {
  const { clock, lifecycle } = useRuntime().services;
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let cancel: (() => void) | undefined;
    const wait = (): void => {
      cancel?.();
      if (lifecycle.presence() === 'background') return;
      cancel = clock.setTimer(renew, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
    };
    const renew = (): void => {
      setNow(clock.now());
      wait();
    };
    wait();
    const unsubscribe = lifecycle.subscribe(renew);
    return () => {
      unsubscribe();
      cancel?.();
    };
  }, [clock, lifecycle]);

  return now;
};

export const useToday = (): DayKey => dayKeyOf(useNow());

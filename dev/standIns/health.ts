import type { HealthAccess, HealthSource, HeartReading } from '@src/core/ports/healthSource';

import { conditions } from '../conditions';

const ifAllowed = <T>(value: T): Promise<T | null> =>
  Promise.resolve(conditions().hasHealthAccess ? value : null);

const authorization = (): Promise<HealthAccess> =>
  Promise.resolve(conditions().hasHealthAccess ? 'granted' : 'denied');

export const createScriptedHealth = (
  readings: () => HeartReading[],
  openSettings: () => Promise<void>,
): HealthSource => ({
  heartRateSamples: (from, to) =>
    ifAllowed(readings().filter(({ atMs }) => from.getTime() <= atMs && atMs <= to.getTime())),
  hrvLatest24h: () => ifAllowed(conditions().hrvMs),
  hrvMedian14d: () => ifAllowed(conditions().hrvMedianMs),
  sleepHours: () => ifAllowed(conditions().sleepHours),
  activeKcal: () => ifAllowed(conditions().activeKcal),
  authorization,
  requestAccess: authorization,
  openSettings,
});

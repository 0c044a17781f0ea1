import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import type { Clock } from '@src/core/ports/clock';
import type { HealthSource } from '@src/core/ports/healthSource';

import type { HealthStore, Measurement, Period } from './healthStore';
import { hoursCovered, medianOf, ofFullestSource, ofLatestSource, within } from './measurements';

/** Sleep counts from this hour of yesterday, so early nights, day sleep and naps all count. */
const SLEEP_FROM_HOUR = 18;

const nullOnFailure =
  <Args extends unknown[], T>(read: (...args: Args) => Promise<T>) =>
  (...args: Args): Promise<T | null> =>
    read(...args).catch(() => null);

/** The figures that the app wants, worked out the same way from either phone's store. */
export const createHealthSource = (store: HealthStore, clock: Clock): HealthSource => {
  const since = (startOf: (now: Date) => Date): Period => {
    const now = clock.now();
    return { from: startOf(now), to: now };
  };
  const hrvsIn = async (period: Period): Promise<Measurement[]> =>
    within(await store.hrvsMs(period), period);

  return {
    heartRateSamples: nullOnFailure(async (from: Date, to: Date) => {
      const rates = within(await store.heartRatesBpm({ from, to }), { from, to });
      return ofFullestSource(rates).map(({ atMs, value }) => ({ atMs, bpm: value }));
    }),
    hrvLatest24h: nullOnFailure(async () => {
      const hrvs = await hrvsIn(since((now) => subHours(now, 24)));
      return hrvs.at(-1)?.value ?? null;
    }),
    hrvMedian14d: nullOnFailure(async () =>
      medianOf(ofLatestSource(await hrvsIn(since((now) => subDays(now, 14))))),
    ),
    sleepHours: nullOnFailure(async () => {
      const period = since((now) => setHours(startOfDay(subDays(now, 1)), SLEEP_FROM_HOUR));
      return hoursCovered(await store.asleepSpans(period), period);
    }),
    activeKcal: nullOnFailure(() => store.activeKcal(since(startOfDay))),
    authorization: nullOnFailure(store.access),
    requestAccess: nullOnFailure(async () => {
      if ((await store.access()) !== 'noStore') await store.showPrompt();
      return store.access();
    }),
    openSettings: store.openSettings,
  };
};

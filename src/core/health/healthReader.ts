import { samplesFrom, wallSpanOf } from '../heart/samples';
import type { Clock } from '../ports/clock';
import type { HealthAccess, HealthSource } from '../ports/healthSource';
import type { HrSample } from '../session/session';
import type { Stretch } from '../session/stretches';
import type { HealthFigures } from './figures';

export const HEALTH_TIMEOUT_MS = 2000;

const WITHOUT_HEART_RATE: HealthAccess[] = ['denied', 'heartDenied', 'notAsked', 'noStore'];

/** The app's view of a health store: a call that fails or takes over 2 s counts as null. */
export interface HealthReader {
  access: () => Promise<HealthAccess | null>;
  /** Null when all access is denied. */
  figures: () => Promise<HealthFigures | null>;
  /** Null when heart rate is denied, was never allowed, or there is no store. */
  samples: (stretches: Stretch[]) => Promise<HrSample[] | null>;
}

export const createHealthReader = (source: HealthSource, clock: Clock): HealthReader => {
  const orNull = <T>(call: Promise<T | null>): Promise<T | null> =>
    new Promise((resolve) => {
      const cancel = clock.setTimer(() => resolve(null), HEALTH_TIMEOUT_MS);
      void call.then(resolve, () => resolve(null)).finally(cancel);
    });
  const access = (): Promise<HealthAccess | null> => orNull(source.authorization());

  return {
    access,
    figures: async () => {
      const [state, hrvMs, hrvMedianMs, sleepHours, activeKcal] = await Promise.all([
        access(),
        orNull(source.hrvLatest24h()),
        orNull(source.hrvMedian14d()),
        orNull(source.sleepHours()),
        orNull(source.activeKcal()),
      ]);
      return state === 'denied' ? null : { hrvMs, hrvMedianMs, sleepHours, activeKcal };
    },
    samples: async (stretches) => {
      const { from, to } = wallSpanOf(stretches);
      const [state, readings] = await Promise.all([
        access(),
        orNull(source.heartRateSamples(from, to)),
      ]);
      const isClosed = state !== null && WITHOUT_HEART_RATE.includes(state);
      return isClosed ? null : samplesFrom(readings ?? [], stretches);
    },
  };
};

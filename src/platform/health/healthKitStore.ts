import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type { Linking } from 'react-native';

import type { HealthStore, Measurement, Period } from './healthStore';

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | 'AuthorizationRequestStatus'
  | 'CategoryValueSleepAnalysis'
  | 'getRequestStatusForAuthorization'
  | 'isHealthDataAvailable'
  | 'queryCategorySamples'
  | 'queryQuantitySamples'
  | 'queryStatisticsForQuantity'
  | 'requestAuthorization'
>;

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const HRV = 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN';
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const READ_ONLY = { toRead: [HEART_RATE, HRV, SLEEP, ACTIVE_ENERGY] } as const;

const NO_LIMIT = 0;
const HEALTH_APP_URL = 'x-apple-health://';

const during = ({ from, to }: Period): HealthKit.FilterForSamples => ({
  date: { startDate: from, endDate: to },
});

export const createHealthKitStore = (
  healthKit: HealthKitLibrary,
  linking: Pick<Linking, 'openURL' | 'openSettings'>,
): HealthStore => {
  const { AuthorizationRequestStatus: Request, CategoryValueSleepAnalysis: Sleep } = healthKit;
  const asleep = [Sleep.asleepUnspecified, Sleep.asleepCore, Sleep.asleepDeep, Sleep.asleepREM];

  const measure = async (
    type: typeof HEART_RATE | typeof HRV,
    unit: 'count/min' | 'ms',
    period: Period,
  ): Promise<Measurement[]> => {
    const query = { filter: during(period), limit: NO_LIMIT, unit };
    const samples = await healthKit.queryQuantitySamples(type, query);
    return samples.map(({ startDate, quantity, sourceRevision }) => ({
      atMs: startDate.getTime(),
      value: quantity,
      source: sourceRevision.source.bundleIdentifier,
    }));
  };

  return {
    heartRatesBpm: (period) => measure(HEART_RATE, 'count/min', period),
    hrvsMs: (period) => measure(HRV, 'ms', period),
    asleepSpans: async (period) => {
      const query = { filter: during(period), limit: NO_LIMIT };
      const samples = await healthKit.queryCategorySamples(SLEEP, query);
      return samples
        .filter(({ value }) => asleep.includes(value))
        .map(({ startDate, endDate }) => ({
          startMs: startDate.getTime(),
          endMs: endDate.getTime(),
        }));
    },
    activeKcal: async (period) => {
      const { sumQuantity } = await healthKit.queryStatisticsForQuantity(
        ACTIVE_ENERGY,
        ['cumulativeSum'],
        { filter: during(period), unit: 'kcal' },
      );
      return sumQuantity?.quantity ?? null;
    },
    access: async () => {
      if (!healthKit.isHealthDataAvailable()) return 'noStore';
      const request = await healthKit.getRequestStatusForAuthorization(READ_ONLY);
      if (request === Request.unknown) return null;
      return request === Request.shouldRequest ? 'notAsked' : 'asked';
    },
    showPrompt: async () => {
      await healthKit.requestAuthorization(READ_ONLY);
    },
    // Access is changed in the Health app, which the user may have removed.
    openSettings: async () => {
      await linking.openURL(HEALTH_APP_URL).catch(() => linking.openSettings());
    },
  };
};

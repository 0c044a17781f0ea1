import {
  AuthorizationRequestStatus,
  type BaseSample,
  type CategorySample,
  CategoryValueSleepAnalysis,
  type GenericQueryOptions,
  type QuantitySample,
} from '@kingstinct/react-native-healthkit/types';

import { createHealthKitStore, type HealthKitLibrary } from '@src/platform/health/healthKitStore';
import { createHealthSource } from '@src/platform/health/healthSource';
import { systemClock } from '@src/platform/systemClock';

import { at, kcalSince, type StoreContents, testHealthContract } from './healthContract';

const STAGES = {
  asleep: CategoryValueSleepAnalysis.asleepUnspecified,
  light: CategoryValueSleepAnalysis.asleepCore,
  deep: CategoryValueSleepAnalysis.asleepDeep,
  rem: CategoryValueSleepAnalysis.asleepREM,
  awake: CategoryValueSleepAnalysis.awake,
  inBed: CategoryValueSleepAnalysis.inBed,
};

const sample = (identifier: string, from: string, to: string, source = 'watch'): BaseSample => ({
  uuid: `${source} ${from}`,
  startDate: at(from),
  endDate: at(to),
  hasUndeterminedDuration: false,
  metadata: {},
  sourceRevision: {
    source: { name: 'Health', bundleIdentifier: source },
    operatingSystemVersion: '26',
  },
  sampleType: {
    identifier,
    allowsRecalibrationForEstimates: false,
    isMinimumDurationRestricted: false,
    isMaximumDurationRestricted: false,
  },
});

const matching = <T extends BaseSample>(samples: T[], { filter, limit }: GenericQueryOptions) =>
  samples
    .filter(
      (one) => one.endDate >= filter!.date!.startDate! && one.startDate < filter!.date!.endDate!,
    )
    .slice(0, limit > 0 ? limit : undefined);

const setUp = (contents: StoreContents = {}, overrides: Partial<HealthKitLibrary> = {}) => {
  let request = AuthorizationRequestStatus.shouldRequest;
  const healthKit: HealthKitLibrary = {
    AuthorizationRequestStatus,
    CategoryValueSleepAnalysis,
    isHealthDataAvailable: () => true,
    getRequestStatusForAuthorization: async () => request,
    requestAuthorization: jest.fn(async () => {
      request = AuthorizationRequestStatus.unnecessary;
      return true;
    }),
    queryQuantitySamples: async (quantityType, options) => {
      await contents.beforeRead?.();
      const [entries = [], unit] =
        quantityType === 'HKQuantityTypeIdentifierHeartRate'
          ? [contents.heartRates, 'count/min']
          : [contents.hrvs, 'ms'];
      if (options.unit !== unit) throw new Error(`Asked in ${options.unit}`);
      const samples = entries.map(([moment, quantity, source]): QuantitySample => ({
        ...sample(quantityType, moment, moment, source),
        quantityType,
        quantity,
        unit,
      }));
      return matching(samples, options) as never;
    },
    queryCategorySamples: async (categoryType, options) => {
      await contents.beforeRead?.();
      const samples = (contents.sleep ?? []).map(([from, to, stage]): CategorySample => ({
        ...sample(categoryType, from, to),
        categoryType,
        value: STAGES[stage],
      }));
      return matching(samples, options) as never;
    },
    queryStatisticsForQuantity: async (_type, statistics, options) => {
      await contents.beforeRead?.();
      const quantity = kcalSince(contents, options!.filter!.date!.startDate!);
      const hasSum =
        quantity > 0 && statistics.includes('cumulativeSum') && options?.unit === 'kcal';
      return { sources: [], sumQuantity: hasSum ? { unit: 'kcal', quantity } : undefined };
    },
    ...overrides,
  };
  const linking = { openURL: jest.fn(async () => true), openSettings: jest.fn(async () => {}) };
  const source = createHealthSource(createHealthKitStore(healthKit, linking), systemClock);
  return { healthKit, linking, source };
};

testHealthContract((contents) => setUp(contents).source);

test('it asks to read four types and to write none, and never claims that access was granted', async () => {
  const { healthKit, source } = setUp();
  expect(await source.authorization()).toBe('notAsked');
  expect(await source.requestAccess()).toBe('asked');
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierHeartRate',
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKQuantityTypeIdentifierActiveEnergyBurned',
    ],
  });
});

test('a device without HealthKit is never prompted', async () => {
  const { healthKit, source } = setUp({}, { isHealthDataAvailable: () => false });
  expect(await source.requestAccess()).toBe('noStore');
  expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
});

test('an unknown status and a failed prompt give null', async () => {
  const { source } = setUp(
    {},
    {
      getRequestStatusForAuthorization: async () => AuthorizationRequestStatus.unknown,
      requestAuthorization: () => Promise.reject(new Error('Authorization session timed out')),
    },
  );
  expect(await source.authorization()).toBeNull();
  expect(await source.requestAccess()).toBeNull();
});

test('settings open in the Health app, or in Settings where it was removed', async () => {
  const { linking, source } = setUp();
  await source.openSettings();
  expect(linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  expect(linking.openSettings).not.toHaveBeenCalled();

  linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await source.openSettings();
  expect(linking.openSettings).toHaveBeenCalled();
});

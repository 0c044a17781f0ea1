import { subHours } from 'date-fns/subHours';
import type { Linking } from 'react-native';
import type * as HealthConnect from 'react-native-health-connect';

import type { KeyValueStore } from '@src/core/ports/keyValueStore';

import { createPromptMemory } from '../promptMemory';
import type { HealthStore, Measurement, Period } from './healthStore';

export type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | 'SdkAvailabilityStatus'
  | 'SleepStageType'
  | 'aggregateRecord'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'openHealthConnectSettings'
  | 'readRecords'
  | 'requestPermission'
>;

const READ_ONLY = (
  ['HeartRate', 'HeartRateVariabilityRmssd', 'SleepSession', 'ActiveCaloriesBurned'] as const
).map((recordType): HealthConnect.Permission => ({ accessType: 'read', recordType }));

/** A record is found by its start, so one that was already under way needs an earlier search. */
const LOOK_BACK_HOURS = { HeartRate: 2, HeartRateVariabilityRmssd: 0, SleepSession: 12 };

const INSTALL_URL = 'market://details?id=com.google.android.apps.healthdata';

const between = (from: Date, to: Date): HealthConnect.ReadRecordsOptions['timeRangeFilter'] => ({
  operator: 'between',
  startTime: from.toISOString(),
  endTime: to.toISOString(),
});

const measurement = (time: string, value: number, source = ''): Measurement => ({
  atMs: Date.parse(time),
  value,
  source,
});

export const createHealthConnectStore = (
  healthConnect: HealthConnectLibrary,
  linking: Pick<Linking, 'openURL'>,
  storage: KeyValueStore,
): HealthStore => {
  const { SdkAvailabilityStatus: Sdk, SleepStageType: Stage } = healthConnect;
  const asleep: number[] = [Stage.UNKNOWN, Stage.SLEEPING, Stage.LIGHT, Stage.DEEP, Stage.REM];
  const prompt = createPromptMemory(storage, 'health');

  // Never remembered: the store can be installed or removed while the app runs.
  const isInstalled = async (): Promise<boolean> =>
    (await healthConnect.getSdkStatus()) === Sdk.SDK_AVAILABLE;

  const readAll = async <T extends keyof typeof LOOK_BACK_HOURS>(
    type: T,
    { from, to }: Period,
  ): Promise<HealthConnect.RecordResult<T>[]> => {
    await healthConnect.initialize();
    const timeRangeFilter = between(subHours(from, LOOK_BACK_HOURS[type]), to);
    let page = await healthConnect.readRecords(type, { timeRangeFilter });
    const records = [...page.records];
    while (page.pageToken) {
      page = await healthConnect.readRecords(type, { timeRangeFilter, pageToken: page.pageToken });
      records.push(...page.records);
    }
    return records;
  };

  return {
    heartRatesBpm: async (period) =>
      (await readAll('HeartRate', period)).flatMap(({ samples, metadata }) =>
        samples.map(({ time, beatsPerMinute }) =>
          measurement(time, beatsPerMinute, metadata?.dataOrigin),
        ),
      ),
    hrvsMs: async (period) =>
      (await readAll('HeartRateVariabilityRmssd', period)).map((record) =>
        measurement(record.time, record.heartRateVariabilityMillis, record.metadata?.dataOrigin),
      ),
    asleepSpans: async (period) =>
      (await readAll('SleepSession', period))
        .flatMap(({ startTime, endTime, stages }) =>
          stages?.length ? stages : [{ startTime, endTime, stage: Stage.SLEEPING }],
        )
        .filter(({ stage }) => asleep.includes(stage))
        .map(({ startTime, endTime }) => ({
          startMs: Date.parse(startTime),
          endMs: Date.parse(endTime),
        })),
    activeKcal: async ({ from, to }) => {
      await healthConnect.initialize();
      const total = await healthConnect.aggregateRecord({
        recordType: 'ActiveCaloriesBurned',
        timeRangeFilter: between(from, to),
      });
      // The library turns "no records" into 0.
      return total.ACTIVE_CALORIES_TOTAL.inKilocalories || null;
    },
    access: async () => {
      if (!(await isInstalled())) return 'noStore';
      await healthConnect.initialize();
      const allowed = await healthConnect.getGrantedPermissions();
      if (allowed.some(({ recordType }) => recordType === 'HeartRate')) return 'granted';
      if (allowed.length > 0) return 'heartDenied';
      return (await prompt.wasAnswered()) ? 'denied' : 'notAsked';
    },
    showPrompt: async () => {
      await healthConnect.requestPermission(READ_ONLY);
      await prompt.noteAnswered();
    },
    openSettings: async () => {
      if (await isInstalled()) healthConnect.openHealthConnectSettings();
      else await linking.openURL(INSTALL_URL);
    },
  };
};

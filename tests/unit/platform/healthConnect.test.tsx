import {
  type AggregateResult,
  type Permission,
  type ReadRecordsOptions,
  type RecordResult,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';

import { createHealthReader } from '@src/core/health/healthReader';
import {
  createHealthConnectStore,
  type HealthConnectLibrary,
} from '@src/platform/health/healthConnectStore';
import { createHealthSource } from '@src/platform/health/healthSource';
import { systemClock } from '@src/platform/systemClock';

import { createMemoryStore } from '../../../dev/standIns/memoryStore';
import { at, kcalSince, type StoreContents, testHealthContract } from './healthContract';

const PAGE_SIZE = 2;
const TYPES = ['HeartRate', 'HeartRateVariabilityRmssd', 'SleepSession', 'ActiveCaloriesBurned'];
const STAGES = {
  light: SleepStageType.LIGHT,
  deep: SleepStageType.DEEP,
  rem: SleepStageType.REM,
  awake: SleepStageType.AWAKE,
  // "Awake in bed", which the library passes on and has no name for.
  inBed: 7,
};

const iso = (moment: string) => at(moment).toISOString();

const recordsOf = ({ heartRates = [], hrvs = [], sleep = [] }: StoreContents) => ({
  // Each record began well before its sample, as those of apps that write by the hour do.
  HeartRate: heartRates.map(
    ([moment, beatsPerMinute, dataOrigin = 'watch']): RecordResult<'HeartRate'> => ({
      startTime: iso('20 13:05'),
      endTime: iso('20 14:05'),
      samples: [{ time: iso(moment), beatsPerMinute }],
      metadata: { dataOrigin },
    }),
  ),
  HeartRateVariabilityRmssd: hrvs.map(
    ([moment, millis, dataOrigin = 'watch']): RecordResult<'HeartRateVariabilityRmssd'> => ({
      time: iso(moment),
      heartRateVariabilityMillis: millis,
      metadata: { dataOrigin },
    }),
  ),
  SleepSession: sleep.map(([from, to, stage]): RecordResult<'SleepSession'> => {
    const span = { startTime: iso(from), endTime: iso(to) };
    return { ...span, stages: stage === 'asleep' ? [] : [{ ...span, stage: STAGES[stage] }] };
  }),
});

const rangeOf = ({ timeRangeFilter }: ReadRecordsOptions) => {
  if (timeRangeFilter.operator !== 'between') throw new Error('Expected a closed range');
  return timeRangeFilter;
};

const pageOf = (all: ({ time: string } | { startTime: string })[], options: ReadRecordsOptions) => {
  const { startTime, endTime } = rangeOf(options);
  const matches = all.filter((record) => {
    const start = 'time' in record ? record.time : record.startTime;
    return startTime <= start && start < endTime;
  });
  const next = Number(options.pageToken ?? 0) + PAGE_SIZE;
  const pageToken = next < matches.length ? String(next) : '';
  return { records: matches.slice(next - PAGE_SIZE, next), pageToken };
};

const setUp = (contents: StoreContents = {}, storage = createMemoryStore()) => {
  const phone = { status: SdkAvailabilityStatus.SDK_AVAILABLE as number, refuses: [] as string[] };
  let isInitialized = false;
  let granted: Permission[] = [];
  const useClient = async (typeToRead = '') => {
    if (!isInitialized) throw new Error('Health Connect client is not initialized');
    if (phone.refuses.includes(typeToRead)) throw new Error('SecurityException');
    await contents.beforeRead?.();
  };
  const healthConnect: HealthConnectLibrary = {
    SdkAvailabilityStatus,
    SleepStageType,
    getSdkStatus: async () => phone.status,
    initialize: async () => {
      if (phone.status !== SdkAvailabilityStatus.SDK_AVAILABLE) throw new Error('Not available');
      return (isInitialized = true);
    },
    openHealthConnectSettings: jest.fn(),
    getGrantedPermissions: () => useClient().then(() => granted),
    requestPermission: jest.fn(async (wanted) => {
      await useClient();
      return (granted = (wanted as Permission[]).filter(
        ({ recordType }) => !phone.refuses.includes(recordType),
      ));
    }),
    readRecords: async (type, options) => {
      await useClient(type);
      const records = recordsOf(contents);
      return pageOf(records[type as keyof typeof records], options) as never;
    },
    aggregateRecord: async (request) => {
      await useClient(request.recordType);
      const kcal = kcalSince(contents, new Date(rangeOf(request).startTime));
      const total: AggregateResult<'ActiveCaloriesBurned'> = {
        dataOrigins: [],
        ACTIVE_CALORIES_TOTAL: {
          inKilocalories: kcal,
          inCalories: kcal * 1000,
          inKilojoules: kcal * 4.184,
          inJoules: kcal * 4184,
        },
      };
      return total as never;
    },
  };
  const linking = { openURL: jest.fn(async () => true) };
  const store = createHealthConnectStore(healthConnect, linking, storage);
  return { phone, healthConnect, linking, storage, source: createHealthSource(store, systemClock) };
};

testHealthContract((contents) => setUp(contents).source);

test('it asks to read four types and to write none', async () => {
  const { healthConnect, source } = setUp();
  expect(await source.authorization()).toBe('notAsked');
  expect(await source.requestAccess()).toBe('granted');
  expect(healthConnect.requestPermission).toHaveBeenCalledWith(
    TYPES.map((recordType) => ({ accessType: 'read', recordType })),
  );
});

const afterRefusing = async (refuses: string[]) => {
  const { phone, source } = setUp({ hrvs: [['20 07:00', 42]], kcal: [['20 09:00', 450]] });
  phone.refuses = refuses;
  const reader = createHealthReader(source, systemClock);
  const minute = { wallStartMs: at('20 14:00').getTime(), activeStartMs: 0, activeEndMs: 60_000 };
  return {
    access: await source.requestAccess(),
    samples: await reader.samples([minute]),
    ...(await reader.figures()),
  };
};

test('with heart rate alone refused, heart data is unavailable and the other figures are read', async () => {
  expect(await afterRefusing(['HeartRate'])).toMatchObject({
    access: 'heartDenied',
    samples: null,
    hrvMs: 42,
    activeKcal: 450,
  });
});

test('with heart rate alone allowed, heart data is available even when there is none', async () => {
  expect(await afterRefusing(TYPES.filter((type) => type !== 'HeartRate'))).toMatchObject({
    access: 'granted',
    samples: [],
    hrvMs: null,
    activeKcal: null,
  });
});

test('a refusal is still a refusal at the next launch', async () => {
  const { phone, source, storage } = setUp();
  phone.refuses = TYPES;
  expect(await source.requestAccess()).toBe('denied');
  expect(await setUp({}, storage).source.authorization()).toBe('denied');
});

test('the answer stands when it cannot be stored', async () => {
  const full = { ...createMemoryStore(), setItem: () => Promise.reject(new Error('Disk full')) };
  const { phone, source } = setUp({}, full);
  phone.refuses = TYPES;
  expect(await source.requestAccess()).toBe('denied');
});

test.each([
  SdkAvailabilityStatus.SDK_UNAVAILABLE,
  SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
])(
  'a missing store (status %d) leads to its listing, and is noticed once installed',
  async (status) => {
    const { phone, healthConnect, linking, source } = setUp({ kcal: [['20 09:00', 400]] });
    phone.status = status;
    expect(await source.requestAccess()).toBe('noStore');
    expect(await source.activeKcal()).toBeNull();
    await source.openSettings();
    expect(linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/^market:.*healthdata$/));
    expect(healthConnect.openHealthConnectSettings).not.toHaveBeenCalled();

    phone.status = SdkAvailabilityStatus.SDK_AVAILABLE;
    expect(await source.authorization()).toBe('notAsked');
    await source.openSettings();
    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalled();
  },
);

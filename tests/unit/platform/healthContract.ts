import { NO_FIGURES } from '@src/core/health/figures';
import { createHealthReader, HEALTH_TIMEOUT_MS } from '@src/core/health/healthReader';
import type { HealthSource } from '@src/core/ports/healthSource';
import { systemClock } from '@src/platform/systemClock';

/** "7 21:30" is 21:30 local time on 7 January 2027. */
export const at = (moment: string) => {
  const [day = '', time = ''] = moment.split(' ');
  const [hour, minute, second = 0] = time.split(':').map(Number);
  return new Date(2027, 0, Number(day), hour, minute, second);
};

export type Entry = [moment: string, value: number, source?: string];
export type SleepEntry = [
  from: string,
  to: string,
  stage: 'asleep' | 'light' | 'deep' | 'rem' | 'awake' | 'inBed',
];

/** What a store holds. Each library's test turns it into replies of that library's types. */
export interface StoreContents {
  heartRates?: Entry[];
  hrvs?: Entry[];
  sleep?: SleepEntry[];
  kcal?: Entry[];
  /** Runs before each read, to fail or delay it. */
  beforeRead?: () => Promise<void>;
}

export const kcalSince = ({ kcal = [] }: StoreContents, from: Date) =>
  kcal.reduce((sum, [moment, value]) => (at(moment) >= from ? sum + value : sum), 0);

/** The rules that hold on HealthKit and on Health Connect alike. */
export const testHealthContract = (sourceOver: (contents: StoreContents) => HealthSource) => {
  const figuresOver = (contents: StoreContents) =>
    createHealthReader(sourceOver(contents), systemClock).figures();
  const sessionRates = (contents: StoreContents) =>
    sourceOver(contents).heartRateSamples(at('20 14:00'), at('20 14:01'));

  beforeEach(() => jest.useFakeTimers({ now: at('20 15:00') }));
  afterEach(() => jest.useRealTimers());

  test('an empty store gives no figures, never zeros', async () => {
    expect(await figuresOver({})).toEqual(NO_FIGURES);
    expect(await sessionRates({})).toEqual([]);
  });

  test('heart rate is that of the period, oldest first', async () => {
    const heartRates: Entry[] = [
      ['20 13:59:55', 90],
      ['20 14:00:10', 68],
      ['20 14:00:05', 72],
      ['20 14:01:05', 50],
    ];
    expect(await sessionRates({ heartRates })).toEqual([
      { atMs: at('20 14:00:05').getTime(), bpm: 72 },
      { atMs: at('20 14:00:10').getTime(), bpm: 68 },
    ]);
  });

  test('of two heart-rate sensors, only the one with more readings counts', async () => {
    const heartRates: Entry[] = [
      ['20 14:00:01', 80, 'ring'],
      ['20 14:00:05', 72],
      ['20 14:00:10', 71],
      ['20 14:00:11', 79, 'ring'],
      ['20 14:00:15', 70],
    ];
    expect((await sessionRates({ heartRates }))?.map(({ bpm }) => bpm)).toEqual([72, 71, 70]);
  });

  test('HRV is the latest of 24 hours and the median of 14 days', async () => {
    const hrvs: Entry[] = [
      ['6 14:59', 500],
      ['20 03:00', 31],
      ['6 15:01', 100],
      ['19 16:00', 40],
      ['12 03:00', 9],
    ];
    expect(await figuresOver({ hrvs })).toMatchObject({ hrvMs: 31, hrvMedianMs: 35.5 });
  });

  test('an HRV over 24 hours old counts for the median alone', async () => {
    const figures = await figuresOver({ hrvs: [['19 14:59', 40]] });
    expect(figures).toMatchObject({ hrvMs: null, hrvMedianMs: 40 });
  });

  test('the HRV median leaves out sources other than that of the latest value', async () => {
    const hrvs: Entry[] = [
      ['15 03:00', 90, 'ring'],
      ['16 03:00', 95, 'ring'],
      ['17 03:00', 99, 'ring'],
      ['18 03:00', 40],
      ['20 03:00', 44],
    ];
    expect(await figuresOver({ hrvs })).toMatchObject({ hrvMs: 44, hrvMedianMs: 42 });
  });

  test('sleep counts overlaps once, and leaves out time awake or merely in bed', async () => {
    const sleep: SleepEntry[] = [
      ['20 04:00', '20 05:30', 'rem'],
      ['19 22:00', '20 08:00', 'inBed'],
      ['19 23:00', '20 02:00', 'asleep'],
      ['19 23:30', '20 00:30', 'light'],
      ['20 01:00', '20 03:00', 'deep'],
      ['20 03:00', '20 04:00', 'awake'],
      ['20 13:00', '20 13:15', 'light'],
    ];
    expect(await sourceOver({ sleep }).sleepHours()).toBe(5.75);
  });

  test('sleep counts from 18:00 yesterday', async () => {
    const sleep: SleepEntry[] = [
      ['18 23:00', '19 07:00', 'asleep'],
      ['19 16:00', '19 20:00', 'asleep'],
    ];
    expect(await sourceOver({ sleep }).sleepHours()).toBe(2);
  });

  test('time in bed alone is unknown sleep, not a short night', async () => {
    expect(
      await sourceOver({ sleep: [['19 22:00', '20 08:00', 'inBed']] }).sleepHours(),
    ).toBeNull();
  });

  test('active energy is the total since local midnight', async () => {
    const kcal: Entry[] = [
      ['19 23:59', 300],
      ['20 00:01', 12],
      ['20 09:00', 400],
    ];
    expect(await sourceOver({ kcal }).activeKcal()).toBe(412);
  });

  test('every read of a locked or refusing store gives null', async () => {
    const source = sourceOver({ beforeRead: () => Promise.reject(new Error('Inaccessible')) });
    const replies = await Promise.all([
      source.heartRateSamples(at('20 14:00'), at('20 14:01')),
      source.hrvLatest24h(),
      source.hrvMedian14d(),
      source.sleepHours(),
      source.activeKcal(),
    ]);
    expect(replies).toEqual([null, null, null, null, null]);
  });

  test.each([
    [HEALTH_TIMEOUT_MS - 1, 400],
    [HEALTH_TIMEOUT_MS + 1, null],
  ])('a store that answers after %d ms gives %p', async (delayMs, activeKcal) => {
    const figures = figuresOver({
      kcal: [['20 09:00', 400]],
      beforeRead: () => new Promise((resolve) => setTimeout(resolve, delayMs)),
    });
    await jest.advanceTimersByTimeAsync(delayMs);
    expect(await figures).toMatchObject({ activeKcal });
  });
};

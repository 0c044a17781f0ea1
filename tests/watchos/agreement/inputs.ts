import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { LADDER_STEPS } from '@src/core/ladder/ladder';
import { BUILT_IN, BUILT_IN_PATTERNS } from '@src/core/patterns/builtInPatterns';
import { DRIFT_OFF } from '@src/core/patterns/driftOff';
import { PHASE_KINDS } from '@src/core/patterns/pattern';
import { PAUSE_REASONS } from '@src/core/session/progress';
import { CALM_RATINGS } from '@src/core/session/session';
import { DEFAULT_SETTINGS, GUIDANCE_LEVELS, TAP_STRENGTHS } from '@src/core/settings/settings';

import { DAY_MS, HOUR_MS, MINUTE_MS, sessionRecord } from '../../helpers/db/records';

export const between = (min: number, max: number) => fc.integer({ min, max });
export const oneOf = <const T>(values: readonly T[]) => fc.constantFrom(...values);
export const listOf = <T>(item: fc.Arbitrary<T>, maxLength: number, minLength = 0) =>
  fc.array(item, { minLength, maxLength, size: 'max' });

/** On or beside a whole number of steps, where rules change their answer. */
export const nearStep = (step: number, min: number, max: number) =>
  fc.tuple(between(min, max), oneOf([0, 0, -1, 1])).map(([count, off]) => count * step + off);

/** Each zone with its clock changes, or with dates at which a week, month or year turns. */
const TURNS = {
  UTC: ['2027-01-01T00:00Z', '2028-02-29T00:00Z', '2038-01-19T03:00Z'],
  'America/Los_Angeles': ['2025-03-09T10:00Z', '2025-11-02T09:00Z'],
  'Europe/Lisbon': ['2025-03-30T01:00Z', '2025-10-26T01:00Z'],
  'America/Santiago': ['2024-04-07T03:00Z', '2024-09-08T04:00Z'],
  'America/Havana': ['2024-03-10T05:00Z', '2024-11-03T05:00Z'],
  'Australia/Lord_Howe': ['2025-04-05T15:00Z', '2025-10-04T15:30Z'],
  'America/St_Johns': ['2025-03-09T05:30Z'],
  'Asia/Kathmandu': ['2026-12-31T18:15Z'],
  'Asia/Tokyo': ['2027-02-28T15:00Z'],
  'Pacific/Kiritimati': ['2027-01-03T10:00Z'],
};

export const moment = fc
  .tuple(
    oneOf(Object.entries(TURNS).flatMap(([zone, turns]) => turns.map((at) => ({ zone, at })))),
    fc.oneof(nearStep(15 * MINUTE_MS, -100, 100), nearStep(HOUR_MS, -200, 200)),
  )
  .map(([{ zone, at }, offsetMs]) => ({ zone, atMs: Date.parse(at) + offsetMs }));

export const localDate = ({ zone, atMs }: { zone: string; atMs: number }) => new TZDate(atMs, zone);

const phase = fc.record({
  kind: oneOf(PHASE_KINDS),
  seconds: fc.oneof(
    between(1, 40).map((halves) => halves / 2),
    between(5000, 200_000).map((count) => count / 10_000),
  ),
});

export const pattern = fc.oneof(
  oneOf([...BUILT_IN_PATTERNS, DRIFT_OFF, DRIFT_OFF]),
  listOf(phase, 8, 2).map((phases) => ({ ...BUILT_IN.box, id: 'mine', builtIn: false, phases })),
);

export const plan = (maxCycles: number) =>
  fc.record({
    pattern,
    cycles: between(1, maxCycles),
    guidance: oneOf(GUIDANCE_LEVELS),
    tapStrength: oneOf(TAP_STRENGTHS),
    hapticOnly: fc.boolean(),
    bedtimeMode: fc.boolean(),
  });

export const settings = fc
  .record({
    bedtimeOn: oneOf([true, true, true, false]),
    bedtimeStart: oneOf(['21:00', '23:45', '00:00', '00:30', '02:30', '05:59', '06:01', '12:00']),
    guidance: oneOf(GUIDANCE_LEVELS),
  })
  .map((chosen) => ({ ...DEFAULT_SETTINGS, ...chosen }));

const spanMs = fc.oneof(
  { weight: 12, arbitrary: nearStep(250, 1, 48) },
  { weight: 1, arbitrary: nearStep(HOUR_MS / 2, 1, 2) },
);

export const playerStep = fc.oneof(
  { weight: 12, arbitrary: fc.record({ wait: fc.record({ ms: spanMs }) }) },
  { weight: 6, arbitrary: fc.record({ stall: fc.record({ ms: spanMs }) }) },
  { weight: 3, arbitrary: fc.record({ setClock: fc.record({ ms: nearStep(2000, -2, 2) }) }) },
  { weight: 4, arbitrary: fc.record({ pause: fc.record({ reason: oneOf(PAUSE_REASONS) }) }) },
  { weight: 6, arbitrary: fc.constant({ resume: {} }) },
  { weight: 1, arbitrary: fc.constant({ end: {} }) },
);

export const figures = fc.record({
  hrvMs: oneOf([null, 39.9, 40, 55]),
  hrvMedianMs: oneOf([null, 40]),
  sleepHours: oneOf([null, 0, 5.99, 6, 7, 8]),
  activeKcal: oneOf([null, 0, 400, 400.5]),
});

export const bpm = between(300, 2200).map((tenths) => tenths / 10);

/** Each follows a pause, or a clock that was set back. */
export const stretches = (startMs: number) =>
  listOf(fc.tuple(nearStep(2500, -4, 8), nearStep(2500, 1, 16)), 4, 1).map((spans) => {
    let [wallStartMs, activeStartMs] = [startMs, 0];
    return spans.map(([gapMs, lengthMs]) => {
      const stretch = { wallStartMs, activeStartMs, activeEndMs: activeStartMs + lengthMs };
      wallStartMs += lengthMs + gapMs;
      activeStartMs += lengthMs;
      return stretch;
    });
  });

export const sessionsAround = (atMs: number, maxLength: number) =>
  listOf(
    fc.record({
      days: between(-9, 9),
      patternId: oneOf([...LADDER_STEPS, 'calm46', 'box']),
      activeSeconds: oneOf([20, 20.1, 39.9, 59.999, 60, 119.7, 180.3, 300, 600]),
      completedCycles: oneOf([9, 10, 10, 11]),
      status: oneOf(['completed', 'completed', 'completed', 'ended_early']),
      calmRating: oneOf([null, null, ...CALM_RATINGS]),
    }),
    maxLength,
  ).map((list) =>
    list.map(({ days, ...fields }, index) => ({
      ...sessionRecord(`s${index}`, atMs + days * DAY_MS).session,
      ...fields,
    })),
  );

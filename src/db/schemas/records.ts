import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { isValidBedtimeStart } from '@src/core/bedtime/bedtime';
import type { FiguresReport } from '@src/core/health/figures';
import { HEART_RULES } from '@src/core/heart/heartSummary';
import { PATTERN_LIMITS, PHASE_KINDS, type Pattern } from '@src/core/patterns/pattern';
import {
  CALM_RATINGS,
  HEART_STATES,
  SESSION_RULES,
  type CalmRating,
  type Session,
} from '@src/core/session/session';
import {
  GUIDANCE_LEVELS,
  TAP_STRENGTHS,
  THEME_CHOICES,
  type Settings,
} from '@src/core/settings/settings';
import { TIME_OF_DAY_FORMAT } from '@src/core/time/timeOfDay';

import { listOf, type Schema } from './json';

const CAP_SECONDS = SESSION_RULES.capMs / 1000;
const MAX_SAMPLES = CAP_SECONDS / HEART_RULES.sampleEverySeconds + 1;
// Roomy, so that a native player that reports its end a moment late never costs a session.
const MAX_SECONDS = 2 * CAP_SECONDS;

export const idSchema = z.string().regex(/^[!-~]{1,64}$/);
export const deviceSchema = z.enum(['phone', 'watch']);
export const finiteSchema = z.number().finite();
export const wallMsSchema = z.number().int().safe();

const utcSchema = z.string().datetime({ precision: 3 });
// Some JSON tools write times again in their own zone as they save a file.
const zonedSchema = z
  .string()
  .regex(/:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$/)
  .transform((text) => parseISO(text).toJSON());
const instantSchema = utcSchema.or(zonedSchema.pipe(utcSchema));
const cyclesSchema = z.number().int().min(0).max(CAP_SECONDS);
const bpmFigureSchema = z.number().min(-1000).max(1000).nullable();

export const patternSchema = z.object({
  id: idSchema,
  // Wider than the editor's limit, which may count an emoji as one character.
  name: z
    .string()
    .min(1)
    .max(PATTERN_LIMITS.maxNameLength * 10),
  phases: z
    .array(
      z.object({
        kind: z.enum(PHASE_KINDS),
        seconds: z.number().min(PATTERN_LIMITS.minPhaseSeconds).max(PATTERN_LIMITS.maxPhaseSeconds),
      }),
    )
    .min(PATTERN_LIMITS.minPhases)
    .max(PATTERN_LIMITS.maxPhases),
  defaultCycles: cyclesSchema.min(PATTERN_LIMITS.minCycles),
  builtIn: z.boolean(),
}) satisfies Schema<Pattern>;

export const ownPatternSchema = patternSchema.extend({
  defaultCycles: patternSchema.shape.defaultCycles.max(PATTERN_LIMITS.maxCycles),
  builtIn: z.literal(false),
});

export const sessionSchema = z.object({
  id: idSchema,
  patternId: idSchema,
  customPattern: patternSchema.pick({ name: true, phases: true }).nullable(),
  device: deviceSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  localDate: z.string().date(),
  utcOffsetMinutes: z.number().int().min(-1440).max(1440),
  activeSeconds: z.number().min(0).max(MAX_SECONDS),
  plannedCycles: cyclesSchema,
  completedCycles: cyclesSchema,
  hapticOnly: z.boolean(),
  bedtimeMode: z.boolean(),
  status: z.enum(['completed', 'ended_early']),
  calmRating: z.custom<CalmRating>((value) => CALM_RATINGS.some((r) => r === value)).nullable(),
  heart: z.enum(HEART_STATES),
  hrStart: bpmFigureSchema,
  hrEnd: bpmFigureSchema,
  hrDelta: bpmFigureSchema,
}) satisfies Schema<Session>;

const isBetween = (value: unknown, min: number, max: number): boolean =>
  typeof value === 'number' && value >= min && value <= max;

const isSample = (pair: unknown): pair is [number, number] =>
  Array.isArray(pair) &&
  pair.length === 2 &&
  isBetween(pair[0], 0, MAX_SECONDS) &&
  isBetween(pair[1], HEART_RULES.minBpm, HEART_RULES.maxBpm);

export const samplesSchema = listOf(isSample).refine(({ length }) => length <= MAX_SAMPLES);

export const settingsSchema = z.object({
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(TIME_OF_DAY_FORMAT),
  bedtimeOn: z.boolean(),
  bedtimeStart: z.string().refine(isValidBedtimeStart),
  guidance: z.enum(GUIDANCE_LEVELS),
  tapStrength: z.enum(TAP_STRENGTHS),
  tonesOn: z.boolean(),
  theme: z.enum(THEME_CHOICES),
  wasLessonOffered: z.boolean(),
}) satisfies Schema<Settings>;

export const figuresSchema: Schema<FiguresReport> = z.object({
  hrvMs: finiteSchema.nullable(),
  hrvMedianMs: finiteSchema.nullable(),
  sleepHours: finiteSchema.nullable(),
  activeKcal: finiteSchema.nullable(),
  readAtMs: wallMsSchema,
});

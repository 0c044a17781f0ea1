import { z } from 'zod/v3';

import { PAUSE_REASONS } from '@src/core/session/progress';

import type { JournalEntry } from '../database.types';
import type { Schema } from './json';
import { finiteSchema, idSchema, patternSchema, sessionSchema, settingsSchema } from './records';

export const journalEntrySchema: Schema<JournalEntry> = z.object({
  session: sessionSchema
    .pick({
      id: true,
      device: true,
      startedAt: true,
      localDate: true,
      utcOffsetMinutes: true,
      hapticOnly: true,
      bedtimeMode: true,
    })
    .merge(settingsSchema.pick({ guidance: true, tapStrength: true }))
    .extend({ pattern: patternSchema, cycles: sessionSchema.shape.plannedCycles }),
  snapshot: z.object({
    runId: idSchema,
    status: z.enum(['running', 'paused', ...sessionSchema.shape.status.options]),
    activeMs: finiteSchema,
    elapsedMs: finiteSchema,
    pauseReason: z.enum(PAUSE_REASONS).nullable(),
    stretches: z.array(
      z.object({
        wallStartMs: finiteSchema,
        activeStartMs: finiteSchema,
        activeEndMs: finiteSchema,
      }),
    ),
    hasHaptics: z.boolean(),
  }),
});

export const journalSchema = z.array(journalEntrySchema);

import { z } from 'zod/v3';

import type { HistoryTotals } from '@src/core/insights/totals';

import { listOf, type Schema } from './json';
import { sessionSchema } from './records';

const moments = z.object({ count: z.number(), sum: z.number(), sumOfSquares: z.number() });
const days = z.array(z.string());

export const totalsSchema: Schema<HistoryTotals> = z.object({
  sessionCount: z.number(),
  endedEarlyCount: z.number(),
  withoutHeartCount: z.number(),
  patterns: z.array(
    sessionSchema.pick({ patternId: true, customPattern: true }).extend({
      key: z.string(),
      changes: moments,
      latestChanges: listOf((change) => typeof change === 'number'),
      evidence: moments,
      checkpoints: z.array(moments),
      ratings: moments,
    }),
  ),
  ladderDays: z.object({ calm46: days, calm47: days, calm48: days }),
  recentDays: z.array(z.object({ localDate: z.string(), activeSeconds: z.number() })),
});

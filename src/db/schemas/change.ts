import { z } from 'zod/v3';

import {
  isSessionShard,
  PATTERNS_SHARD,
  SETTINGS_SHARD,
  sessionAddress,
  type Change,
  type Version,
} from '@src/core/sync/change';
import { VERSION_LIMITS } from '@src/core/sync/merge';

import type { Schema } from './json';
import {
  deviceSchema,
  idSchema,
  ownPatternSchema,
  samplesSchema,
  sessionSchema,
  settingsSchema,
} from './records';

const MARKER_TYPES = ['session_delete', 'pattern_delete', 'cleared'] as const;
const settingsPatchSchema = settingsSchema.partial().strict();

export const versionSchema = z.object({
  shard: idSchema,
  id: idSchema,
  type: z.enum(['session_upsert', 'pattern_upsert', 'settings', ...MARKER_TYPES]),
  generation: z.number().int().min(0).max(VERSION_LIMITS.generation),
  sentAt: z.number().int().min(0).max(VERSION_LIMITS.sentAt),
  by: deviceSchema,
  editId: idSchema,
}) satisfies Schema<Version>;

const fitsAddress = (change: Change): boolean => {
  const { shard, id } = change;
  switch (change.type) {
    case 'session_upsert':
      return (
        id === change.payload.session.id && shard === sessionAddress(change.payload.session).shard
      );
    case 'session_delete':
      return isSessionShard(shard);
    case 'pattern_upsert':
      return shard === PATTERNS_SHARD && id === change.payload.id;
    case 'pattern_delete':
      return shard === PATTERNS_SHARD;
    case 'settings':
      return (
        shard === SETTINGS_SHARD && settingsPatchSchema.safeParse({ [id]: change.payload }).success
      );
    case 'cleared':
      return shard === SETTINGS_SHARD || shard === PATTERNS_SHARD || isSessionShard(shard);
  }
};

export const changeSchema: Schema<Change> = z
  .discriminatedUnion('type', [
    versionSchema.extend({
      type: z.literal('session_upsert'),
      payload: z.object({ session: sessionSchema, samples: samplesSchema }),
    }),
    versionSchema.extend({ type: z.literal('pattern_upsert'), payload: ownPatternSchema }),
    versionSchema.extend({ type: z.literal('settings'), payload: z.boolean().or(z.string()) }),
    versionSchema.extend({ type: z.enum(MARKER_TYPES) }),
  ])
  .refine(fitsAddress, 'The content does not fit its shard and id.');

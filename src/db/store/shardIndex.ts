import { z } from 'zod/v3';

import { isWaiting, type Row } from '@src/core/sync/merge';

import { KEYS } from './keys';
import type { Link } from './link';
import type { Values } from './values';

const indexSchema = z.object({
  peerId: z.string().nullable(),
  withSessions: z.array(z.string()),
  waiting: z.record(z.number().int().positive()),
  /** Shards that may have been written since. They are counted again at launch. */
  unsure: z.array(z.string()),
});

/** Which shards hold sessions, and which hold rows of the outbox. It can be rebuilt from them. */
export interface ShardIndex {
  /** Earliest first. */
  withSessions: () => readonly string[];
  waiting: () => ReadonlyMap<string, number>;
  count: (shard: string, rows: Row[]) => void;
  /** Returns the shards to count again, or null if that is all of them. */
  load: () => Promise<string[] | null>;
  /** Comes before a write to these shards, so that a stop after it leaves no wrong count. */
  markUnsure: (shards: string[]) => Promise<void>;
  save: (unsure: string[]) => Promise<void>;
}

export const createShardIndex = (values: Values, link: Link): ShardIndex => {
  let withSessions: string[] = [];
  let waiting = new Map<string, number>();
  let storedUnsure: string[] = [];

  const save: ShardIndex['save'] = async (unsure) => {
    storedUnsure = [];
    const { peerId } = link.current();
    await values.write(KEYS.index, {
      peerId,
      withSessions,
      waiting: Object.fromEntries(waiting),
      unsure,
    });
    storedUnsure = unsure;
  };

  return {
    withSessions: () => withSessions,
    waiting: () => waiting,
    count: (shard, rows) => {
      const hasSessions = rows.some(({ change }) => change.type === 'session_upsert');
      if (!hasSessions) withSessions = withSessions.filter((other) => other !== shard);
      else if (!withSessions.includes(shard)) withSessions = [...withSessions, shard].sort();

      const waitingCount = rows.filter((row) => isWaiting(row, link.current().peerId)).length;
      if (waitingCount === 0) waiting.delete(shard);
      else waiting.set(shard, waitingCount);
    },
    load: async () => {
      const stored = await values.read(KEYS.index, indexSchema);
      if (stored?.peerId !== link.current().peerId) return null;
      withSessions = stored.withSessions;
      waiting = new Map(Object.entries(stored.waiting));
      storedUnsure = stored.unsure;
      return stored.unsure;
    },
    markUnsure: async (shards) => {
      if (!shards.every((shard) => storedUnsure.includes(shard))) await save(shards);
    },
    save,
  };
};

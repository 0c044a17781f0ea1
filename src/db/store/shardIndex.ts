import { z } from 'zod/v3';

import { isWaiting, type Row } from '@src/core/sync/merge';

import { listOf } from '../schemas/json';
import { KEYS } from './keys';
import type { Link } from './link';
import type { Values } from './values';

const isCount = (pair: unknown): pair is [shard: string, count: number] =>
  Array.isArray(pair) && typeof pair[0] === 'string' && Number.isInteger(pair[1]);

const indexSchema = z.object({
  peerId: z.string().nullable(),
  withSessions: listOf((shard) => typeof shard === 'string'),
  waiting: listOf(isCount),
  /** Shards that may have been written since. They are counted again at launch. */
  unsure: z.array(z.string()),
});

/** Which shards hold sessions, and which hold rows of the outbox. It can be rebuilt from them. */
export interface ShardIndex {
  /** Earliest first. */
  withSessions: () => readonly string[];
  waiting: () => ReadonlyMap<string, number>;
  count: (shard: string, rows: Row[]) => void;
  /** Brings the counts up to date for the current peer, by `readAll`. Null: every shard. */
  refresh: (readAll: (shards: string[] | null) => Promise<void>) => Promise<void>;
  /** Comes before a write to these shards, so that a stop after it leaves no wrong count. */
  markUnsure: (shards: string[]) => Promise<void>;
}

export const createShardIndex = (values: Values, link: Link): ShardIndex => {
  let withSessions: string[] = [];
  let waiting = new Map<string, number>();
  let storedUnsure: string[] = [];
  let countedFor: { peerId: string | null } | null = null;

  const save = async (unsure: string[]): Promise<void> => {
    storedUnsure = [];
    // Counts that are only partly made must not pass for whole ones at the next launch.
    if (!countedFor) return values.remove([KEYS.index]);
    const { peerId } = countedFor;
    await values.write(KEYS.index, {
      peerId,
      withSessions,
      waiting: [...waiting],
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
    refresh: async (readAll) => {
      const { peerId } = link.current();
      if (countedFor?.peerId === peerId) return;
      countedFor = null;
      const stored = await values.read(KEYS.index, indexSchema);
      const isUsable = stored?.peerId === peerId;
      if (isUsable) {
        ({ withSessions, unsure: storedUnsure } = stored);
        waiting = new Map(stored.waiting);
      }
      await readAll(isUsable ? stored.unsure : null);
      countedFor = { peerId };
      // On a full disk the history must still open. The next write saves the index first.
      if (!isUsable) await save(stored?.unsure ?? []).catch(() => undefined);
    },
    markUnsure: async (shards) => {
      if (!shards.every((shard) => storedUnsure.includes(shard))) await save(shards);
    },
  };
};

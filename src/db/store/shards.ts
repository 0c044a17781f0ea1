import { z } from 'zod/v3';

import { createEmitter, type Emitter } from '@src/core/events/emitter';
import { groupByShard, type Address } from '@src/core/sync/change';
import type { Row } from '@src/core/sync/merge';

import { changeSchema } from '../schemas/change';
import type { Schema } from '../schemas/json';
import { finiteSchema } from '../schemas/records';
import { KEYS, PREFIXES } from './keys';
import type { Link } from './link';
import { outdatesStoredTotals } from './outdatesStoredTotals';
import { createShardIndex, type ShardIndex } from './shardIndex';
import type { Values } from './values';

const CACHED_SHARDS = 16;

const rowsSchema: Schema<Row[]> = z.array(
  z.object({
    change: changeSchema,
    heldBy: z.string().nullable(),
    sinceMs: finiteSchema,
    isPinned: z.boolean(),
  }),
);

export interface ShardWrite {
  shard: string;
  rows: Row[];
  /** False when only this device's notes on the rows changed, as at an acknowledgement. */
  hasNewChanges: boolean;
}

/** Every record of a device. A record, its tombstone and its place in the outbox are one write. */
export interface Shards extends Pick<ShardIndex, 'withSessions' | 'waiting'> {
  names: () => Promise<string[]>;
  rows: (shard: string) => Promise<Row[]>;
  row: (address: Address) => Promise<Row | undefined>;
  /** Replaces each item's row by the rule's result. Writes only the shards that change. */
  apply: <T extends Address>(
    items: T[],
    rule: (row: Row | undefined, item: T) => Row | undefined,
  ) => Promise<void>;
  /** Costs nothing unless the peer is a new one, for which every row is waiting. */
  countForPeer: () => Promise<void>;
  onWrite: Emitter<ShardWrite>['subscribe'];
}

export const openShards = async (
  values: Values,
  link: Link,
  newId: () => string,
): Promise<Shards> => {
  const index = createShardIndex(values, link);
  const writes = createEmitter<ShardWrite>();
  const cache = new Map<string, Row[]>();
  // After a failed write iOS reads back the value that it could not save, so the old one is kept here.
  const beforeFailure = new Map<string, Row[]>();

  const remember = (shard: string, rows: Row[]): void => {
    cache.delete(shard);
    cache.set(shard, rows);
    const [oldest] = cache.keys();
    if (cache.size > CACHED_SHARDS && oldest !== undefined) cache.delete(oldest);
  };

  const prepare = async ({ shard, rows, hasNewChanges }: ShardWrite): Promise<void> => {
    await index.markUnsure([shard, ...beforeFailure.keys()]);
    if (hasNewChanges && outdatesStoredTotals(shard, rows, index.withSessions())) {
      await values.remove([KEYS.totals]);
    }
  };

  const read = async (shard: string): Promise<Row[]> => {
    const stored = await values.read(PREFIXES.shard + shard, rowsSchema, async () => {
      const loss = { shard, rows: [], hasNewChanges: true };
      await prepare(loss);
      // To the peer this is now a new install, so it sends its copy of what was lost.
      await link.update({ installId: newId() });
      writes.emit(loss);
    });
    return stored ?? [];
  };

  const rows: Shards['rows'] = async (shard) => {
    const found = cache.get(shard) ?? beforeFailure.get(shard) ?? (await read(shard));
    remember(shard, found);
    index.count(shard, found);
    return found;
  };

  const write = async (next: ShardWrite, before: Row[]): Promise<void> => {
    await prepare(next);
    beforeFailure.set(next.shard, before);
    await values.write(PREFIXES.shard + next.shard, next.rows);
    beforeFailure.delete(next.shard);
    remember(next.shard, next.rows);
    index.count(next.shard, next.rows);
    writes.emit(next);
  };

  const names: Shards['names'] = async () =>
    (await values.keysUnder(PREFIXES.shard)).map((key) => key.slice(PREFIXES.shard.length));

  const countForPeer: Shards['countForPeer'] = () =>
    index.refresh(async (shards) => {
      for (const shard of shards ?? (await names())) await rows(shard);
    });
  await countForPeer();

  return {
    withSessions: index.withSessions,
    waiting: index.waiting,
    names,
    rows,
    row: async ({ shard, id }) => (await rows(shard)).find(({ change }) => change.id === id),
    apply: async (items, rule) => {
      for (const [shard, group] of groupByShard(items)) {
        const before = await rows(shard);
        const byId = new Map(before.map((row) => [row.change.id, row]));
        for (const item of group) {
          const next = rule(byId.get(item.id), item);
          if (next) byId.set(item.id, next);
        }
        const after = [...byId.values()];
        if (after.every((row, at) => row === before[at])) continue;
        const hasNewChanges = after.some((row, at) => row.change !== before[at]?.change);
        await write({ shard, rows: after, hasNewChanges }, before);
      }
    },
    countForPeer,
    onWrite: writes.subscribe,
  };
};

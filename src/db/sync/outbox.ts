import { versionOf, type Change } from '@src/core/sync/change';
import { isWaiting } from '@src/core/sync/merge';
import { firstBatch } from '@src/core/sync/message';
import type { MonthKey } from '@src/core/time/days';

import type { Store } from '../store/store.types';

/** Hands out each waiting change once a round, so one that is never acknowledged blocks no other. */
export interface Outbox {
  /** Empty once the round is over. */
  nextBatch: (thisMonth: MonthKey) => Promise<Change[]>;
  isRoundOver: () => boolean;
  startRound: () => void;
}

const keyOf = (change: Change): string => Object.values(versionOf(change)).join(' ');

export const createOutbox = ({ shards, link }: Store): Outbox => {
  const handedOut = new Map<string, Set<string>>();
  const drained = new Set<string>();
  shards.onWrite(({ shard, hasNewChanges }) => {
    if (hasNewChanges) drained.delete(shard);
    if (!shards.waiting().has(shard)) handedOut.delete(shard);
  });

  const remaining = (): string[] => [...shards.waiting().keys()].filter((s) => !drained.has(s));

  // Settings, patterns and this month, which sort last; then history in the order that totals fold.
  const nextShard = (thisMonth: MonthKey): string | undefined => {
    const sorted = remaining().sort();
    const last = sorted.at(-1);
    return last !== undefined && last >= thisMonth ? last : sorted[0];
  };

  return {
    nextBatch: async (thisMonth) => {
      for (let shard = nextShard(thisMonth); shard; shard = nextShard(thisMonth)) {
        // Marked first, so that a shard that fails to load blocks no other.
        drained.add(shard);
        const rows = await shards.rows(shard);
        const keys = handedOut.get(shard) ?? new Set();
        const unsent = rows
          .filter((row) => isWaiting(row, link.current().peerId) && !keys.has(keyOf(row.change)))
          .map(({ change }) => change);
        const batch = firstBatch(unsent);
        handedOut.set(shard, new Set([...keys, ...batch.map(keyOf)]));
        if (batch.length < unsent.length) drained.delete(shard);
        if (batch.length > 0) return batch;
      }
      return [];
    },
    isRoundOver: () => remaining().length === 0,
    startRound: () => {
      handedOut.clear();
      drained.clear();
    },
  };
};

import { isSessionShard } from '@src/core/sync/change';
import type { Row } from '@src/core/sync/merge';
import { monthOf } from '@src/core/time/days';

/**
 * The stored totals cover only months before the latest. They hold as long as the month that is
 * written to is the latest one afterwards.
 */
export const outdatesStoredTotals = (
  shard: string,
  rows: Row[],
  shardsWithSessions: readonly string[],
): boolean => {
  if (!isSessionShard(shard)) return false;
  const latestOther =
    shardsWithSessions
      .slice(-2)
      .filter((other) => other !== shard)
      .at(-1) ?? '';
  if (monthOf(latestOther) === monthOf(shard)) return false;
  return latestOther > shard || !rows.some(({ change }) => change.type === 'session_upsert');
};

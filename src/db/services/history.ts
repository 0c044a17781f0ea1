import type { Session } from '@src/core/session/session';
import { monthOf, type MonthKey } from '@src/core/time/days';

import type { Shards } from '../store/shards';

export const monthsOf = (shards: Shards): MonthKey[] => [
  ...new Set(shards.withSessions().map(monthOf)),
];

/** Earliest first, in the same order on every device. */
export const readMonth = async (shards: Shards, month: MonthKey): Promise<Session[]> => {
  const sessions: Session[] = [];
  for (const shard of shards.withSessions().filter((name) => name.startsWith(month))) {
    for (const { change } of await shards.rows(shard)) {
      if (change.type === 'session_upsert') sessions.push(change.payload.session);
    }
  }
  return sessions.sort((a, b) => (a.startedAt + a.id < b.startedAt + b.id ? -1 : 1));
};

import { packSession, sessionAddress, unpackSession } from '@src/core/sync/change';

import type { SessionService } from '../database.types';
import type { Store } from '../store/store.types';
import { checkedEdit } from './checkedEdit';
import { monthsOf, readMonth } from './history';
import { createTotalsReader } from './totalsReader';

export const createSessionService = (store: Store): SessionService => {
  const { shards } = store;
  const readTotals = createTotalsReader(store);

  return {
    save: (record) =>
      store.write(() =>
        shards.apply([sessionAddress(record.session)], (row, address) => {
          if (row) return row;
          const saved = checkedEdit(store, row, {
            ...address,
            type: 'session_upsert',
            payload: packSession(record),
          });
          return { ...saved, sinceMs: Date.parse(record.session.startedAt) };
        }),
      ),
    rate: (ref, calmRating) =>
      store.write(() =>
        shards.apply([sessionAddress(ref)], (row, address) => {
          if (row?.change.type !== 'session_upsert') return row;
          const { session, samples } = row.change.payload;
          if (session.calmRating === calmRating) return row;
          const payload = { session: { ...session, calmRating }, samples };
          const { change } = checkedEdit(store, row, {
            ...address,
            type: 'session_upsert',
            payload,
          });
          // The row keeps its age, since a rating does not save a session from Delete all.
          return { ...row, change, heldBy: null };
        }),
      ),
    remove: (ref) =>
      store.write(() =>
        shards.apply([sessionAddress(ref)], (row, address) =>
          checkedEdit(store, row, { ...address, type: 'session_delete' }),
        ),
      ),
    get: (ref) =>
      store.read(async () => {
        const row = await shards.row(sessionAddress(ref));
        return row?.change.type === 'session_upsert' ? unpackSession(row.change.payload) : null;
      }),
    inMonth: (month) => store.read(() => readMonth(shards, month)),
    months: () => store.read(() => Promise.resolve(monthsOf(shards))),
    totals: () => store.read(readTotals),
  };
};

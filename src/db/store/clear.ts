import { isLive, sessionAddress, type Address } from '@src/core/sync/change';
import { editRow } from '@src/core/sync/merge';

import { journalSchema } from '../schemas/journal';
import { KEYS, PREFIXES } from './keys';
import type { Store } from './store.types';

/** Clears all that this device had before a moment on its own clock. Tombstones stay. */
export const clearBefore = async (store: Store, beforeMs: number): Promise<void> => {
  const { values, shards } = store;
  const edit = store.newEdit();
  const clear = (addresses: Address[]): Promise<void> =>
    shards.apply(addresses, (row, { shard, id }) =>
      row && !isLive(row.change) ? row : editRow(row, { shard, id, type: 'cleared' }, edit),
    );

  for (const shard of await shards.names()) {
    const rows = await shards.rows(shard);
    await clear(rows.filter(({ sinceMs }) => sinceMs < beforeMs).map(({ change }) => change));
  }

  // An open session is cleared by its id as well, so that neither its end nor a recovery saves it.
  const journal = (await values.read(KEYS.journal, journalSchema)) ?? [];
  const earlier = journal.filter(({ session }) => Date.parse(session.startedAt) < beforeMs);
  await clear(earlier.map(({ session }) => sessionAddress(session)));
  await values.write(
    KEYS.journal,
    journal.filter((entry) => !earlier.includes(entry)),
  );

  await values.remove([
    KEYS.totals,
    KEYS.figures,
    KEYS.asideSeen,
    ...(await values.keysUnder(PREFIXES.setAside)),
  ]);
  for (const topic of ['figures', 'setAside', 'sync', 'cleared'] as const) store.announce(topic);
};

export const finishOwnClear = async (store: Store): Promise<void> => {
  const { clear } = store.link.current();
  if (!clear || clear.isAppliedHere) return;
  await clearBefore(store, Infinity);
  await store.link.update({ clear: { ...clear, isAppliedHere: true } });
};

/** The press is stored first, so that a stop part-way is finished at the next launch. */
export const deleteAll = (store: Store): Promise<void> =>
  store.write(async () => {
    const { editId: id, nowMs: pressedAtMs } = store.newEdit();
    const { offsetsMs } = store.link.current();
    await store.link.update({ clear: { id, pressedAtMs, offsetsMs, isAppliedHere: false } });
    await finishOwnClear(store);
  });

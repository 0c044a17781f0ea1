import { isLive, sessionAddress } from '@src/core/sync/change';

import type { JournalEntry, JournalService } from '../database.types';
import { journalEntrySchema, journalSchema } from '../schemas/journal';
import { KEYS } from '../store/keys';
import type { Store } from '../store/store.types';

export const createJournalService = (store: Store): JournalService => {
  const { values, shards } = store;
  const list = async (): Promise<JournalEntry[]> =>
    (await values.read(KEYS.journal, journalSchema)) ?? [];
  const listWithout = async (id: string): Promise<JournalEntry[]> =>
    (await list()).filter(({ session }) => session.id !== id);

  return {
    list: () => store.read(list),
    put: (entry) =>
      store.write(async () => {
        const row = await shards.row(sessionAddress(entry.session));
        if (row && !isLive(row.change)) return;
        const others = await listWithout(entry.session.id);
        await values.write(KEYS.journal, [...others, journalEntrySchema.parse(entry)]);
      }),
    remove: (id) => store.write(async () => values.write(KEYS.journal, await listWithout(id))),
  };
};

import { PATTERNS_SHARD, type Content } from '@src/core/sync/change';

import type { PatternService } from '../database.types';
import type { Store } from '../store/store.types';
import { checkedEdit } from './checkedEdit';

export const createPatternService = (store: Store): PatternService => {
  const edit = (id: string, content: Content): Promise<void> =>
    store.write(() =>
      store.shards.apply([{ shard: PATTERNS_SHARD, id, ...content }], (row, next) =>
        checkedEdit(store, row, next),
      ),
    );

  return {
    list: () =>
      store.read(async () =>
        (await store.shards.rows(PATTERNS_SHARD))
          .flatMap(({ change }) => (change.type === 'pattern_upsert' ? [change.payload] : []))
          .sort((a, b) => a.name.localeCompare(b.name) || (a.id < b.id ? -1 : 1)),
      ),
    save: (pattern) => edit(pattern.id, { type: 'pattern_upsert', payload: pattern }),
    remove: (id) => edit(id, { type: 'pattern_delete' }),
  };
};

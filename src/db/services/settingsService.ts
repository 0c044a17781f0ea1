import { DEFAULT_SETTINGS, type Settings } from '@src/core/settings/settings';
import { SETTINGS_SHARD } from '@src/core/sync/change';
import type { Row } from '@src/core/sync/merge';

import type { SettingsService } from '../database.types';
import { settingsSchema } from '../schemas/records';
import type { Store } from '../store/store.types';
import { checkedEdit } from './checkedEdit';

const FIELDS = settingsSchema.keyof().options;

// A field that the user never touched has no row, so it cannot win a merge.
const settingsOf = (rows: Row[]): Settings =>
  rows.reduce(
    (settings, { change }) =>
      change.type === 'settings' ? { ...settings, [change.id]: change.payload } : settings,
    DEFAULT_SETTINGS,
  );

export const openSettingsService = async (store: Store): Promise<SettingsService> => {
  let current = settingsOf(await store.read(() => store.shards.rows(SETTINGS_SHARD)));
  store.shards.onWrite(({ shard, rows }) => {
    if (shard !== SETTINGS_SHARD) return;
    const next = settingsOf(rows);
    if (FIELDS.some((field) => next[field] !== current[field])) current = next;
  });

  return {
    current: () => current,
    update: (patch) => {
      const edits = FIELDS.flatMap((id) => {
        const payload = patch[id];
        return payload === undefined
          ? []
          : [{ shard: SETTINGS_SHARD, id, type: 'settings' as const, payload }];
      });
      return store.write(() =>
        store.shards.apply(edits, (row, next) => checkedEdit(store, row, next)),
      );
    },
  };
};

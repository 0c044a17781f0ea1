import type { Address, Content } from '@src/core/sync/change';
import { editRow, type Row } from '@src/core/sync/merge';

import { changeSchema } from '../schemas/change';
import type { Store } from '../store/store.types';

/** Throws on content that could not be read back, which would cost its whole shard. */
export const checkedEdit = (store: Store, row: Row | undefined, next: Address & Content): Row => {
  const edited = editRow(row, next, store.newEdit());
  return edited === row ? row : { ...edited, change: changeSchema.parse(edited.change) };
};

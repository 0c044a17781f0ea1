import { createDatabase } from './createDatabase';
import type { Database, DatabaseOptions } from './database.types';
import { openStore } from './store/openStore';

/** Rejects with `NewerStoreError` if a later release wrote the store. */
export const openDatabase = async (options: DatabaseOptions): Promise<Database> =>
  createDatabase(await openStore(options), options);

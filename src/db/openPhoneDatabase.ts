import { createDatabase } from './createDatabase';
import type { Database, DatabaseOptions } from './database.types';
import { openStore } from './store/openStore';
import type { TransferService } from './transfer/transfer.types';
import { createTransferService } from './transfer/transferService';

export type PhoneDatabase = Database & { transfer: TransferService };

/** Apart from `openDatabase`, so that the watch bundles no CSV or backup code. */
export const openPhoneDatabase = async (options: DatabaseOptions): Promise<PhoneDatabase> => {
  const store = await openStore(options);
  const database = await createDatabase(store, options);
  return { ...database, transfer: createTransferService(store, options.clock) };
};

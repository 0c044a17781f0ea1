import type { Database, DatabaseOptions } from './database.types';
import { createJournalService } from './services/journalService';
import { createPatternService } from './services/patternService';
import { createSessionService } from './services/sessionService';
import { createSetAsideService } from './services/setAsideService';
import { openSettingsService } from './services/settingsService';
import { deleteAll } from './store/clear';
import type { Store } from './store/store.types';
import { createSyncService } from './sync/syncService';

export const createDatabase = async (
  store: Store,
  options: DatabaseOptions,
): Promise<Database> => ({
  sessions: createSessionService(store),
  patterns: createPatternService(store),
  settings: await openSettingsService(store),
  journal: createJournalService(store),
  sync: createSyncService(store, options),
  setAside: createSetAsideService(store),
  deleteAll: () => deleteAll(store),
  subscribe: store.subscribe,
});

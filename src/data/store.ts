import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Pattern } from '@src/core/patterns/pattern';
import type { Database, SyncStatus } from '@src/db/database.types';
import { useRuntime } from '@src/state/useRuntime';

import { keys } from './keys';

export const useOwnPatterns = (): UseQueryResult<Pattern[]> => {
  const { db } = useRuntime();
  return useQuery({ queryKey: keys.patterns, queryFn: () => db.patterns.list() });
};

/** A phone that has never had a watch has no peer, and so nothing to wait for. */
export const useSyncStatus = (): UseQueryResult<SyncStatus & { hasPeer: boolean }> => {
  const { db } = useRuntime();
  return useQuery({
    queryKey: keys.sync,
    queryFn: () => db.sync.status(),
    select: (now) => ({ ...now, hasPeer: now.link !== 'noPeer' || now.lastSyncAt !== null }),
  });
};

export const useSetAsideCount = (): number => {
  const { db } = useRuntime();
  return useQuery({ queryKey: keys.setAside, queryFn: () => db.setAside.count() }).data ?? 0;
};

type Write = (db: Database) => Promise<void>;

/** The state of a change to storage. Queries renew by themselves once it is made. */
export const useWrite = (): UseMutationResult<void, Error, Write> => {
  const { db } = useRuntime();
  return useMutation({ mutationFn: (write: Write) => write(db) });
};

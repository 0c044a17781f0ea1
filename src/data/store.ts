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

export const useSyncStatus = (): UseQueryResult<SyncStatus> => {
  const { db } = useRuntime();
  return useQuery({ queryKey: keys.sync, queryFn: () => db.sync.status() });
};

export const useSetAsideCount = (): number => {
  const { db } = useRuntime();
  return useQuery({ queryKey: keys.setAside, queryFn: () => db.setAsideCount() }).data ?? 0;
};

type Write = (db: Database) => Promise<void>;

/** The state of a change to storage. Queries renew by themselves once it is made. */
export const useWrite = (): UseMutationResult<void, Error, Write> => {
  const { db } = useRuntime();
  return useMutation({ mutationFn: (write: Write) => write(db) });
};

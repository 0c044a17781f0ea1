import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import type { ChangeTopic } from '@src/db/database.types';
import { useRuntime } from '@src/state/useRuntime';

// By default each result waits for a timer, which costs a frame and stops with Android's activity.
notifyManager.setScheduler(queueMicrotask);

const createClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Storage says when it changes, so nothing goes stale by age or outlives its screen.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** However many changes arrive while a topic is being read, it is read just once more. */
const createRefresher = (client: QueryClient): ((topic: ChangeTopic) => void) => {
  const reading = new Set<ChangeTopic>();
  const outdated = new Set<ChangeTopic>();
  const read = async (topic: ChangeTopic): Promise<void> => {
    const filter = topic === 'cleared' ? {} : { queryKey: [topic] };
    reading.add(topic);
    while (outdated.delete(topic)) {
      await client.cancelQueries(filter);
      await client.invalidateQueries(filter);
    }
    reading.delete(topic);
  };
  return (topic) => {
    outdated.add(topic);
    if (!reading.has(topic)) void read(topic);
  };
};

export const QueryScope = ({ children }: { children: ReactNode }): ReactNode => {
  const { db, services } = useRuntime();
  const [client] = useState(createClient);

  useEffect(() => {
    const refresh = createRefresher(client);
    const stopChanges = db.subscribe(refresh);
    const stopReturns = services.lifecycle.subscribe((presence) => {
      if (presence === 'active') refresh('figures');
    });
    return () => {
      stopChanges();
      stopReturns();
    };
  }, [client, db, services]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
};

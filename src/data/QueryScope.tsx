import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import type { Clock } from '@src/core/ports/clock';
import type { ChangeTopic } from '@src/db/database.types';
import { useRuntime } from '@src/state/useRuntime';

import { createRefresher } from './refresher';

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

const refreshByTopic = (client: QueryClient, clock: Clock): ((topic: ChangeTopic) => void) => {
  const refreshers: Partial<Record<ChangeTopic, () => void>> = {};
  return (topic) => {
    refreshers[topic] ??= createRefresher(async () => {
      const filter = topic === 'cleared' ? {} : { queryKey: [topic] };
      // A first read that is still under way may have missed the change.
      await client.cancelQueries(filter);
      await client.invalidateQueries(filter);
    }, clock);
    refreshers[topic]();
  };
};

export const QueryScope = ({ children }: { children: ReactNode }): ReactNode => {
  const { db, services } = useRuntime();
  const [client] = useState(createClient);

  useEffect(() => {
    const refresh = refreshByTopic(client, services.clock);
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

import type { Unsubscribe } from '@src/core/events/emitter';

import type { DatabaseOptions, SyncService } from '../database.types';
import { figuresSchema } from '../schemas/records';
import { KEYS } from '../store/keys';
import type { Store } from '../store/store.types';
import { createReceiver } from './receiver';
import { createSender } from './sender';

export const createSyncService = (store: Store, options: DatabaseOptions): SyncService => {
  const { channel } = options;
  // A screen and a background task may each start or hold, and each may let go twice.
  const starts = new Set<symbol>();
  const holds = new Set<symbol>();
  let subscriptions: Unsubscribe[] = [];

  const sender = createSender(store, options, () => starts.size > 0 && holds.size === 0);
  const receive = createReceiver(store, options, sender);

  const syncNow = async (): Promise<void> => {
    sender.reset();
    await sender.post({ type: 'hello' });
    await sender.flush();
  };

  const listen = (): Unsubscribe[] => [
    channel.onMessage(receive),
    channel.onLinkChange((state) => {
      if (state === 'connected') void syncNow();
      store.announce('sync');
    }),
    store.subscribe((topic) => {
      if (topic === 'sync') void sender.flush();
      // The peer may have a copy of what could not be read.
      if (topic === 'setAside') void syncNow();
    }),
  ];

  return {
    start: () => {
      const token = Symbol();
      starts.add(token);
      if (starts.size === 1) subscriptions = listen();
      void syncNow();
      return () => {
        if (!starts.delete(token) || starts.size > 0) return;
        for (const unsubscribe of subscriptions) unsubscribe();
        sender.reset();
      };
    },
    hold: () => {
      const token = Symbol();
      holds.add(token);
      sender.reset();
      return () => {
        if (holds.delete(token)) void syncNow();
      };
    },
    syncNow,
    status: async () => {
      const link = await channel.linkState();
      const { lastSyncAt, clear } = store.link.current();
      const waitingCount = [...store.shards.waiting().values()].reduce((sum, n) => sum + n, 0);
      return { link, lastSyncAt, waitingCount, isClearWaiting: clear !== null };
    },
    lastSyncAt: () => store.link.current().lastSyncAt,
    sendFigures: async (report) => {
      await sender.post({ type: 'figures', report });
    },
    peerFigures: () => store.read(() => store.values.read(KEYS.figures, figuresSchema)),
  };
};

import { Mutex } from 'async-mutex';

import { createEmitter } from '@src/core/events/emitter';
import { PATTERNS_SHARD, SETTINGS_SHARD } from '@src/core/sync/change';

import type { ChangeTopic, DatabaseOptions } from '../database.types';
import { finishOwnClear } from './clear';
import { checkFormat } from './format';
import { openLink } from './link';
import { openShards } from './shards';
import type { Store } from './store.types';
import { createValues } from './values';

const topicOf = (shard: string): ChangeTopic =>
  shard === SETTINGS_SHARD || shard === PATTERNS_SHARD ? shard : 'sessions';

export const openStore = async ({
  device,
  storage,
  clock,
  newId,
}: DatabaseOptions): Promise<Store> => {
  const mutex = new Mutex();
  const topics = createEmitter<ChangeTopic>();
  const unannounced = new Set<ChangeTopic>();
  let isTaskRunning = false;

  const values = createValues(storage, newId, () => unannounced.add('setAside'));
  await checkFormat(values);
  const link = await openLink(values, newId);
  const shards = await openShards(values, link, newId);
  shards.onWrite(({ shard, hasNewChanges }) => {
    if (hasNewChanges) unannounced.add(topicOf(shard));
    unannounced.add('sync');
  });

  const read: Store['read'] = (task) =>
    mutex.runExclusive(async () => {
      isTaskRunning = true;
      try {
        return await task();
      } finally {
        isTaskRunning = false;
        const due = [...unannounced];
        unannounced.clear();
        due.forEach(topics.emit);
      }
    });

  const store: Store = {
    values,
    link,
    shards,
    read,
    write: (task) =>
      read(async () => {
        await finishOwnClear(store);
        return task();
      }),
    newEdit: () => ({ by: device, nowMs: clock.now().getTime(), editId: newId() }),
    announce: (topic) => {
      if (isTaskRunning) unannounced.add(topic);
      else topics.emit(topic);
    },
    subscribe: topics.subscribe,
  };
  // If the disk refuses, the app still opens, and the next write tries again.
  await read(() => finishOwnClear(store)).catch(() => undefined);
  return store;
};

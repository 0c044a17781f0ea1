import type { AppRegistry } from 'react-native';

import type { Unsubscribe } from '@src/core/events/emitter';
import type { Clock } from '@src/core/ports/clock';
import type { LinkState } from '@src/core/ports/syncChannel';

import type { DataLayerChannel } from './dataLayerChannel';

export const BACKGROUND_TASK = 'LulltapSaveAndSend';
export const WAKE_REASONS = ['sessionEnded', 'peerNearby', 'arrival'] as const;
export const ACKNOWLEDGEMENT_WAIT_MS = 20_000;

interface Wake {
  reason: (typeof WAKE_REASONS)[number];
}

/** What the task needs of the app's runtime. */
export interface TaskRuntime {
  runner: { settle: () => Promise<void> };
  db: {
    subscribe: (listener: () => void) => Unsubscribe;
    sync: {
      syncNow: () => Promise<void>;
      status: () => Promise<{ link: LinkState; waitingCount: number }>;
    };
  };
}

interface TaskOptions {
  clock: Clock;
  channel: Pick<DataLayerChannel, 'deliverInbox'>;
  openRuntime: () => Promise<TaskRuntime>;
}

const acknowledgements = (db: TaskRuntime['db'], clock: Clock): Promise<void> =>
  new Promise((resolve) => {
    const finish = (): void => {
      cancelTimer();
      unsubscribe();
      resolve();
    };
    const check = (): void => {
      db.sync.status().then(({ link, waitingCount }) => {
        if (link !== 'connected' || waitingCount === 0) finish();
      }, finish);
    };
    const cancelTimer = clock.setTimer(finish, ACKNOWLEDGEMENT_WAIT_MS);
    const unsubscribe = db.subscribe(check);
    check();
  });

/** Saves and sends with no screen. Android keeps the process and its timers going meanwhile. */
export const registerBackgroundTask = (
  registry: Pick<typeof AppRegistry, 'registerHeadlessTask'>,
  { clock, channel, openRuntime }: TaskOptions,
): void => {
  const saveAndSend = async ({ reason }: Wake): Promise<void> => {
    const { db, runner } = await openRuntime();
    await runner.settle();
    await channel.deliverInbox();
    // An arrival gets only its answer: asking back would have two closed apps wake each other for ever.
    if (reason !== 'arrival') await db.sync.syncNow();
    await acknowledgements(db, clock);
  };
  // React Native lets a rejected task run to its timeout, which would keep the device awake.
  const task = (wake: Wake): Promise<void> => saveAndSend(wake).catch(console.error);
  registry.registerHeadlessTask(BACKGROUND_TASK, () => task);
};

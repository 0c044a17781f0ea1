import { createClock } from '@sinonjs/fake-timers';

import type { KeyValueStore } from '@src/core/ports/keyValueStore';
import type { SyncChannel } from '@src/core/ports/syncChannel';
import type { DeviceKind } from '@src/core/session/session';
import type { Database } from '@src/db/database.types';
import { openPhoneDatabase, type PhoneDatabase } from '@src/db/openPhoneDatabase';

import { createMemoryStore } from '../../../dev/standIns/memoryStore';
import { pickedFile, START_MS } from './records';

/** Lets all work run that waits on no timer. */
export const idle = () => new Promise((resolve) => setImmediate(resolve));

/** The true time and the source of ids that two devices share. */
export const createWorld = () => {
  const time = createClock(START_MS);
  let idCount = 0;
  return {
    time,
    newId: () => `id${(idCount += 1)}`,
    wait: async (ms: number) => {
      await idle();
      time.tick(ms);
      await idle();
    },
  };
};
export type World = ReturnType<typeof createWorld>;

/** Everything that a user can see. */
export const contentsOf = async ({ sessions, patterns, settings }: Database) => {
  const listed = (await Promise.all((await sessions.months()).map(sessions.inMonth))).flat();
  return {
    sessions: listed,
    samples: await Promise.all(listed.map(async (ref) => (await sessions.get(ref))?.samples)),
    totals: await sessions.totals(),
    patterns: await patterns.list(),
    settings: settings.current(),
  };
};

export const dump = async (disk: KeyValueStore): Promise<Record<string, string>> =>
  Object.fromEntries(
    await Promise.all((await disk.getAllKeys()).map(async (key) => [key, await disk.getItem(key)])),
  );

/** The app on one device, with a disk that can fill up and a clock that can be wrong. */
export class Device {
  db!: PhoneDatabase;
  disk = createMemoryStore();
  skewMs = 0;
  /** At 0 every write fails. To a later launch, that looks the same as a stop at that write. */
  writesLeft = Infinity;
  sent: string[] = [];
  stop = () => {};

  constructor(
    readonly kind: DeviceKind,
    readonly world: World,
    readonly channel: SyncChannel,
  ) {}

  nowMs = (): number => this.world.time.now + this.skewMs;

  private write = async (action: () => Promise<void>) => {
    if (this.writesLeft <= 0) throw new Error('The disk is full.');
    this.writesLeft -= 1;
    await action();
  };

  launch = async () => {
    this.stop();
    await idle();
    const { time, newId } = this.world;
    this.db = await openPhoneDatabase({
      device: this.kind,
      newId,
      storage: {
        getItem: (key) => this.disk.getItem(key),
        getAllKeys: () => this.disk.getAllKeys(),
        setItem: (key, value) => this.write(() => this.disk.setItem(key, value)),
        multiRemove: (keys) => this.write(() => this.disk.multiRemove(keys)),
      },
      channel: {
        ...this.channel,
        send: async (text) => {
          await this.channel.send(text);
          this.sent.push(text);
        },
      },
      clock: {
        now: () => new Date(this.nowMs()),
        monotonicMs: () => time.now,
        setTimer: (callback, delayMs) => {
          const timer = time.setTimeout(callback, delayMs);
          return () => time.clearTimeout(timer);
        },
      },
    });
    this.stop = this.db.sync.start();
    await idle();
  };

  reinstall = async () => {
    this.stop();
    await idle();
    this.disk = createMemoryStore();
    await this.launch();
  };

  contents = async () => {
    await idle();
    return contentsOf(this.db);
  };

  sessionIds = async () => (await this.contents()).sessions.map(({ id }) => id);

  backUp = async () => (await this.db.transfer.backUp(() => {})).parts.join('');

  restore = (text: string) => this.db.transfer.restore(pickedFile(text), () => {});
}

export const createWatch = (world: World, channel: SyncChannel) =>
  new Device('watch', world, channel);

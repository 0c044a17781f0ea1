import { deepStrictEqual, equal, ok } from 'node:assert';

import { addToTotals, NO_TOTALS } from '@src/core/insights/totals';
import { CALM_RATINGS } from '@src/core/session/session';
import { DEFAULT_SETTINGS } from '@src/core/settings/settings';

import { createWatch, createWorld, Device, idle } from '../helpers/db/device';
import { DAY_MS, HOUR_MS, MINUTE_MS, ownPattern, sessionRecord } from '../helpers/db/records';
import { createLossyLink } from './lossyLink';
import { createOracle, type View } from './oracle';
import { createRandom } from './random';

const STEPS = 70;
const FIELDS = ['reminderTime', 'bedtimeStart'] as const;

const viewOf = async (device: Device): Promise<View> => {
  const { sessions, patterns, settings } = await device.contents();
  const changed = FIELDS.filter((field) => settings[field] !== DEFAULT_SETTINGS[field]);
  return new Map<string, unknown>([
    ...sessions.map(({ id, calmRating }) => [id, calmRating] as const),
    ...patterns.map(({ id, name }) => [id, name] as const),
    ...changed.map((field) => [field, settings[field]] as const),
  ]);
};

/** Plays one random history on two real databases. Throws if they end unlike, or wrong. */
export const simulate = async (seed: number, watchOf = createWatch) => {
  const random = createRandom(seed);
  const world = createWorld();
  const link = createLossyLink(world, random);
  const oracle = createOracle(() => world.time.now);
  const phone = new Device('phone', world, link.phone);
  const watch = watchOf(world, link.watch);
  const backups: { text: string; restored: (before: View) => void }[] = [];
  const verdicts = { certain: 0, inDoubt: 0 };

  const install = (device: Device) => {
    device.skewMs = random.pick([0, DAY_MS, -DAY_MS, random.between(-HOUR_MS, HOUR_MS)]);
    return device.reinstall();
  };

  const isQuiet = async () =>
    (await Promise.all([phone.db.sync.status(), watch.db.sync.status()])).every(
      ({ waitingCount, isClearWaiting }) => waitingCount === 0 && !isClearWaiting,
    );

  const agree = async () => {
    link.setConnected(false);
    link.setConnected(true);
    await idle();
    await link.deliverAll();
    ok(await isQuiet(), 'something still waits after one sync');
    equal(world.time.countTimers(), 0, 'a timer runs with nothing waiting');
    const contents = await phone.contents();
    deepStrictEqual(await watch.contents(), contents, 'the devices differ');
    deepStrictEqual(
      contents.totals,
      addToTotals(NO_TOTALS, contents.sessions),
      'the totals are stale',
    );
    equal(
      (await phone.db.setAside.count()) + (await watch.db.setAside.count()),
      0,
      'a value was unreadable',
    );
    const { certain, inDoubt } = oracle.judge(await viewOf(phone));
    verdicts.certain += certain;
    verdicts.inDoubt += inDoubt;
  };

  const actions: Record<string, (device: Device) => unknown> = {
    agree,
    deliver: link.deliverSome,
    toggleLink: () => link.setConnected(random.chance(60)),
    wait: () => world.wait(random.pick([10_000, 5 * MINUTE_MS, 3 * HOUR_MS, 12 * DAY_MS])),
    practise: async ({ db, kind, nowMs }) => {
      const record = sessionRecord(world.newId(), nowMs());
      const release = db.sync.hold();
      await link.deliverSome();
      await db.sessions.save(record);
      release();
      oracle.wrote(record.session.id, null, kind);
    },
    rate: async ({ db, kind, contents }) => {
      const session = random.pick((await contents()).sessions);
      if (!session) return;
      const rating = random.pick(CALM_RATINGS.filter((other) => other !== session.calmRating));
      await db.sessions.rate(session, rating);
      oracle.rated(session.id, rating, kind);
    },
    deleteSession: async () => {
      const session = random.pick((await phone.contents()).sessions);
      if (!session) return;
      await phone.db.sessions.remove(session);
      oracle.deleted(session.id);
    },
    changeSetting: async ({ db, kind }) => {
      const [field, time] = [
        random.pick(FIELDS),
        `${random.between(10, 20)}:${random.between(10, 59)}`,
      ];
      await db.settings.update({ [field]: time });
      oracle.wrote(field, time, kind);
    },
    savePattern: async () => {
      const id = random.pick([world.newId(), ...(await phone.db.patterns.list()).map((p) => p.id)]);
      const name = world.newId();
      await phone.db.patterns.save(ownPattern(id, name));
      oracle.wrote(id, name, 'phone');
    },
    deletePattern: async () => {
      const pattern = random.pick(await phone.db.patterns.list());
      if (!pattern) return;
      await phone.db.patterns.remove(pattern.id);
      oracle.deleted(pattern.id);
    },
    deleteAll: async () => {
      oracle.deletedAll(await viewOf(phone));
      await phone.db.deleteAll();
    },
    backUp: async () =>
      backups.push({ text: await phone.backUp(), restored: oracle.backedUp(await viewOf(phone)) }),
    restore: async () => {
      const backup = random.pick(backups);
      if (!backup) return;
      backup.restored(await viewOf(phone));
      ok((await phone.restore(backup.text)).isRestored, 'a backup was refused');
    },
    stopMidSync: async (device) => {
      device.writesLeft = random.between(0, 6);
      await link.deliverSome();
      device.writesLeft = Infinity;
      await device.launch();
    },
    reinstall: async (device) => {
      oracle.reinstalled(device.kind, await viewOf(device === phone ? watch : phone));
      await install(device);
    },
  };
  const weights: Record<string, number> = {
    deliver: 10,
    practise: 7,
    wait: 6,
    rate: 4,
    changeSetting: 3,
    deletePattern: 1,
    reinstall: 1,
  };
  const deck = Object.keys(actions).flatMap((name) => Array<string>(weights[name] ?? 2).fill(name));

  const story: string[] = [];
  try {
    await install(phone);
    await install(watch);
    for (let step = 0; step < STEPS; step += 1) {
      const [name, device] = [random.pick(deck), random.pick([phone, watch])];
      story.push(`${name}(${device.kind})`);
      await actions[name](device);
      await world.wait(random.between(1, 2000));
    }
    await agree();
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${(cause as Error).message}, after ${story.join(' ')}`, {
      cause,
    });
  }
  return verdicts;
};

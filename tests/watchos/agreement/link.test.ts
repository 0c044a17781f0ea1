import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import type { Pattern } from '@src/core/patterns/pattern';
import type { SyncChannel } from '@src/core/ports/syncChannel';
import { planSession } from '@src/core/session/planSession';
import { DEFAULT_SETTINGS } from '@src/core/settings/settings';
import { compileTimeline } from '@src/core/timeline/compileTimeline';

import type { World } from '../../helpers/db/device';
import { createPair } from '../../helpers/db/pair';
import {
  DAY_MS,
  history,
  HOUR_MS,
  MINUTE_MS,
  ownPattern,
  sessionRecord,
} from '../../helpers/db/records';
import { simulate } from '../../soak/simulate';
import { SwiftWatch } from './swiftWatch';

const HISTORIES = 100;

const swiftWatch = (world: World, channel: SyncChannel) => new SwiftWatch(world, channel);

const pairWithSwift = async (watchSkewMs = 0) => {
  const pair = await createPair(watchSkewMs, swiftWatch);
  /** A whole session through the Swift runner, with 72 bpm for 30 s and then 64. */
  const practise = async (pattern: Pattern) => {
    const readings = Array.from({ length: 60 }, (_, index) => ({
      atMs: pair.watch.nowMs() + index * 5000,
      bpm: index < 6 ? 72 : 64,
    }));
    const plan = planSession(pattern, DEFAULT_SETTINGS, new Date(pair.watch.nowMs()));
    pair.watch.call('start', { plan, readings });
    for (let ms = 0; ms < compileTimeline(plan).totalMs; ms += 1000) await pair.wait(1000);
  };
  return { ...pair, practise };
};

test('a session practised out of range reaches the phone when the link returns', async () => {
  const { phone, watch, practise, setConnected, shared } = await pairWithSwift();
  await setConnected(false);
  await practise(BUILT_IN.sleep478);
  await watch.launch();
  expect(await phone.sessionIds()).toEqual([]);
  await setConnected(true);

  const { sessions, samples } = await shared();
  expect(sessions.map((s) => [s.patternId, s.activeSeconds, s.hrDelta])).toEqual([
    ['sleep478', 79, -8],
  ]);
  expect(samples[0]?.length).toBe(16);
});

test('a rating travels, and a deletion wins over a later one', async () => {
  const { phone, watch, wait, setConnected, shared } = await pairWithSwift();
  const [kept, deleted] = [sessionRecord('kept'), sessionRecord('deleted')];
  for (const record of [kept, deleted]) await watch.db.sessions.save(record);
  await setConnected(false);
  await phone.db.sessions.remove(deleted.session);
  await wait(MINUTE_MS);
  for (const { session } of [kept, deleted]) await watch.db.sessions.rate(session, 5);
  expect(watch.call('look').garden.totalMinutes).toBe(2);
  await setConnected(true);

  expect((await shared()).sessions).toEqual([{ ...kept.session, calmRating: 5 }]);
  expect(watch.call('look').garden.totalMinutes).toBe(1);
});

test('settings merge by field, and a new phone gets back even those the watch never uses', async () => {
  const { phone, watch, setConnected, shared } = await pairWithSwift();
  const chosen = { bedtimeStart: '22:30', theme: 'dark', reminderOn: true } as const;
  await setConnected(false);
  await phone.db.settings.update(chosen);
  await watch.db.settings.update({ guidance: 'fading' });
  await setConnected(true);
  await phone.reinstall();

  expect((await shared()).settings).toEqual({ ...DEFAULT_SETTINGS, ...chosen, guidance: 'fading' });
});

test("the user's own pattern is practised on the watch, and its session outlives it", async () => {
  const { phone, watch, practise, shared } = await pairWithSwift();
  await phone.db.patterns.save(ownPattern('mine', 'Manhã "calma" 🌙'));
  for (const pattern of (await watch.contents()).patterns) await practise(pattern);
  await phone.db.patterns.remove('mine');

  const { sessions, patterns } = await shared();
  expect(patterns).toEqual([]);
  expect(sessions.map(({ customPattern }) => customPattern?.name)).toEqual(['Manhã "calma" 🌙']);
});

test("the phone's health figures reach the watch, and go with Delete all", async () => {
  const { phone, watch, shared } = await pairWithSwift();
  const report = {
    hrvMs: 38.5,
    hrvMedianMs: 44,
    sleepHours: 7,
    activeKcal: 0,
    readAtMs: phone.nowMs(),
  };
  await phone.db.sync.sendFigures(report);
  await shared();
  expect(watch.call('look').figures).toEqual(report);
  await phone.db.deleteAll();
  await shared();
  expect(watch.call('look').figures).toBe(null);
});

for (const skewMs of [-DAY_MS, 0, DAY_MS]) {
  test(`Delete all takes only what came before it, with clocks ${skewMs / HOUR_MS} h apart`, async () => {
    const { phone, practise, wait, setConnected, shared } = await pairWithSwift(skewMs);
    await practise(BUILT_IN.box);
    await setConnected(false);
    await practise(BUILT_IN.sigh);
    await phone.db.deleteAll();
    await wait(MINUTE_MS);
    await practise(BUILT_IN.calm46);
    await setConnected(true);

    expect((await shared()).sessions.map(({ patternId }) => patternId)).toEqual(['calm46']);
  });
}

test('a restore outlasts a Delete all that the watch hears of later', async () => {
  const { phone, practise, setConnected, shared } = await pairWithSwift();
  await practise(BUILT_IN.box);
  const [before, backup] = [await shared(), await phone.backUp()];
  await setConnected(false);
  await phone.db.deleteAll();
  await phone.restore(backup);
  await setConnected(true);

  expect(await shared()).toEqual(before);
});

test('a year of history passes to a new watch and from it to a new phone, deletions too', async () => {
  const { phone, watch, shared } = await pairWithSwift();
  const deleted = sessionRecord('deleted');
  for (const record of [...history(1100), deleted]) await phone.db.sessions.save(record);
  const backup = await phone.backUp();
  await phone.db.sessions.remove(deleted.session);
  const before = await phone.contents();
  await watch.reinstall();
  await phone.reinstall();

  expect(await phone.contents()).toEqual(before);
  await phone.restore(backup);
  expect((await shared()).ids).not.toContain('deleted');
});

test('the phone sends again what a damaged file held', async () => {
  const { watch, wait, shared } = await pairWithSwift();
  await watch.db.sessions.save(sessionRecord('s'));
  const before = await shared();
  watch.call('damage', { file: 'records-2027-03.3' });
  await watch.launch();
  await wait(0);

  expect(await shared()).toEqual(before);
  expect(await watch.db.setAside.count()).toBe(1);
});

test(`${HISTORIES} random histories end alike, with nothing lost or back from the dead`, async () => {
  const watchOf = jest.fn(swiftWatch);
  for (let seed = 1; seed <= HISTORIES; seed += 1) await simulate(seed, watchOf);
  expect(watchOf).toHaveBeenCalledTimes(HISTORIES);
});

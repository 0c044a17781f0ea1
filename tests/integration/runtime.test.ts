import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import { planSession } from '@src/core/session/planSession';
import { DEFAULT_SETTINGS } from '@src/core/settings/settings';
import { openPhoneRuntime } from '@src/state/phoneRuntime';
import { openRuntime } from '@src/state/runtime';
import { readFigures } from '@src/state/suggestion';

import { createMemoryLink } from '../../dev/standIns/memoryLink';
import { createTestClock } from '../helpers/clock';
import { nothing, plainServices } from '../helpers/services';

const BOX = planSession(BUILT_IN.box, DEFAULT_SETTINGS, new Date(0));

const setUp = () => {
  const { clock, time } = createTestClock();
  const link = createMemoryLink();
  const phone = {
    ...plainServices('phone', clock, link.phone),
    tones: { play: jest.fn() },
    reminders: { cancel: jest.fn() },
    files: { clearLeftovers: jest.fn() },
  };
  return { time, link, phone, watch: plainServices('watch', clock, link.watch) };
};

const savedOn = ({ db }) => db.sessions.inMonth('2027-01');

test.each([
  [19_999, 0],
  [20_000, 1],
])('a session ended at %i ms leaves %i saved', async (ms, count) => {
  const { time, watch } = setUp();
  const runtime = await openRuntime(watch);
  await Promise.all([runtime.runner.start(BOX), runtime.runner.start(BOX)]);
  await time.tickAsync(ms);
  watch.player.end();
  await runtime.runner.settle();
  expect(await savedOn(runtime)).toHaveLength(count);
  expect(await runtime.db.journal.list()).toEqual([]);
});

test('a health store that never answers delays the save by 2 s, and no more', async () => {
  const { time, watch } = setUp();
  watch.health.heartRateSamples = () => new Promise(() => {});
  const runtime = await openRuntime(watch);
  await runtime.runner.start(BOX);
  await time.tickAsync(165_000);
  expect(await savedOn(runtime)).toMatchObject([{ status: 'completed', heart: 'noData' }]);
});

test('a session that completed but was killed before its save is recovered as completed', async () => {
  const { time, watch } = setUp();
  watch.health.heartRateSamples = () => new Promise(() => {});
  await (await openRuntime(watch)).runner.start(BOX);
  await time.tickAsync(163_500);
  const relaunched = await openRuntime({ ...setUp().watch, storage: watch.storage });
  await relaunched.runner.settle();
  expect(await savedOn(relaunched)).toMatchObject([{ status: 'completed', activeSeconds: 163 }]);
});

test('an app that restarts under a running player reattaches to it', async () => {
  const { time, watch } = setUp();
  await (await openRuntime(watch)).runner.start(BOX);
  await time.tickAsync(30_500);
  const { runner } = await openRuntime({ ...watch });
  expect(runner.store.getState().live.snapshot).toMatchObject({
    status: 'running',
    activeMs: 30_500,
  });
});

test('health access is asked for at the first Start, not at launch', async () => {
  const { watch } = setUp();
  watch.health.authorization = async () => 'notAsked';
  watch.health.requestAccess = jest.fn();
  const { runner } = await openRuntime(watch);
  expect(watch.health.requestAccess).not.toHaveBeenCalled();
  await runner.start(BOX);
  expect(watch.health.requestAccess).toHaveBeenCalledTimes(1);
});

test('a call pauses a phone that cannot tap through it', async () => {
  const { phone } = setUp();
  const { runner } = await openPhoneRuntime(phone);
  await runner.start(BOX);
  phone.lifecycle.emit('inactive');
  expect(runner.store.getState().live.snapshot).toMatchObject({
    status: 'paused',
    pauseReason: 'interrupted',
  });
});

test('tones are off until asked for, and then sound for each phase', async () => {
  const { time, phone } = setUp();
  const { runner, db } = await openPhoneRuntime(phone);
  await runner.start(BOX);
  await time.tickAsync(8000);
  await db.settings.update({ tonesOn: true });
  await time.tickAsync(8000);
  expect(phone.tones.play.mock.calls).toEqual([['exhale'], ['holdEmpty']]);
});

test('a watch that lacks figures gets the phone’s when the link returns', async () => {
  const { time, link, phone, watch } = setUp();
  link.setConnected(false);
  phone.health.sleepHours = async () => 5;
  await openPhoneRuntime(phone);
  const runtime = await openRuntime(watch);
  await time.tickAsync(1000);
  link.setConnected(true);
  await time.tickAsync(1000);
  expect((await readFigures(runtime)).sleepHours).toBe(5);
  watch.health.authorization = async () => 'denied';
  expect((await readFigures(runtime)).sleepHours).toBeNull();
});

test('a phone whose health store is locked leaves the watch the figures that it has', async () => {
  const { time, phone, watch } = setUp();
  phone.health.sleepHours = async () => 5;
  const { shareFigures } = await openPhoneRuntime(phone);
  const runtime = await openRuntime(watch);
  const sleepOnWatch = async () => {
    await shareFigures();
    await time.tickAsync(1000);
    return (await readFigures(runtime)).sleepHours;
  };
  expect(await sleepOnWatch()).toBe(5);
  phone.health.sleepHours = nothing;
  expect(await sleepOnWatch()).toBe(5);
  phone.health.authorization = async () => 'denied';
  expect(await sleepOnWatch()).toBeNull();
});

test('Delete all data also cancels the reminder and removes leftover files', async () => {
  const { phone } = setUp();
  await (await openPhoneRuntime(phone)).deleteAllData();
  expect(phone.reminders.cancel).toHaveBeenCalled();
  expect(phone.files.clearLeftovers).toHaveBeenCalled();
});

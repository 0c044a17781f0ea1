import { randomUUID } from 'node:crypto';

import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import type { Clock } from '@src/core/ports/clock';
import type { SessionPlan } from '@src/core/session/closeSession';
import { compileTimeline } from '@src/core/timeline/compileTimeline';
import { openDatabase } from '@src/db/openDatabase';
import { createAndroidAdapters } from '@src/platform/android/androidAdapters';
import {
  ACKNOWLEDGEMENT_WAIT_MS,
  registerBackgroundTask,
  type WAKE_REASONS,
} from '@src/platform/android/backgroundTask';
import { waveformOf } from '@src/platform/android/waveforms';
import { createWearHealth } from '@src/platform/android/wearHealth';
import { systemClock } from '@src/platform/systemClock';
import { oncePerServices, startRuntime } from '@src/state/runtime';
import type { WatchServices } from '@src/state/services';

import { createMemoryStore } from '../../dev/standIns/memoryStore';
import { createAndroidEvents } from '../helpers/androidEvents';
import {
  createLinkModule,
  createPermissionsModule,
  createPlayerModule,
} from '../helpers/androidModules';

const START_MS = new Date(2027, 0, 7, 12).getTime();
const GREETING_MS = 1000;
const PLAN: SessionPlan = {
  pattern: BUILT_IN.sleep478,
  cycles: 4,
  guidance: 'always',
  tapStrength: 'medium',
  hapticOnly: true,
  bedtimeMode: false,
};
const { cues, totalMs } = compileTimeline(PLAN);
const silent = { subscribe: () => () => undefined };
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** An app whose JavaScript gets no event and no timer, but while a background task runs. */
const createApp = (device: 'watch' | 'phone', answer: 'granted' | 'denied' = 'granted') => {
  const events = createAndroidEvents();
  const native = createPlayerModule(events);
  const link = createLinkModule(events, [{ id: 'peer', isNearby: true }]);
  const permissions = createPermissionsModule(answer).module;
  const storage = createMemoryStore();
  const tasks = { begun: 0, running: 0 };
  const open = oncePerServices(async (services: WatchServices) =>
    startRuntime(services, await openDatabase({ ...services, device })),
  );
  const clock: Clock = {
    ...systemClock,
    setTimer: (callback, ms) => systemClock.setTimer(() => events.whenAwake(callback), ms),
  };
  const locale = () => ({ languageTags: ['en'], uses24HourClock: null });

  const launch = () => {
    const modules = { player: native.module, link: link.module, permissions };
    const watch = { hasHeartSensor: () => true };
    const services = {
      ...createAndroidAdapters(modules, { clock, locale }),
      health: createWearHealth({
        ...modules,
        watch,
        linking: { openSettings: jest.fn() },
        apiLevel: 36,
      }),
      device: 'watch',
      storage,
      clock,
      locale,
      newId: randomUUID,
      lifecycle: { ...silent, presence: () => 'background' },
      screenLock: { hold: silent.subscribe },
      rotary: silent,
      quickStart: silent,
    } satisfies WatchServices;
    const registerHeadlessTask = jest.fn();
    const runtime = () => open(services);
    registerBackgroundTask({ registerHeadlessTask }, { ...services, openRuntime: runtime });
    return { runtime, task: registerHeadlessTask.mock.calls[0][1]() };
  };
  let process = launch();
  events.setAsleep(true);

  return {
    native,
    link,
    storage,
    tasks,
    runtime: () => process.runtime(),
    sessions: async () => (await process.runtime()).db.sessions.inMonth('2027-01'),
    kill: () => {
      native.module.end();
      events.forget();
      process = launch();
    },
    wake: (reason: (typeof WAKE_REASONS)[number]) => {
      tasks.begun += 1;
      tasks.running += 1;
      events.setAsleep(false);
      process.task({ reason }).then(() => events.setAsleep((tasks.running -= 1) === 0));
    },
  };
};

const startSession = async (answer?: 'denied') => {
  const watch = createApp('watch', answer);
  const phone = createApp('phone');
  for (const [from, to] of [
    [watch, phone],
    [phone, watch],
  ] as const) {
    from.link.send.mockImplementation(async (_, message) => {
      setTimeout(() => {
        to.link.arrive('peer', message);
        to.wake('arrival');
      }, 50);
    });
  }
  const { runner } = await watch.runtime();
  await pass(GREETING_MS);
  await runner.start(PLAN);
  const breathe = async (untilMs: number) => {
    await pass(untilMs);
    for (let ms = 0; ms <= untilMs && !answer; ms += 5000) {
      watch.native.readings.push({ atMs: START_MS + ms, bpm: ms < 40_000 ? 72 : 64 });
    }
  };
  const finish = async () => {
    await breathe(totalMs);
    watch.wake('sessionEnded');
    await pass(1000);
  };
  return { watch, phone, breathe, finish };
};

beforeEach(() => jest.useFakeTimers({ now: START_MS - GREETING_MS }));
afterEach(() => jest.useRealTimers());

describe('with JavaScript asleep for a whole session', () => {
  it('every tap is played on time', async () => {
    const { watch, breathe } = await startSession();
    await breathe(totalMs);

    expect(watch.native.taps).toEqual(
      cues.map((cue) => ({ atMs: START_MS + cue.atMs, waveform: waveformOf(cue, true) })),
    );
    expect((await watch.runtime()).runner.store.getState().live?.snapshot.activeMs).toBe(0);
  });

  it('the task saves it with its heart rate, and hands it to a closed phone app', async () => {
    const { watch, phone, finish } = await startSession();
    await finish();

    expect(await phone.sessions()).toMatchObject([
      { status: 'completed', activeSeconds: 79, hrDelta: -8 },
    ]);
    expect(await watch.sessions()).toEqual(await phone.sessions());
    expect([watch.native.module.snapshot(), watch.native.readings]).toEqual([null, []]);
  });

  it('it is saved when heart rate and notifications are refused', async () => {
    const { phone, finish } = await startSession('denied');
    await finish();

    expect(await phone.sessions()).toMatchObject([{ status: 'completed', heart: 'unavailable' }]);
  });

  it('a pause from the notification is not practice time', async () => {
    const { watch, finish } = await startSession();
    await pass(10_000);
    watch.native.module.pause('user');
    await pass(30_000);
    watch.native.module.resume();
    await finish();

    const endedAt = new Date(START_MS + totalMs + 30_000).toISOString();
    expect(await watch.sessions()).toMatchObject([{ activeSeconds: 79, endedAt }]);
  });

  it('a killed app recovers what the service journalled', async () => {
    const { watch, breathe } = await startSession();
    await breathe(45_000);
    watch.kill();
    await (await watch.runtime()).runner.settle();

    expect(await watch.sessions()).toMatchObject([
      { status: 'ended_early', activeSeconds: 45, completedCycles: 2, hrStart: 72 },
    ]);
  });
});

describe('the background task', () => {
  it('sends a session from a closed watch app when the phone asks', async () => {
    const { watch, phone, finish } = await startSession();
    watch.link.world.reachable = [];
    await finish();
    expect([watch.tasks.running, await phone.sessions()]).toEqual([0, []]);

    watch.kill();
    watch.link.world.reachable = watch.link.world.known;
    phone.wake('peerNearby');
    await pass(1000);
    expect(await phone.sessions()).toHaveLength(1);
  });

  it('lets both apps go back to sleep once all is acknowledged', async () => {
    const { watch, phone, finish } = await startSession();
    await finish();
    const afterSync = [watch, phone].map(({ tasks }) => ({ ...tasks, running: 0 }));
    expect([watch.tasks, phone.tasks]).toEqual(afterSync);

    await pass(60_000);
    expect([watch.tasks, phone.tasks]).toEqual(afterSync);
    expect([watch.link.inbox.size, phone.link.inbox.size]).toEqual([0, 0]);
  });

  it('gives up on a phone that does not answer, and keeps the session waiting', async () => {
    const { watch, finish } = await startSession();
    watch.link.send.mockResolvedValue();
    await finish();
    expect(watch.tasks.running).toBe(1);

    await pass(ACKNOWLEDGEMENT_WAIT_MS);
    expect(watch.tasks.running).toBe(0);
    expect(await (await watch.runtime()).db.sync.status()).toMatchObject({ waitingCount: 1 });
  });

  it('ends at once when storage cannot be opened, and leaves the inbox alone', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation();
    const app = createApp('watch');
    jest.spyOn(app.storage, 'getItem').mockRejectedValue(new Error('Disk error'));
    app.link.arrive('peer', '{}');
    app.wake('arrival');
    await pass(1000);

    expect([app.tasks.running, app.link.inbox.size]).toEqual([0, 1]);
    expect(logged).toHaveBeenCalledTimes(1);
  });
});

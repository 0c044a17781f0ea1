import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import type { PlayerReport } from '@src/core/ports/cuePlayer';
import { compileTimeline } from '@src/core/timeline/compileTimeline';
import { notificationTextsFor } from '@src/platform/android/notificationTexts';
import { createServicePlayer } from '@src/platform/android/servicePlayer';

import { createAndroidEvents } from '../../../helpers/androidEvents';
import { createPermissionsModule, createPlayerModule } from '../../../helpers/androidModules';

const plan = { pattern: BUILT_IN.box, cycles: 2, guidance: 'always', tapStrength: 'soft' } as const;
const run = { id: 'a', capMs: 3_600_000, ...compileTimeline(plan) };

const setUp = () => {
  const events = createAndroidEvents();
  const native = createPlayerModule(events);
  const permissions = createPermissionsModule('denied');
  const player = createServicePlayer(
    { player: native.module, permissions: permissions.module },
    () => notificationTextsFor({ languageTags: ['pt-BR'], uses24HourClock: null }),
  );
  const reports: PlayerReport[] = [];
  const unsubscribe = player.subscribe((report) => reports.push(report));
  const cues = () => reports.flatMap(({ cue }) => cue ?? []);
  return { events, native, permissions, player, reports, cues, unsubscribe };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('plays every cue, and reports all but the ticks', async () => {
  const { player, native, cues } = setUp();
  await player.start(run);
  await jest.advanceTimersByTimeAsync(run.totalMs);

  expect(native.taps).toHaveLength(run.cues.length);
  expect(cues()).toEqual([...run.steps.map(({ kind }) => kind), 'finish']);
});

it('asks once to show its notification, and plays when that is refused', async () => {
  const { player, permissions } = setUp();
  await player.start(run);
  await player.start({ ...run, id: 'b' });

  expect(permissions.asked).toEqual(['android.permission.POST_NOTIFICATIONS']);
  expect(player.snapshot()).toMatchObject({ runId: 'b', status: 'running' });
});

it('words the notification in the language of the device', async () => {
  const { player, native } = setUp();
  const start = jest.spyOn(native.module, 'start');
  await player.start(run);

  expect(start.mock.calls[0]?.[1]).toMatchObject({ pause: 'Pausar', end: 'Terminar' });
});

it('rejects when Android refuses the service', async () => {
  const { player, native } = setUp();
  jest.spyOn(native.module, 'start').mockRejectedValue(new Error('Not allowed'));

  await expect(player.start(run)).rejects.toThrow('Not allowed');
});

it('shows a pause, a resume and an end in the very next snapshot', async () => {
  const { player } = setUp();
  await player.start(run);

  player.pause('interrupted');
  expect(player.snapshot()).toMatchObject({ status: 'paused', pauseReason: 'interrupted' });
  player.resume();
  expect(player.snapshot()?.status).toBe('running');
  player.end();
  expect(player.snapshot()?.status).toBe('ended_early');
});

it('announces no burst of cues when JavaScript wakes', async () => {
  const { player, events, cues } = setUp();
  await player.start(run);
  events.setAsleep(true);
  await jest.advanceTimersByTimeAsync(11_100);
  events.setAsleep(false);

  expect(cues()).toEqual(['exhale']);
});

it('reports nothing of a released run, or to a listener that has left', async () => {
  const { player, events, reports, unsubscribe } = setUp();
  events.setAsleep(true);
  await player.start(run);
  player.end();
  player.release(run.id);
  events.setAsleep(false);
  unsubscribe();
  await player.start(run);
  await jest.advanceTimersByTimeAsync(5000);

  expect(reports).toEqual([]);
});

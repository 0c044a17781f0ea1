import { createTimerPlayer } from '@src/core/player/timerPlayer';
import { serviceRunOf } from '@src/platform/android/servicePlayer';
import { waveformOf } from '@src/platform/android/waveforms';

import type { Step } from './scenarios';

/** The same moment as in kotlin/Rig.kt. */
const WALL_START_MS = 1_800_000_000_000;

/** A scenario as kotlin/Replay.kt reads it: commands split by ";", and their words by spaces. */
export const scriptOf = (steps: Step[]) =>
  steps
    .flatMap((step): unknown[][] => {
      if (step[0] !== 'start') return [step];
      const { id, cues, totalMs, capMs, readingEveryMs } = serviceRunOf(step[1], true);
      return [
        ...cues.map(({ atMs, staleAtMs, waveform: { timingsMs, amplitudes }, reportAs }) => [
          'cue',
          ...[atMs, staleAtMs, timingsMs, amplitudes, reportAs],
        ]),
        ['start', id, totalMs, capMs, readingEveryMs],
      ];
    })
    .map((words) => words.join(' '))
    .join(';');

/** Every tap and report of the TypeScript player, and its snapshot after each step. */
export const traceOf = async (steps: Step[]) => {
  const trace: object[] = [];
  const world = {
    nowMs: 0,
    wallOffsetMs: WALL_START_MS,
    hasMotor: true,
    timer: null as { dueMs: number; callback: () => void } | null,
  };
  const player = createTimerPlayer({
    playsInBackground: true,
    clock: {
      now: () => new Date(world.nowMs + world.wallOffsetMs),
      monotonicMs: () => world.nowMs,
      setTimer: (callback, delayMs) => {
        world.timer = { dueMs: world.nowMs + delayMs, callback };
        return () => (world.timer = null);
      },
    },
    haptics: {
      play: async (cue) => {
        if (!world.hasMotor) throw new Error('No motor');
        trace.push({ atMs: world.nowMs, tap: waveformOf(cue, true) });
      },
    },
  });
  player.subscribe((report) => trace.push({ atMs: world.nowMs, report }));

  const pass = async (ms: number) => {
    const untilMs = world.nowMs + ms;
    while (world.timer && world.timer.dueMs <= untilMs) {
      const { dueMs, callback } = world.timer;
      world.nowMs = Math.max(world.nowMs, dueMs);
      world.timer = null;
      await Promise.resolve(callback());
    }
    world.nowMs = untilMs;
  };

  const take = (step: Step) => {
    switch (step[0]) {
      case 'start':
        return player.start(step[1]);
      case 'pass':
        return pass(step[1]);
      case 'stall':
        return (world.nowMs += step[1]);
      case 'setClock':
        return (world.wallOffsetMs += step[1]);
      case 'motor':
        return (world.hasMotor = step[1]);
      case 'pause':
        return player.pause(step[1]);
      case 'release':
        return player.release(step[1]);
      default:
        return player[step[0]]();
    }
  };

  for (const step of steps) {
    await take(step);
    trace.push({ after: step[0], snapshot: player.snapshot() });
  }
  return trace;
};

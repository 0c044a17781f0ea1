import fc from 'fast-check';

import { BUILT_IN } from '@src/core/patterns/builtInPatterns';
import { createTimerPlayer } from '@src/core/player/timerPlayer';
import { planSession } from '@src/core/session/planSession';
import { advance, AT_START } from '@src/core/session/progress';
import { hasEnded, SESSION_RULES } from '@src/core/session/session';
import { DEFAULT_SETTINGS } from '@src/core/settings/settings';
import { compileTimeline } from '@src/core/timeline/compileTimeline';
import { stepAt } from '@src/core/timeline/timeline';

import { anyPlan, holds } from '../../helpers/arbitraries';
import { createTestClock } from '../../helpers/clock';

const defaultPlan = (pattern) => planSession(pattern, DEFAULT_SETTINGS, new Date(0));

const play = (plan, timerLagMs = 0) => {
  const { clock, time } = createTestClock();
  const timeline = compileTimeline(plan);
  const [played, reports] = [[], []];
  const player = createTimerPlayer({
    clock: {
      ...clock,
      setTimer: (callback, delayMs) => clock.setTimer(callback, delayMs + timerLagMs),
    },
    haptics: { play: async (cue) => void played.push({ ...cue, playedMs: clock.monotonicMs() }) },
    playsInBackground: true,
  });
  player.subscribe((report) => reports.push(report));
  player.start({ id: 'run', ...timeline, capMs: SESSION_RULES.capMs });
  const log = () => played.map(({ kind, playedMs }) => `${playedMs / 1000} ${kind}`);
  return { player, time, timeline, played, reports, log };
};

test('default Coherent ends at exactly 300 s with the finish cue, and leaves no timer', () => {
  const { player, time, log } = play(defaultPlan(BUILT_IN.coherent));
  time.tick(299_999);
  expect(player.snapshot().status).toBe('running');
  time.tick(1);
  expect(log().at(-1)).toBe('300 finish');
  expect(player.snapshot()).toMatchObject({ status: 'completed', activeMs: 300_000 });
  expect(time.countTimers()).toBe(0);
});

test('late timers never add up: each cue is late by its own timer alone', () => {
  holds(
    fc.property(anyPlan, fc.nat(9), (plan, lagMs) => {
      const { time, timeline, played } = play({ ...plan, cycles: Math.min(plan.cycles, 8) }, lagMs);
      time.runAll();
      expect(played.map((cue) => cue.playedMs - lagMs)).toEqual(
        timeline.cues.map((cue) => cue.atMs),
      );
    }),
  );
});

test('after any stall there is no burst, no old tick, and no tap for a phase that is over', () => {
  holds(
    fc.property(
      anyPlan,
      fc.array(fc.integer({ min: 1, max: 15_000 }), { minLength: 5 }),
      (plan, stallsMs) => {
        const { time, timeline, played } = play(plan);
        for (const ms of stallsMs) time.jump(ms);
        expect(new Set(played.map((cue) => cue.playedMs)).size).toBe(played.length);
        for (const { kind, atMs, playedMs } of played) {
          expect(stepAt(timeline, playedMs)).toBe(stepAt(timeline, atMs));
          expect(kind === 'tick' && playedMs - atMs > 250).toBe(false);
        }
      },
    ),
  );
});

test.each([
  [250, ['3 inhale', '4.25 tick']],
  [251, ['3 inhale']],
])('a tick %i ms late leaves %j', (lateMs, expected) => {
  const { time, log } = play(defaultPlan(BUILT_IN.box));
  time.tick(3000);
  time.jump(1000 + lateMs);
  expect(log()).toEqual(expected);
});

test('an end that is noticed late adds no practice time', () => {
  const { player, time } = play(defaultPlan(BUILT_IN.sigh));
  time.jump(7_200_000);
  expect(player.snapshot()).toMatchObject({
    status: 'completed',
    activeMs: 21_000,
    elapsedMs: 21_000,
  });
});

test('ticks are played but not reported', () => {
  const { time, reports } = play({ ...defaultPlan(BUILT_IN.sigh), cycles: 1 });
  time.runAll();
  expect(reports.map(({ cue }) => cue)).toEqual([null, 'inhale', 'inhale2', 'exhale', 'finish']);
});

test('active time is the time spent running, and an ended session stays as it ended', () => {
  const event = fc.constantFrom(
    ...['wait', 'pause', 'pause', 'resume', 'resume', 'end'].map((type) => ({
      type,
      reason: 'user',
    })),
  );
  const limits = { totalMs: 60, capMs: 100 };
  holds(
    fc.property(fc.array(fc.tuple(fc.nat(40), event), { minLength: 6 }), (moves) => {
      let [progress, nowMs] = [AT_START, 0];
      // The same rules, a millisecond at a time.
      const model = { status: 'running', activeMs: 0 };
      for (const [waitMs, move] of moves) {
        for (let ms = 1; ms <= waitMs && !hasEnded(model.status); ms += 1) {
          if (model.status === 'running') model.activeMs += 1;
          if (model.activeMs === limits.totalMs) model.status = 'completed';
          else if (nowMs + ms === limits.capMs) model.status = 'ended_early';
        }
        const next = { pause: 'paused', resume: 'running', end: 'ended_early' }[move.type];
        if (next && !hasEnded(model.status)) model.status = next;
        progress = advance(progress, move, (nowMs += waitMs), limits);
        expect(progress).toMatchObject(model);
      }
    }),
  );
});

import fc from 'fast-check';

import { signedBpm, wholeBpm } from '@src/core/heart/bpm';
import { measuredChange } from '@src/core/heart/heartSummary';
import { samplesFrom } from '@src/core/heart/samples';
import { breathLevels } from '@src/core/patterns/breathLevels';
import { createTimerPlayer } from '@src/core/player/timerPlayer';
import type { PlayerSnapshot } from '@src/core/ports/cuePlayer';
import { closeSession, openSession } from '@src/core/session/closeSession';
import { PAUSE_REASONS } from '@src/core/session/progress';
import { HEART_STATES, isLongEnoughToSave, SESSION_RULES } from '@src/core/session/session';
import { packSession } from '@src/core/sync/change';
import { compileTimeline } from '@src/core/timeline/compileTimeline';
import { CUE_KINDS, cyclesCompletedAt, stepAt } from '@src/core/timeline/timeline';

import { START_MS } from '../../helpers/db/records';
import * as any from './inputs';
import { agree } from './vectors';

agree('the timeline', {
  call: 'timeline',
  count: 250,
  input: fc.record({ plan: any.plan(56), probesMs: any.listOf(any.nearStep(500, 0, 80), 12) }),
  answer: ({ plan, probesMs }) => {
    const timeline = compileTimeline(plan);
    return {
      timeline,
      steps: probesMs.map((ms) => stepAt(timeline, ms)),
      cycles: probesMs.map((ms) => cyclesCompletedAt(timeline, ms)),
      isSaved: probesMs.map(isLongEnoughToSave),
    };
  },
  reaches: [...CUE_KINDS],
});

agree('how full the ring is, in millionths', {
  call: 'breath',
  count: 100,
  input: any.pattern.filter(({ phases }) => phases.some(({ kind }) => kind === 'inhale')),
  answer: ({ phases }) => breathLevels(phases).map((level) => Math.round(level * 1e6)),
  reaches: ['[0,666667,1000000,0]'],
});

const progressOf = ({ status, activeMs, elapsedMs, pauseReason }: PlayerSnapshot) => ({
  status,
  activeMs,
  elapsedMs,
  pauseReason,
});

agree('what is played through stalls, pauses and clock changes', {
  call: 'player',
  count: 400,
  input: fc.record({
    plan: any.plan(8),
    startMs: fc.constant(START_MS),
    steps: any.listOf(any.playerStep, 30),
  }),
  answer: ({ plan, startMs, steps }) => {
    const trace = { taps: [] as object[], reports: [] as object[], snapshots: [] as object[] };
    let [nowMs, wallStartMs] = [0, startMs];
    let timer = undefined as { dueMs: number; callback: () => void } | undefined;
    const player = createTimerPlayer({
      playsInBackground: true,
      haptics: { play: async ({ kind }) => void trace.taps.push({ kind, atMs: nowMs }) },
      clock: {
        now: () => new Date(wallStartMs + nowMs),
        monotonicMs: () => nowMs,
        setTimer: (callback, delayMs) => {
          timer = { dueMs: nowMs + delayMs, callback };
          return () => (timer = undefined);
        },
      },
    });
    void player.start({ ...compileTimeline(plan), id: 'run', capMs: SESSION_RULES.capMs });
    player.subscribe(({ snapshot, cue }) =>
      trace.reports.push({ progress: progressOf(snapshot), cue }),
    );

    const waitUntil = (endMs: number) => {
      while (timer && timer.dueMs <= endMs) {
        nowMs = Math.max(nowMs, timer.dueMs);
        timer.callback();
      }
      nowMs = endMs;
    };
    for (const step of steps) {
      if ('wait' in step) waitUntil(nowMs + step.wait.ms);
      else if ('stall' in step) nowMs += step.stall.ms;
      else if ('setClock' in step) wallStartMs += step.setClock.ms;
      else if ('pause' in step) player.pause(step.pause.reason);
      else if ('resume' in step) player.resume();
      else player.end();
      const snapshot = player.snapshot()!;
      trace.snapshots.push({ progress: progressOf(snapshot), stretches: snapshot.stretches });
    }
    return trace;
  },
  reaches: [...PAUSE_REASONS, 'completed', 'ended_early', `"elapsedMs":${SESSION_RULES.capMs}`],
});

agree('the samples that readings give', {
  call: 'samples',
  count: 300,
  input: fc.record({
    stretches: any.stretches(START_MS),
    readings: any.listOf(
      fc.record({
        atMs: any.nearStep(1250, -4, 100).map((ms) => START_MS + ms),
        bpm: fc.oneof(any.bpm, any.oneOf([0, 29.9, 30, 220, 220.1])),
      }),
      60,
    ),
  }),
  answer: ({ readings, stretches }) =>
    samplesFrom(readings, stretches).map(({ t, bpm }) => [t, bpm]),
  reaches: [',30]', ',220]', '[2.5,'],
});

agree('the saved session and its heart-rate summary', {
  call: 'session',
  count: 500,
  input: any.nearStep(2500, 1, 40).chain((activeMs) =>
    fc.record({
      plan: any.plan(12),
      now: any.moment,
      progress: fc.record({
        status: any.oneOf(['running', 'paused', 'completed', 'ended_early']),
        activeMs: fc.constant(activeMs),
        elapsedMs: any.between(activeMs, SESSION_RULES.capMs),
        pauseReason: fc.constant(null),
      }),
      samples: fc.option(
        any.listOf(
          fc.tuple(
            any.between(0, Math.floor(activeMs / 2500)).map((n) => n * 2.5),
            any.bpm,
          ),
          14,
        ),
      ),
    }),
  ),
  answer: ({ plan, now, progress, samples }) => {
    const open = openSession(plan, 's', 'watch', any.localDate(now));
    const record = closeSession(open, progress, samples?.map(([t, bpm]) => ({ t, bpm })) ?? null);
    return { record: packSession(record), change: measuredChange(record.session) };
  },
  reaches: [...HEART_STATES, '"utcOffsetMinutes":-150', '"utcOffsetMinutes":345'],
});

agree('how a heart rate is shown', {
  call: 'bpm',
  count: 150,
  input: fc.record({ value: any.nearStep(50, -18, 18).map((hundredths) => hundredths / 100) }),
  answer: ({ value }) => ({ whole: wholeBpm(value), signed: signedBpm(value) }),
  reaches: ['"−8"', '"0"', '"+3"'],
});

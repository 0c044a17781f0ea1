import fc from 'fast-check';

import { LESSON_MS, LESSON_TOPICS, lessonCues, lessonTopicAt } from '@src/core/lesson/lesson';
import { BUILT_IN, BUILT_IN_PATTERNS } from '@src/core/patterns/builtInPatterns';
import { DRIFT_OFF } from '@src/core/patterns/driftOff';
import { planSession } from '@src/core/session/planSession';
import { DEFAULT_SETTINGS } from '@src/core/settings/settings';
import { compileTimeline } from '@src/core/timeline/compileTimeline';
import { stepAt } from '@src/core/timeline/timeline';

import { anyPlan, holds } from '../../helpers/arbitraries';

const compile = (pattern, settings = {}) =>
  compileTimeline(planSession(pattern, { ...DEFAULT_SETTINGS, ...settings }, new Date(0)));

test('the seven patterns have their timings, cycles and lengths', () => {
  const facts = (p) => [
    p.name,
    p.phases.map((x) => x.seconds).join('/'),
    p.defaultCycles,
    compile(p).totalMs / 1000,
  ];
  expect(BUILT_IN_PATTERNS.map(facts)).toEqual([
    ['4-7-8', '4/7/8', 4, 79],
    ['Box', '4/4/4/4', 10, 163],
    ['Coherent', '5.5/5.5', 27, 300],
    ['Sigh', '2/1/6', 2, 21],
    ['Calm 4-6', '4/6', 10, 103],
    ['Calm 4-7', '4/7', 10, 113],
    ['Calm 4-8', '4/8', 10, 123],
  ]);
});

test('steps follow one another from 3 s to the end, and no two cues share a moment', () => {
  holds(
    fc.property(anyPlan, (plan) => {
      const { steps, cues, cycleEndsMs, totalMs } = compileTimeline(plan);
      expect([...steps.map((s) => s.startMs), totalMs]).toEqual([
        3000,
        ...steps.map((s) => s.endMs),
      ]);
      expect([cycleEndsMs.length, cycleEndsMs.at(-1)]).toEqual([plan.cycles, totalMs]);
      expect(cues.filter((cue, index) => cue.atMs <= cues[index - 1]?.atMs)).toEqual([]);
      expect(cues.filter(({ strengthPercent: p }) => !(p >= 1 && p <= 100))).toEqual([]);
    }),
  );
});

test('a tick falls on a whole second inside an inhale or exhale, never on a boundary', () => {
  holds(
    fc.property(anyPlan, (plan) => {
      const timeline = compileTimeline(plan);
      const stray = timeline.cues.filter(({ kind, atMs }) => {
        if (kind !== 'tick') return false;
        const step = stepAt(timeline, atMs);
        const offsetMs = atMs - step.startMs;
        return !['inhale', 'exhale'].includes(step.kind) || offsetMs === 0 || offsetMs % 1000 !== 0;
      });
      expect(stray).toEqual([]);
    }),
  );
});

test('fading ticks weaken and then stop, while phase taps keep their strength', () => {
  const { cues, totalMs } = compile(BUILT_IN.coherent, {
    guidance: 'fading',
    tapStrength: 'strong',
  });
  const ticks = cues.filter(({ kind }) => kind === 'tick');
  expect([ticks[0].strengthPercent, ticks.at(-1).strengthPercent]).toEqual([99, 35]);
  expect(ticks.at(-1).atMs / totalMs).toBeCloseTo(0.65, 1);
  expect(cues.filter((cue) => cue.strengthPercent === 100)).toHaveLength(27 * 2 + 1);
});

test('Drift off slows with every breath from 5 s to 12 s, fades, and has no hold or finish', () => {
  const { cues, cycleEndsMs, totalMs } = compile(DRIFT_OFF, { tapStrength: 'strong' });
  const breathsMs = cycleEndsMs.map((endMs, index) => endMs - (cycleEndsMs[index - 1] ?? 3000));
  expect([breathsMs[0], breathsMs.at(-1), totalMs]).toEqual([5000, 12_000, 479_000]);
  expect(breathsMs.filter((ms, index) => ms <= breathsMs[index - 1])).toEqual([]);
  expect([cues[0].strengthPercent, cues.at(-1).strengthPercent]).toEqual([100, 30]);
  expect(new Set(cues.map(({ kind }) => kind))).toEqual(new Set(['inhale', 'tick', 'exhale']));
});

test('the lesson lasts half a minute, and plays each cue while it is named', () => {
  const taught = lessonCues('medium').filter(({ kind, atMs }) => kind === lessonTopicAt(atMs));
  expect([...new Set(taught.map(({ kind }) => kind))]).toEqual(LESSON_TOPICS);
  expect(LESSON_MS).toBe(30_000);
});

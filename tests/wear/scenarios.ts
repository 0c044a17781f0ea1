import fc from 'fast-check';

import { BUILT_IN, BUILT_IN_PATTERNS } from '@src/core/patterns/builtInPatterns';
import { DRIFT_OFF } from '@src/core/patterns/driftOff';
import type { Pattern } from '@src/core/patterns/pattern';
import type { PlayerRun } from '@src/core/ports/cuePlayer';
import { PAUSE_REASONS, type PauseReason } from '@src/core/session/progress';
import { SESSION_RULES } from '@src/core/session/session';
import { CLOCK_JUMP_MS } from '@src/core/session/stretches';
import { type Guidance, GUIDANCE_LEVELS } from '@src/core/settings/settings';
import { compileTimeline, TICK_RULES } from '@src/core/timeline/compileTimeline';

/** `pass` lets timers fire, `stall` holds them back, and `setClock` moves only the wall clock. */
export type Step =
  | ['start', PlayerRun]
  | ['pass' | 'stall' | 'setClock', number]
  | ['pause', PauseReason]
  | ['release', string]
  | ['motor', boolean]
  | ['resume' | 'end'];

export interface Scenario {
  name: string;
  steps: Step[];
}

const HOUR_MS = SESSION_RULES.capMs;

const start = (
  pattern: Pattern,
  cycles = pattern.defaultCycles,
  guidance: Guidance = 'always',
  capMs: number = HOUR_MS,
  id = 'a',
): Step => {
  const { cues, totalMs } = compileTimeline({ pattern, cycles, guidance, tapStrength: 'medium' });
  return ['start', { id, cues, totalMs, capMs }];
};

const toTheEnd = (name: string, ...steps: Step[]): Scenario => ({
  name,
  steps: [...steps, ['pass', HOUR_MS]],
});

const box = start(BUILT_IN.box, 2);
const around = (ms: number) => [ms - 1, ms, ms + 1];

const named = [
  ...[...BUILT_IN_PATTERNS, DRIFT_OFF].map((pattern) => toTheEnd(pattern.name, start(pattern))),
  toTheEnd('a stall of 8 s', box, ['pass', 3500], ['stall', 8000]),
  toTheEnd('a stall past the end', box, ['stall', 90_000]),
  toTheEnd('a pause of 30 s', box, ['pass', 4500], ['pause', 'user'], ['pass', 30_000], ['resume']),
  toTheEnd('a pause up to the cap', box, ['pass', 4500], ['pause', 'user']),
  toTheEnd('a resume after the cap', box, ['pause', 'user'], ['stall', HOUR_MS + 1], ['resume']),
  ...around(35_000).map((ms) =>
    toTheEnd(`a cap at ${ms} ms`, start(BUILT_IN.box, 2, 'always', ms)),
  ),
  ...around(TICK_RULES.maxLateMs).map((ms) =>
    toTheEnd(`a tick ${ms} ms late`, box, ['pass', 3000], ['stall', TICK_RULES.everyMs + ms]),
  ),
  ...[...around(CLOCK_JUMP_MS), ...around(-CLOCK_JUMP_MS), HOUR_MS].map((ms) =>
    toTheEnd(`the clock set by ${ms} ms`, box, ['pass', 5000], ['setClock', ms]),
  ),
];

// Multiples of 250 ms land on deadlines, where the two players could most easily differ.
const spanMs = fc.oneof(
  fc.nat(12_000),
  fc.nat(48).map((quarters) => quarters * 250),
);
const anyId = fc.constantFrom('a', 'b');
const anyStart = fc
  .tuple(
    fc.constantFrom(...BUILT_IN_PATTERNS, DRIFT_OFF),
    fc.integer({ min: 2, max: 4 }),
    fc.constantFrom(...GUIDANCE_LEVELS),
    fc.constantFrom(21_000, 40_000, HOUR_MS),
    anyId,
  )
  .map((choices) => start(...choices));

const anyStep: fc.Arbitrary<Step> = fc.oneof(
  { weight: 8, arbitrary: fc.tuple(fc.constantFrom('pass', 'pass', 'stall'), spanMs) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('pause'), fc.constantFrom(...PAUSE_REASONS)) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('resume')) },
  fc.tuple(fc.constant('setClock'), fc.integer({ min: -5000, max: 5000 })),
  fc.tuple(fc.constant('motor'), fc.boolean()),
  fc.oneof(fc.tuple(fc.constant('end')), fc.tuple(fc.constant('release'), anyId), anyStart),
);

// Only Kotlin releases a run whose end is overdue, so timers catch up before a release.
const caughtUp = (step: Step): Step[] => (step[0] === 'release' ? [['pass', 0], step] : [step]);

const random = fc
  .sample(fc.tuple(anyStart, fc.array(anyStep, { minLength: 10, maxLength: 30 })), {
    seed: 4,
    numRuns: 1000,
  })
  .map(([first, rest], index) => toTheEnd(`random ${index}`, first, ...rest.flatMap(caughtUp)));

export const SCENARIOS = [...named, ...random];

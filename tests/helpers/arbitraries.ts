import fc from 'fast-check';

import { BUILT_IN_PATTERNS } from '@src/core/patterns/builtInPatterns';
import { DRIFT_OFF } from '@src/core/patterns/driftOff';
import { PHASE_KINDS } from '@src/core/patterns/pattern';
import { GUIDANCE_LEVELS, TAP_STRENGTHS } from '@src/core/settings/settings';

export const holds = (property) => fc.assert(property, { seed: 478, numRuns: 150 });

const phase = (kind) =>
  fc.record({ kind, seconds: fc.integer({ min: 50, max: 2000 }).map((n) => n / 100) });

export const anyPhases = fc
  .tuple(
    phase(fc.constant('inhale')),
    fc.array(phase(fc.constantFrom(...PHASE_KINDS)), { maxLength: 6 }),
    phase(fc.constant('exhale')),
  )
  .map((parts) => parts.flat());

export const anyPlan = fc.record({
  pattern: fc.oneof(
    fc.constantFrom(...BUILT_IN_PATTERNS, DRIFT_OFF),
    fc.record({ id: fc.constant('own'), phases: anyPhases }),
  ),
  cycles: fc.integer({ min: 1, max: 40 }),
  guidance: fc.constantFrom(...GUIDANCE_LEVELS),
  tapStrength: fc.constantFrom(...TAP_STRENGTHS),
});

export const anyDay = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

import { BUILT_IN } from './builtInPatterns';
import type { Pattern, Phase } from './pattern';

/** Offered in bedtime mode only. Its `phases` are those of its last breath. */
export const DRIFT_OFF: Pattern = {
  id: 'driftOff',
  name: 'Drift off',
  phases: BUILT_IN.calm48.phases,
  defaultCycles: 56,
  builtIn: true,
};

export const DRIFT_OFF_RAMP = {
  inhaleSeconds: { from: 2, to: 4 },
  exhaleSeconds: { from: 3, to: 8 },
  strengthPercent: { from: 100, to: 30 },
} as const;

export const isDriftOff = (patternId: string): boolean => patternId === DRIFT_OFF.id;

export interface Breath {
  phases: Phase[];
  strengthPercent: number;
}

/** Each breath is a little slower and softer than the one before it. */
export const driftOffBreath = (index: number, count: number): Breath => {
  const progress = index / Math.max(count - 1, 1);
  const along = ({ from, to }: { from: number; to: number }): number =>
    from + (to - from) * progress;
  return {
    phases: [
      { kind: 'inhale', seconds: along(DRIFT_OFF_RAMP.inhaleSeconds) },
      { kind: 'exhale', seconds: along(DRIFT_OFF_RAMP.exhaleSeconds) },
    ],
    strengthPercent: along(DRIFT_OFF_RAMP.strengthPercent),
  };
};

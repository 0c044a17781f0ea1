export const PHASE_KINDS = ['inhale', 'inhale2', 'hold', 'exhale', 'holdEmpty'] as const;
export type PhaseKind = (typeof PHASE_KINDS)[number];

export interface Phase {
  kind: PhaseKind;
  seconds: number;
}

export interface Pattern {
  id: string;
  /** The user's own words for their pattern. Built-in names are translated by id. */
  name: string;
  phases: Phase[];
  defaultCycles: number;
  builtIn: boolean;
}

export const PATTERN_LIMITS = {
  minCycles: 1,
  maxCycles: 40,
  minPhases: 2,
  maxPhases: 8,
  minPhaseSeconds: 0.5,
  maxPhaseSeconds: 20,
  maxNameLength: 40,
} as const;

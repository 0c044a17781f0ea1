import type { Pattern, PhaseKind } from './pattern';

const builtIn = (
  id: string,
  name: string,
  defaultCycles: number,
  ...phases: [PhaseKind, number][]
): Pattern => ({
  id,
  name,
  defaultCycles,
  builtIn: true,
  phases: phases.map(([kind, seconds]) => ({ kind, seconds })),
});

export const BUILT_IN = {
  sleep478: builtIn('sleep478', '4-7-8', 4, ['inhale', 4], ['hold', 7], ['exhale', 8]),
  box: builtIn('box', 'Box', 10, ['inhale', 4], ['hold', 4], ['exhale', 4], ['holdEmpty', 4]),
  coherent: builtIn('coherent', 'Coherent', 27, ['inhale', 5.5], ['exhale', 5.5]),
  sigh: builtIn('sigh', 'Sigh', 2, ['inhale', 2], ['inhale2', 1], ['exhale', 6]),
  calm46: builtIn('calm46', 'Calm 4-6', 10, ['inhale', 4], ['exhale', 6]),
  calm47: builtIn('calm47', 'Calm 4-7', 10, ['inhale', 4], ['exhale', 7]),
  calm48: builtIn('calm48', 'Calm 4-8', 10, ['inhale', 4], ['exhale', 8]),
};

export type BuiltInId = keyof typeof BUILT_IN;

export const BUILT_IN_PATTERNS: Pattern[] = Object.values(BUILT_IN);

export const isBuiltInId = (id: string): id is BuiltInId =>
  BUILT_IN_PATTERNS.some((pattern) => pattern.id === id);

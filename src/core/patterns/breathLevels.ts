import type { Phase, PhaseKind } from './pattern';

const DIRECTION: Record<PhaseKind, number> = {
  inhale: 1,
  inhale2: 1,
  hold: 0,
  exhale: -1,
  holdEmpty: 0,
};

/** How full the lungs are, from 0 to 1, as each phase starts and as the last one ends. */
export const breathLevels = (phases: Phase[]): number[] => {
  const secondsGoing = (direction: number): number =>
    phases.reduce((sum, p) => sum + (DIRECTION[p.kind] === direction ? p.seconds : 0), 0);

  let level = 0;
  const levels = [level];
  for (const { kind, seconds } of phases) {
    level += (DIRECTION[kind] * seconds) / secondsGoing(DIRECTION[kind]);
    levels.push(level);
  }
  const lowest = Math.min(...levels);
  const range = Math.max(...levels) - lowest;
  return levels.map((value) => (value - lowest) / range);
};

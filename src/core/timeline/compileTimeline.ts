import { driftOffBreath, isDriftOff, type Breath } from '../patterns/driftOff';
import type { Pattern } from '../patterns/pattern';
import { SESSION_RULES } from '../session/session';
import type { Guidance, TapStrength } from '../settings/settings';
import type { Cue, Step, Timeline } from './timeline';

export interface TimelinePlan {
  pattern: Pick<Pattern, 'id' | 'phases'>;
  cycles: number;
  guidance: Guidance;
  tapStrength: TapStrength;
}

export const TICK_RULES = {
  everyMs: 1000,
  maxLateMs: 250,
  /** Fading ticks stop at this share of full strength, so they also step back where taps have one strength. */
  fadeFloor: 0.35,
} as const;

export const STRENGTH_SCALE: Record<TapStrength, number> = { soft: 0.5, medium: 0.75, strong: 1 };

const breathOf = ({ pattern, cycles }: TimelinePlan, cycle: number): Breath =>
  isDriftOff(pattern.id)
    ? driftOffBreath(cycle, cycles)
    : { phases: pattern.phases, strengthPercent: 100 };

const ticksIn = (step: Step, percent: number, guidance: Guidance, totalMs: number): Cue[] => {
  if (guidance === 'phasesOnly' || (step.kind !== 'inhale' && step.kind !== 'exhale')) return [];
  const ticks: Cue[] = [];
  for (
    let atMs = step.startMs + TICK_RULES.everyMs;
    atMs < step.endMs;
    atMs += TICK_RULES.everyMs
  ) {
    const fade = guidance === 'fading' ? 1 - atMs / totalMs : 1;
    if (fade < TICK_RULES.fadeFloor) break;
    ticks.push({
      kind: 'tick',
      atMs,
      staleAtMs: Math.min(atMs + TICK_RULES.maxLateMs + 1, step.endMs),
      strengthPercent: Math.round(percent * fade),
    });
  }
  return ticks;
};

export const compileTimeline = (plan: TimelinePlan): Timeline => {
  const scale = STRENGTH_SCALE[plan.tapStrength];
  const planned: { step: Step; percent: number }[] = [];
  const cycleEndsMs: number[] = [];
  let totalMs: number = SESSION_RULES.settleMs;

  for (let cycle = 0; cycle < plan.cycles; cycle += 1) {
    const { phases, strengthPercent } = breathOf(plan, cycle);
    for (const { kind, seconds } of phases) {
      const startMs = totalMs;
      totalMs += Math.round(seconds * 1000);
      planned.push({
        step: { kind, startMs, endMs: totalMs, cycle },
        percent: strengthPercent * scale,
      });
    }
    cycleEndsMs.push(totalMs);
  }

  const cues = planned.flatMap(({ step, percent }): Cue[] => [
    {
      kind: step.kind,
      atMs: step.startMs,
      staleAtMs: step.endMs,
      strengthPercent: Math.round(percent),
    },
    ...ticksIn(step, percent, plan.guidance, totalMs),
  ]);
  // Someone who has fallen asleep must not be woken to hear that they are done.
  if (!isDriftOff(plan.pattern.id)) {
    cues.push({
      kind: 'finish',
      atMs: totalMs,
      staleAtMs: totalMs + SESSION_RULES.capMs,
      strengthPercent: Math.round(100 * scale),
    });
  }

  return { steps: planned.map(({ step }) => step), cues, cycleEndsMs, totalMs };
};

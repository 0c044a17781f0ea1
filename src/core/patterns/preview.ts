import { SESSION_RULES } from '../session/session';
import type { TapStrength } from '../settings/settings';
import { compileTimeline } from '../timeline/compileTimeline';
import type { Timeline } from '../timeline/timeline';
import type { Phase } from './pattern';

/** One cycle that begins at once, with no time to settle. */
export const previewOf = (
  phases: Phase[],
  tapStrength: TapStrength,
): Pick<Timeline, 'cues' | 'totalMs'> => {
  const { settleMs } = SESSION_RULES;
  const pattern = { id: 'preview', phases };
  const { cues, totalMs } = compileTimeline({
    pattern,
    cycles: 1,
    guidance: 'always',
    tapStrength,
  });
  return {
    cues: cues.map((cue) => ({
      ...cue,
      atMs: cue.atMs - settleMs,
      staleAtMs: cue.staleAtMs - settleMs,
    })),
    totalMs: totalMs - settleMs,
  };
};

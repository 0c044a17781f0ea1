import type { Cue } from '../timeline/timeline';

export interface DueCue {
  cue: Cue | null;
  /** The first cue that is still to come. */
  nextIndex: number;
}

/** Of the cues that have come due, the one to play: never a burst, and a phase tap over a tick. */
export const takeDueCue = (cues: Cue[], fromIndex: number, activeMs: number): DueCue => {
  let chosen: Cue | null = null;
  let nextIndex = fromIndex;
  for (let cue = cues[nextIndex]; cue && cue.atMs <= activeMs; cue = cues[++nextIndex]) {
    if (activeMs < cue.staleAtMs) chosen ??= cue;
  }
  return { cue: chosen, nextIndex };
};

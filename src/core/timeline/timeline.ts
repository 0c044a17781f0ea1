import { PHASE_KINDS, type PhaseKind } from '../patterns/pattern';

export const CUE_KINDS = [...PHASE_KINDS, 'tick', 'finish'] as const;
export type CueKind = (typeof CUE_KINDS)[number];

/** All times are whole milliseconds of active time since Start. */
export interface Cue {
  kind: CueKind;
  atMs: number;
  /** From this moment on the cue is too late to be of use, and is dropped. */
  staleAtMs: number;
  /** 1–100, of the most that the device gives for this kind of cue. */
  strengthPercent: number;
}

export interface Step {
  kind: PhaseKind;
  startMs: number;
  endMs: number;
  /** Counted from 0. */
  cycle: number;
}

export interface Timeline {
  steps: Step[];
  cues: Cue[];
  cycleEndsMs: number[];
  totalMs: number;
}

/** Null while settling, and once the last cycle has ended. */
export const stepAt = ({ steps }: Timeline, activeMs: number): Step | null =>
  steps.find(({ startMs, endMs }) => startMs <= activeMs && activeMs < endMs) ?? null;

export const cyclesCompletedAt = ({ cycleEndsMs }: Timeline, activeMs: number): number =>
  cycleEndsMs.filter((endMs) => endMs <= activeMs).length;

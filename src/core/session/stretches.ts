import type { Progress } from './progress';

/**
 * An unbroken run of active time, pinned to the wall clock. Health stores stamp readings by the
 * wall clock, so stretches are what places a reading in a session.
 */
export interface Stretch {
  wallStartMs: number;
  activeStartMs: number;
  activeEndMs: number;
}

/** A wall clock that disagrees with the monotonic one by more than this has been set. */
export const CLOCK_JUMP_MS = 2000;

/** Extends the open stretch, and opens another at a resume or when the wall clock was set. */
export const extendStretches = (
  stretches: Stretch[],
  wasRunning: boolean,
  { status, activeMs }: Progress,
  wallNowMs: number,
): Stretch[] => {
  const open = stretches.at(-1);
  const extended = open ? [...stretches.slice(0, -1), { ...open, activeEndMs: activeMs }] : [];
  const isUnbroken =
    wasRunning &&
    open !== undefined &&
    Math.abs(wallNowMs - open.wallStartMs - (activeMs - open.activeStartMs)) <= CLOCK_JUMP_MS;
  if (status !== 'running' || isUnbroken) return extended;
  return [...extended, { wallStartMs: wallNowMs, activeStartMs: activeMs, activeEndMs: activeMs }];
};

import { hasEnded, type SessionStatus } from './session';

export const PAUSE_REASONS = ['user', 'background', 'interrupted'] as const;
export type PauseReason = (typeof PAUSE_REASONS)[number];

/** Where a session stands, as of `elapsedMs` after Start. */
export interface Progress {
  status: SessionStatus;
  /** Practice time: pauses are left out. */
  activeMs: number;
  elapsedMs: number;
  pauseReason: PauseReason | null;
}

export interface ProgressLimits {
  totalMs: number;
  capMs: number;
}

export type ProgressEvent =
  { type: 'wait' } | { type: 'pause'; reason: PauseReason } | { type: 'resume' } | { type: 'end' };

export const AT_START: Progress = {
  status: 'running',
  activeMs: 0,
  elapsedMs: 0,
  pauseReason: null,
};

// An end that is noticed late is dated to when it was due, so a stall never adds practice time.
const passTime = (from: Progress, toMs: number, { totalMs, capMs }: ProgressLimits): Progress => {
  const isRunning = from.status === 'running';
  const completesAtMs = isRunning ? from.elapsedMs + totalMs - from.activeMs : Infinity;
  const elapsedMs = Math.min(Math.max(toMs, from.elapsedMs), completesAtMs, capMs);
  const activeMs = from.activeMs + (isRunning ? elapsedMs - from.elapsedMs : 0);
  const times = { activeMs, elapsedMs };
  if (elapsedMs === completesAtMs) return { ...times, status: 'completed', pauseReason: null };
  if (elapsedMs === capMs) return { ...times, status: 'ended_early', pauseReason: null };
  return { ...from, ...times };
};

/** The session's state machine. An event that does not fit the state changes nothing. */
export const advance = (
  progress: Progress,
  event: ProgressEvent,
  elapsedMs: number,
  limits: ProgressLimits,
): Progress => {
  if (hasEnded(progress.status)) return progress;
  const now = passTime(progress, elapsedMs, limits);
  if (hasEnded(now.status)) return now;
  switch (event.type) {
    case 'wait':
      return now;
    case 'pause':
      return { ...now, status: 'paused', pauseReason: now.pauseReason ?? event.reason };
    case 'resume':
      return { ...now, status: 'running', pauseReason: null };
    case 'end':
      return { ...now, status: 'ended_early', pauseReason: null };
  }
};

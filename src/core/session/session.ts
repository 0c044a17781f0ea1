import type { Phase } from '../patterns/pattern';
import type { DayKey } from '../time/days';

export const SESSION_RULES = {
  settleMs: 3000,
  minSavedMs: 20_000,
  /** Counted from Start, pauses included. */
  capMs: 3_600_000,
} as const;

export type DeviceKind = 'phone' | 'watch';

export type EndStatus = 'completed' | 'ended_early';
export type SessionStatus = 'running' | 'paused' | EndStatus;

export const CALM_RATINGS = [1, 2, 3, 4, 5] as const;
export type CalmRating = (typeof CALM_RATINGS)[number];

/**
 * What a session's heart data allows a screen to say.
 * - `measured`: a sparkline, and a change unless one window was empty
 * - `tooShort`: a sparkline, but both windows hold the very same samples
 * - `noData`: under 3 samples
 * - `unavailable`: health access was denied
 */
export const HEART_STATES = ['measured', 'tooShort', 'noData', 'unavailable'] as const;
export type HeartState = (typeof HEART_STATES)[number];

/** A session that has ended. */
export interface Session {
  id: string;
  patternId: string;
  /** A copy of the user's own pattern as it was practised; null for a built-in one. */
  customPattern: { name: string; phases: Phase[] } | null;
  device: DeviceKind;
  /** UTC, as `Date.toISOString` writes it. */
  startedAt: string;
  endedAt: string;
  /** The day on which it counts, wherever the user later travels. */
  localDate: DayKey;
  /** Minutes east of UTC where it started. */
  utcOffsetMinutes: number;
  activeSeconds: number;
  plannedCycles: number;
  completedCycles: number;
  hapticOnly: boolean;
  bedtimeMode: boolean;
  status: EndStatus;
  calmRating: CalmRating | null;
  heart: HeartState;
  hrStart: number | null;
  hrEnd: number | null;
  hrDelta: number | null;
}

/** Enough to find a session in storage. */
export type SessionRef = Pick<Session, 'id' | 'localDate'>;

export interface HrSample {
  /** Seconds of active time since Start. */
  t: number;
  bpm: number;
}

export interface SessionRecord {
  session: Session;
  samples: HrSample[];
}

/** Read as UTC, this is what the clock said where the session started. */
export const localStartMs = ({ startedAt, utcOffsetMinutes }: Session): number =>
  Date.parse(startedAt) + utcOffsetMinutes * 60_000;

export const hasEnded = (status: SessionStatus): status is EndStatus =>
  status === 'completed' || status === 'ended_early';

export const isLongEnoughToSave = (activeMs: number): boolean =>
  activeMs >= SESSION_RULES.minSavedMs;

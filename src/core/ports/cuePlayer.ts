import type { Unsubscribe } from '../events/emitter';
import type { PauseReason, Progress } from '../session/progress';
import type { Stretch } from '../session/stretches';
import type { Cue, CueKind } from '../timeline/timeline';

export interface PlayerRun {
  id: string;
  cues: Cue[];
  totalMs: number;
  /** The run ends early this long after its start, pauses included. */
  capMs: number;
}

export interface PlayerSnapshot extends Progress {
  runId: string;
  /** Never empty. */
  stretches: Stretch[];
  /** False while taps cannot be played. */
  hasHaptics: boolean;
}

export interface PlayerReport {
  snapshot: PlayerSnapshot;
  /** The cue that was just played, if that is the news. */
  cue: CueKind | null;
}

/** Plays a whole timeline and owns its active time. */
export interface CuePlayer {
  /** Whether taps go on while the app is not in front. */
  playsInBackground: boolean;
  /** Replaces any run that the player still holds. */
  start: (run: PlayerRun) => Promise<void>;
  pause: (reason: PauseReason) => void;
  resume: () => void;
  end: () => void;
  /** The latest run as of this moment, ended or not, until it is released. */
  snapshot: () => PlayerSnapshot | null;
  /** Reports each cue but a tick, each change of status, and a change of `hasHaptics`. */
  subscribe: (listener: (report: PlayerReport) => void) => Unsubscribe;
  /** Forgets an ended run, and all that was journalled for it. Any other id changes nothing. */
  release: (runId: string) => void;
}

export interface Haptics {
  /** Rejects when the device cannot tap. */
  play: (cue: Cue) => Promise<void>;
}

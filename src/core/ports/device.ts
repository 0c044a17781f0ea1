import type { Unsubscribe } from '../events/emitter';
import type { CueKind } from '../timeline/timeline';

/** `inactive`: on screen but covered, as by an incoming call. */
export type AppPresence = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  presence: () => AppPresence;
  subscribe: (listener: (presence: AppPresence) => void) => Unsubscribe;
}

export interface ScreenLock {
  /** Keeps the screen awake until the returned function is called. */
  hold: () => () => void;
}

export interface Tones {
  play: (kind: CueKind) => void;
}

/** A watch's crown or bezel. */
export interface Rotary {
  /** Turns arrive as the distance to scroll, in dp; positive is down the page. */
  subscribe: (listener: (deltaDp: number) => void) => Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags, the user's favourite first. */
  languageTags: string[];
  /** Null leaves it to the language. */
  uses24HourClock: boolean | null;
}

/** Requests that reach the app from outside it, as from a tile or a link. */
export interface LaunchRequests {
  /** Subscribe once for each launch. The request that launched the app is delivered too. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface TimeFieldProps {
  label: string;
  /** "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

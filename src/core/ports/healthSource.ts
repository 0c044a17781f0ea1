export interface HeartReading {
  /** Wall time. */
  atMs: number;
  bpm: number;
}

/**
 * `asked` is all that HealthKit reveals: there, a refused read looks like an empty one.
 * `heartDenied` is a refusal of heart rate while some other kind is allowed.
 */
export type HealthAccess = 'granted' | 'heartDenied' | 'asked' | 'notAsked' | 'denied' | 'noStore';

/** A call that fails or is denied gives null. `HealthReader` adds the time limit. */
export interface HealthSource {
  heartRateSamples: (from: Date, to: Date) => Promise<HeartReading[] | null>;
  hrvLatest24h: () => Promise<number | null>;
  hrvMedian14d: () => Promise<number | null>;
  sleepHours: () => Promise<number | null>;
  activeKcal: () => Promise<number | null>;
  authorization: () => Promise<HealthAccess | null>;
  /** Shows the system's prompt, and resolves once the user has answered. */
  requestAccess: () => Promise<HealthAccess | null>;
  /** Opens the place in the system where access is changed, or the store is installed. */
  openSettings: () => Promise<void>;
}

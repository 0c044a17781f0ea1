import type { HealthAccess } from '@src/core/ports/healthSource';

export interface Period {
  from: Date;
  to: Date;
}

export interface Measurement {
  atMs: number;
  value: number;
  /** The app or device that wrote it. */
  source: string;
}

export interface Span {
  startMs: number;
  endMs: number;
}

/**
 * A platform's store, translated and no more. Lists come in any order, with duplicates, and may
 * reach outside the period. Any call may reject.
 */
export interface HealthStore {
  heartRatesBpm: (period: Period) => Promise<Measurement[]>;
  hrvsMs: (period: Period) => Promise<Measurement[]>;
  asleepSpans: (period: Period) => Promise<Span[]>;
  /** The store's own total, which counts duplicate sources once. */
  activeKcal: (period: Period) => Promise<number | null>;
  access: () => Promise<HealthAccess | null>;
  showPrompt: () => Promise<void>;
  openSettings: () => Promise<void>;
}

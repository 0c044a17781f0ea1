import type { HrSample, Session } from '../session/session';

export const HEART_RULES = {
  sampleEverySeconds: 5,
  windowSeconds: 30,
  minBpm: 30,
  maxBpm: 220,
  minSparklineSamples: 3,
} as const;

export type HeartSummary = Pick<Session, 'heart' | 'hrStart' | 'hrEnd' | 'hrDelta'>;

const NO_FIGURES = { hrStart: null, hrEnd: null, hrDelta: null };

const meanBpm = (samples: HrSample[]): number | null =>
  samples.length === 0 ? null : samples.reduce((sum, { bpm }) => sum + bpm, 0) / samples.length;

/** Null samples mean that health access was denied. */
export const summariseHeart = (samples: HrSample[] | null, activeSeconds: number): HeartSummary => {
  if (samples === null) return { heart: 'unavailable', ...NO_FIGURES };

  const isInFirst = ({ t }: HrSample): boolean => t < HEART_RULES.windowSeconds;
  const isInLast = ({ t }: HrSample): boolean => t > activeSeconds - HEART_RULES.windowSeconds;
  const hrStart = meanBpm(samples.filter(isInFirst));
  const hrEnd = meanBpm(samples.filter(isInLast));
  const hrDelta = hrStart === null || hrEnd === null ? null : hrEnd - hrStart;
  const figures = { hrStart, hrEnd, hrDelta };

  if (samples.length < HEART_RULES.minSparklineSamples) return { heart: 'noData', ...figures };
  const hasOneWindow = hrDelta !== null && samples.every((s) => isInFirst(s) === isInLast(s));
  return { heart: hasOneWindow ? 'tooShort' : 'measured', ...figures };
};

/** The change that a screen may show, and that may support a claim. */
export const measuredChange = ({ heart, hrDelta }: HeartSummary): number | null =>
  heart === 'measured' ? hrDelta : null;

import { millisecondsInHour } from 'date-fns/constants';

import type { Measurement, Period, Span } from './healthStore';

/** Oldest first. */
export const within = (measurements: Measurement[], { from, to }: Period): Measurement[] =>
  measurements
    .filter(({ atMs }) => from.getTime() <= atMs && atMs <= to.getTime())
    .sort((a, b) => a.atMs - b.atMs);

/** Two sensors disagree by a few beats, so mixing them would show a change that never happened. */
export const ofFullestSource = (measurements: Measurement[]): Measurement[] =>
  [...new Set(measurements.map(({ source }) => source))]
    .map((name) => measurements.filter(({ source }) => source === name))
    .reduce((fullest, own) => (own.length > fullest.length ? own : fullest), []);

/** Makers measure HRV differently, so the latest value is held against its own source alone. */
export const ofLatestSource = (oldestFirst: Measurement[]): Measurement[] =>
  oldestFirst.filter(({ source }) => source === oldestFirst.at(-1)?.source);

export const medianOf = (measurements: Measurement[]): number | null => {
  const values = measurements.map(({ value }) => value).sort((a, b) => a - b);
  const middle = (values.length - 1) / 2;
  const lower = values[Math.floor(middle)];
  const upper = values[Math.ceil(middle)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
};

/** The hours of the period that some span covers: overlaps count once. Null when none does. */
export const hoursCovered = (spans: Span[], { from, to }: Period): number | null => {
  let coveredMs = 0;
  let reachedMs = from.getTime();
  for (const span of [...spans].sort((a, b) => a.startMs - b.startMs)) {
    const endMs = Math.min(span.endMs, to.getTime());
    coveredMs += Math.max(0, endMs - Math.max(span.startMs, reachedMs));
    reachedMs = Math.max(reachedMs, endMs);
  }
  return coveredMs > 0 ? coveredMs / millisecondsInHour : null;
};

import type { HeartReading } from '../ports/healthSource';
import type { HrSample } from '../session/session';
import type { Stretch } from '../session/stretches';
import { HEART_RULES } from './heartSummary';

const wallEndMs = (stretch: Stretch): number =>
  stretch.wallStartMs + stretch.activeEndMs - stretch.activeStartMs;

/** The span of wall time to ask the health store for. */
export const wallSpanOf = (stretches: Stretch[]): { from: Date; to: Date } => ({
  from: new Date(Math.min(...stretches.map(({ wallStartMs }) => wallStartMs))),
  to: new Date(Math.max(...stretches.map(wallEndMs))),
});

/**
 * Places readings in active time, to a tenth of a second. Those from a pause or outside the
 * plausible range are dropped, and of the rest the first in each 5 s is kept.
 */
export const samplesFrom = (readings: HeartReading[], stretches: Stretch[]): HrSample[] => {
  const placed = readings
    .filter(({ bpm }) => bpm >= HEART_RULES.minBpm && bpm <= HEART_RULES.maxBpm)
    .flatMap(({ atMs, bpm }): HrSample[] => {
      const stretch = stretches.find((s) => s.wallStartMs <= atMs && atMs <= wallEndMs(s));
      if (!stretch) return [];
      const activeMs = stretch.activeStartMs + atMs - stretch.wallStartMs;
      return [{ t: Math.floor(activeMs / 100) / 10, bpm }];
    })
    .sort((a, b) => a.t - b.t);

  // Slots are centred on each 5 s mark, so a sensor that is a moment early still fills every one.
  const slotOf = ({ t }: HrSample): number => Math.round(t / HEART_RULES.sampleEverySeconds);
  return placed.filter((sample, index) => {
    const previous = placed[index - 1];
    return !previous || slotOf(previous) !== slotOf(sample);
  });
};

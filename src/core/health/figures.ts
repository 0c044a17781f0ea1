import { isSameDay } from 'date-fns/isSameDay';

export interface HealthFigures {
  /** The latest of the past 24 hours. */
  hrvMs: number | null;
  hrvMedianMs: number | null;
  sleepHours: number | null;
  activeKcal: number | null;
}

/** Figures as the phone read them at one moment, for a watch that lacks them. */
export interface FiguresReport extends HealthFigures {
  readAtMs: number;
}

export const NO_FIGURES: HealthFigures = {
  hrvMs: null,
  hrvMedianMs: null,
  sleepHours: null,
  activeKcal: null,
};

export const FIGURE_MAX_AGE_HOURS = { hrv: 12, hrvMedian: 72 } as const;

const HOUR_MS = 3_600_000;

/** Drops what is too old to be true. Last night's sleep and today's energy hold until midnight. */
export const freshFigures = (report: FiguresReport | null, now: Date): HealthFigures => {
  if (!report) return NO_FIGURES;
  const ageHours = Math.abs(now.getTime() - report.readAtMs) / HOUR_MS;
  const isToday = isSameDay(now, report.readAtMs);
  return {
    hrvMs: ageHours <= FIGURE_MAX_AGE_HOURS.hrv ? report.hrvMs : null,
    hrvMedianMs: ageHours <= FIGURE_MAX_AGE_HOURS.hrvMedian ? report.hrvMedianMs : null,
    sleepHours: isToday ? report.sleepHours : null,
    activeKcal: isToday ? report.activeKcal : null,
  };
};

export const fillFigures = (own: HealthFigures, peer: HealthFigures): HealthFigures => ({
  hrvMs: own.hrvMs ?? peer.hrvMs,
  hrvMedianMs: own.hrvMedianMs ?? peer.hrvMedianMs,
  sleepHours: own.sleepHours ?? peer.sleepHours,
  activeKcal: own.activeKcal ?? peer.activeKcal,
});

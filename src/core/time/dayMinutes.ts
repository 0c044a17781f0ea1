import type { Session } from '../session/session';
import type { DayKey } from './days';

export type Practice = Pick<Session, 'localDate' | 'activeSeconds'>;

/** A day's summed seconds, rounded down to minutes, and at least 1 if it has a session. */
export const minutesByDay = (sessions: Practice[]): Map<DayKey, number> => {
  // Summed as whole milliseconds, since fractions of a second can add up to just under a minute.
  const totalsMs = new Map<DayKey, number>();
  for (const { localDate, activeSeconds } of sessions) {
    totalsMs.set(localDate, (totalsMs.get(localDate) ?? 0) + Math.round(activeSeconds * 1000));
  }
  return new Map([...totalsMs].map(([day, ms]) => [day, Math.max(1, Math.floor(ms / 60_000))]));
};

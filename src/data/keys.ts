import type { DayKey, MonthKey } from '@src/core/time/days';

/** A key starts with the database topic whose change outdates it. */
export const keys = {
  months: ['sessions', 'months'],
  month: (month: MonthKey) => ['sessions', 'month', month] as const,
  garden: (today: DayKey) => ['sessions', 'garden', today] as const,
  session: (id: string) => ['sessions', 'one', id] as const,
  totals: ['sessions', 'totals'],
  patterns: ['patterns'],
  sync: ['sync'],
  setAside: ['setAside'],
  health: ['figures'],
  healthAccess: ['figures', 'access'],
  figures: (today: DayKey, hour: number) => ['figures', today, hour] as const,
} as const;

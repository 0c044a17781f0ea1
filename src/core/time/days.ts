import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local date, "yyyy-MM-dd". */
export type DayKey = string;
/** A local month, "yyyy-MM". */
export type MonthKey = string;

export const dayKeyOf = (date: Date): DayKey => lightFormat(date, 'yyyy-MM-dd');

export const monthOf = (day: DayKey): MonthKey => day.slice(0, 7);

/** The local start of a day, or of a month's first day. */
export const startOfKey = (dayOrMonth: string): Date => parseISO(dayOrMonth);

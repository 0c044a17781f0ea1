import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';

import { plotOf, weekOf, type Plot } from '../garden/garden';
import { minutesByDay, type Practice } from '../time/dayMinutes';
import { dayKeyOf, monthOf, startOfKey, type MonthKey } from '../time/days';

export interface CalendarMonth {
  /** Rows from Monday to Sunday; null is a day of another month. */
  weeks: (Plot | null)[][];
  totalMinutes: number;
  sessionCount: number;
  dayCount: number;
}

export const shiftMonth = (month: MonthKey, by: number): MonthKey =>
  monthOf(dayKeyOf(addMonths(startOfKey(month), by)));

/** `sessions` are those of that month. */
export const calendarOf = (month: MonthKey, sessions: Practice[]): CalendarMonth => {
  const byDay = minutesByDay(sessions);
  const start = startOfKey(month);
  const mondays = eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 });
  return {
    weeks: mondays.map((monday) =>
      weekOf(dayKeyOf(monday)).map((day) => (monthOf(day) === month ? plotOf(day, byDay) : null)),
    ),
    totalMinutes: [...byDay.values()].reduce((sum, minutes) => sum + minutes, 0),
    sessionCount: sessions.length,
    dayCount: byDay.size,
  };
};

import type { TFunction } from 'i18next';

import { isBuiltInId } from '@src/core/patterns/builtInPatterns';
import type { Pattern, Phase } from '@src/core/patterns/pattern';
import { localStartMs, type Session } from '@src/core/session/session';
import type { DayKey, MonthKey } from '@src/core/time/days';

export interface Formats {
  number: (value: number) => string;
  duration: (seconds: number) => string;
  month: (month: MonthKey) => string;
  longDay: (day: DayKey) => string;
  shortDay: (day: DayKey) => string;
  weekday: (day: DayKey) => string;
  weekdayInitial: (day: DayKey) => string;
  /** From "HH:mm". */
  timeOfDay: (time: string) => string;
  /** As the clock read where the session took place. */
  startTime: (session: Session) => string;
  timings: (phases: Phase[]) => string;
  patternName: (pattern: Pattern) => string;
  /** What a built-in pattern is for, or the timings of the user's own. */
  patternPurpose: (pattern: Pattern) => string;
  practisedName: (practised: Pick<Session, 'patternId' | 'customPattern'>) => string;
}

export const createFormats = (t: TFunction, tag: string, is24Hour: boolean | null): Formats => {
  // Days and times arrive already local, so they are read and written as UTC and never shift.
  const dates = (options: Intl.DateTimeFormatOptions): ((value: string | number) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (value) => {
      format ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
      return format.format(new Date(value));
    };
  };
  const clock = is24Hour === null ? {} : ({ hourCycle: is24Hour ? 'h23' : 'h12' } as const);
  const time = dates({ hour: 'numeric', minute: '2-digit', ...clock });
  const month = dates({ month: 'long', year: 'numeric' });
  const numbers = new Intl.NumberFormat(tag, { maximumFractionDigits: 2 });

  const builtIn = (id: string, text: 'name' | 'purpose'): string | null =>
    isBuiltInId(id) || id === 'driftOff' ? t(`patterns.${id}.${text}`) : null;
  const timings = (phases: Phase[]): string =>
    phases
      .map(({ kind, seconds }) => `${t(`phases.${kind}.short`)}\u00A0${numbers.format(seconds)}`)
      .join('\u00A0· ');

  return {
    number: (value) => numbers.format(value),
    duration: (total) => {
      const [minutes, seconds] = [Math.floor(total / 60), Math.floor(total % 60)];
      const whole = seconds === 0 ? 'units.minutes' : 'units.minutesSeconds';
      const text = t(minutes === 0 ? 'units.seconds' : whole, { minutes, seconds });
      // A line never breaks between a number and its unit.
      return text.replace(/(\d) /g, '$1\u00A0');
    },
    month: (key) => month(`${key}-01`),
    longDay: dates({ day: 'numeric', month: 'long', year: 'numeric' }),
    shortDay: dates({ day: 'numeric', month: 'short' }),
    weekday: dates({ weekday: 'long' }),
    weekdayInitial: dates({ weekday: 'narrow' }),
    timeOfDay: (value) => time(`2000-01-01T${value}:00Z`),
    startTime: (session) => time(localStartMs(session)),
    timings,
    patternName: ({ id, name }) => builtIn(id, 'name') ?? name,
    patternPurpose: ({ id, phases }) => builtIn(id, 'purpose') ?? timings(phases),
    practisedName: ({ patternId, customPattern }) =>
      customPattern?.name ?? builtIn(patternId, 'name') ?? patternId,
  };
};

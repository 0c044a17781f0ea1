import { lightFormat } from 'date-fns/lightFormat';

import type { Settings } from '../settings/settings';
import { TIME_OF_DAY_FORMAT } from '../time/timeOfDay';

export const BEDTIME_END = '06:00';

/** A start at the very end could mean never or always. */
export const isValidBedtimeStart = (start: string): boolean =>
  TIME_OF_DAY_FORMAT.test(start) && start !== BEDTIME_END;

export const isBedtime = (
  { bedtimeOn, bedtimeStart }: Pick<Settings, 'bedtimeOn' | 'bedtimeStart'>,
  now: Date,
): boolean => {
  if (!bedtimeOn) return false;
  const time = lightFormat(now, 'HH:mm');
  const hasStarted = time >= bedtimeStart;
  const isBeforeEnd = time < BEDTIME_END;
  return bedtimeStart < BEDTIME_END ? hasStarted && isBeforeEnd : hasStarted || isBeforeEnd;
};

import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { Clock } from '@src/core/ports/clock';
import type { ReminderScheduler, ReminderText } from '@src/core/ports/reminderScheduler';
import { splitTime } from '@src/core/time/timeOfDay';

import { conditions } from '../conditions';

export const createClockReminders = (
  clock: Clock,
  show: (text: ReminderText) => void,
  openSettings: () => Promise<void>,
): ReminderScheduler => {
  let cancel: (() => void) | undefined;

  const arm = (time: string, text: ReminderText): void => {
    const now = clock.now();
    const { hour, minute } = splitTime(time);
    const today = set(now, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
    const next = today > now ? today : addDays(today, 1);
    cancel = clock.setTimer(() => {
      if (conditions().hasNotifications) show(text);
      arm(time, text);
    }, next.getTime() - now.getTime());
  };

  return {
    schedule: (time, text) => {
      cancel?.();
      if (!conditions().hasNotifications) return Promise.resolve('denied');
      if (conditions().isReminderRefused) return Promise.resolve('refused');
      arm(time, text);
      return Promise.resolve('scheduled');
    },
    cancel: () => {
      cancel?.();
      return Promise.resolve();
    },
    permissionStatus: () => Promise.resolve(conditions().hasNotifications ? 'granted' : 'denied'),
    openSettings,
  };
};

import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { ReminderScheduler, ReminderText } from '@src/core/ports/reminderScheduler';
import type { SettingsService } from '@src/db/database.types';

export interface ReminderState {
  isDenied: boolean;
  /** Stays set after the refusal has turned the reminder off, until the next try. */
  wasRefused: boolean;
}

export interface ReminderKeeper {
  store: StoreApi<ReminderState>;
  /** Makes the system's one reminder agree with the settings. */
  apply: (text: ReminderText) => Promise<void>;
}

export const createReminderKeeper = (
  settings: SettingsService,
  reminders: ReminderScheduler,
): ReminderKeeper => {
  const store = createStore<ReminderState>(() => ({ isDenied: false, wasRefused: false }));
  const queue = new Mutex();

  const apply = async (text: ReminderText): Promise<void> => {
    const { reminderOn, reminderTime } = settings.current();
    if (!reminderOn) {
      await reminders.cancel();
      store.setState({ isDenied: (await reminders.permissionStatus()) === 'denied' });
      return;
    }
    // While denied the wish is kept, so the reminder starts as soon as notifications are allowed.
    const result = await reminders.schedule(reminderTime, text);
    store.setState({ isDenied: result === 'denied', wasRefused: result === 'refused' });
    if (result === 'refused') await settings.update({ reminderOn: false });
  };

  return {
    store,
    apply: (text) =>
      queue.runExclusive(() => apply(text)).catch(() => store.setState({ wasRefused: true })),
  };
};

import { NO_FIGURES } from '@src/core/health/figures';
import type { PlayerReport } from '@src/core/ports/cuePlayer';
import type { Database } from '@src/db/database.types';
import { openPhoneDatabase } from '@src/db/openPhoneDatabase';
import type { TransferService } from '@src/db/transfer/transfer.types';

import { createReminderKeeper, type ReminderKeeper } from './reminderKeeper';
import { oncePerServices, startRuntime, type Runtime } from './runtime';
import type { PhoneServices } from './services';

export interface PhoneRuntime extends Runtime {
  services: PhoneServices;
  transfer: TransferService;
  reminder: ReminderKeeper;
  /** Gives the watch the health figures that it lacks. */
  shareFigures: () => Promise<void>;
  deleteAllData: () => Promise<void>;
}

/** Calls back when the watch is heard from, at most once in each minute. */
const onContact = (db: Database, listener: () => void): void => {
  let lastMinute: string | undefined;
  db.subscribe((topic) => {
    if (topic !== 'sync') return;
    const minute = db.sync.lastSyncAt()?.slice(0, 'yyyy-MM-ddTHH:mm'.length);
    if (minute !== lastMinute) listener();
    lastMinute = minute;
  });
};

export const openPhoneRuntime = oncePerServices(
  async (services: PhoneServices): Promise<PhoneRuntime> => {
    const db = await openPhoneDatabase(services);
    const runtime = await startRuntime(services, db);

    const shareFigures = async (): Promise<void> => {
      const figures = await runtime.health.figures();
      // A store gives nothing while the phone is locked, which is no reason for the watch to forget.
      if (figures && Object.values(figures).every((figure) => figure === null)) return;
      const readAtMs = services.clock.now().getTime();
      await db.sync.sendFigures({ ...(figures ?? NO_FIGURES), readAtMs });
    };
    services.lifecycle.subscribe((presence) => {
      if (presence === 'active') void shareFigures();
    });
    onContact(db, () => void shareFigures());

    const sound = ({ cue }: PlayerReport): void => {
      if (cue && db.settings.current().tonesOn) services.tones.play(cue);
    };
    services.player.subscribe(sound);
    services.rehearsalPlayer.subscribe(sound);

    return {
      ...runtime,
      services,
      transfer: db.transfer,
      reminder: createReminderKeeper(db.settings, services.reminders),
      shareFigures,
      deleteAllData: async () => {
        runtime.outcomes.forgetAll();
        await runtime.outcomes.idle();
        await db.deleteAll();
        await Promise.all([services.reminders.cancel(), services.files.clearLeftovers()]);
      },
    };
  },
);

import type { Clock } from '@src/core/ports/clock';
import type { OutgoingFile, PickedFile } from '@src/core/ports/files';
import { groupByShard, type Change } from '@src/core/sync/change';
import { restoreRow } from '@src/core/sync/merge';
import { dayKeyOf } from '@src/core/time/days';
import { createBackupWriter } from '@src/core/transfer/backup';
import { CSV_HEADER, csvLines } from '@src/core/transfer/csv';

import { monthsOf, readMonth } from '../services/history';
import type { Store } from '../store/store.types';
import { paced, type Pace } from './pacer';
import { changeOf, readBackup } from './readBackup';
import type { RestoreResult, TransferService } from './transfer.types';

/** How much of a restore's progress is the reading of the file. */
const READING_SHARE = 0.7;

const isSession = (change: Change | undefined): boolean => change?.type === 'session_upsert';

export const createTransferService = (store: Store, clock: Clock): TransferService => {
  const { shards } = store;

  const exportCsv = (pace: Pace): Promise<OutgoingFile> =>
    store.read(async () => {
      const parts = [CSV_HEADER];
      const months = monthsOf(shards);
      for (const [index, month] of months.entries()) {
        await pace(index / months.length);
        parts.push(csvLines(await readMonth(shards, month)));
      }
      return { name: `lulltap-sessions-${dayKeyOf(clock.now())}.csv`, mimeType: 'text/csv', parts };
    });

  const backUp = (pace: Pace): Promise<OutgoingFile> =>
    store.read(async () => {
      const now = clock.now();
      const writer = createBackupWriter(new Date(now.getTime()).toISOString());
      const names = await shards.names();
      for (const [index, shard] of names.entries()) {
        await pace(index / names.length);
        writer.add((await shards.rows(shard)).map(({ change }) => change));
      }
      const name = `lulltap-backup-${dayKeyOf(now)}.json`;
      return { name, mimeType: 'application/json', parts: writer.parts() };
    });

  const restore = async (file: PickedFile, pace: Pace): Promise<RestoreResult> => {
    const records = await readBackup(file, (fraction) => pace(fraction * READING_SHARE));
    if (typeof records === 'string') return { isRestored: false, cause: records };

    const groups = [...groupByShard(records).values()];
    const nowMs = clock.now().getTime();
    let sessionsAdded = 0;
    await store.write(async () => {
      for (const [index, group] of groups.entries()) {
        await pace(READING_SHARE + ((1 - READING_SHARE) * index) / groups.length);
        await shards.apply(group, (row, record) => {
          const saved = changeOf(record);
          const restored = restoreRow(row, saved, nowMs);
          if (isSession(restored.change) && !isSession(row?.change)) sessionsAdded += 1;
          return restored;
        });
      }
    });
    return { isRestored: true, sessionsAdded };
  };

  return {
    exportCsv: (onProgress) => paced(clock, onProgress, exportCsv),
    backUp: (onProgress) => paced(clock, onProgress, backUp),
    restore: (file, onProgress) => paced(clock, onProgress, (pace) => restore(file, pace)),
  };
};

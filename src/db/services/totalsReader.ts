import { z } from 'zod/v3';

import { addToTotals, NO_TOTALS, type HistoryTotals } from '@src/core/insights/totals';
import { isSessionShard } from '@src/core/sync/change';
import { monthOf } from '@src/core/time/days';

import { totalsSchema } from '../schemas/totals';
import { KEYS } from '../store/keys';
import type { Store } from '../store/store.types';
import { monthsOf, readMonth } from './history';

const foldSchema = z.object({ throughMonth: z.string(), totals: totalsSchema });
type Fold = z.infer<typeof foldSchema>;

const NO_FOLD: Fold = { throughMonth: '', totals: NO_TOTALS };

/** Reads all-time totals as a stored fold of the earlier months, plus the latest month. */
export const createTotalsReader = ({ values, shards }: Store): (() => Promise<HistoryTotals>) => {
  // Each month's fold is kept in memory, so that a catch-up does not start over at every message.
  let folds: Fold[] = [];
  shards.onWrite(({ shard, hasNewChanges }) => {
    if (!hasNewChanges || !isSessionShard(shard)) return;
    folds = folds.filter(({ throughMonth }) => throughMonth < monthOf(shard));
  });

  return async () => {
    const latest = monthsOf(shards).at(-1);
    if (latest === undefined) return NO_TOTALS;
    const latestSessions = await readMonth(shards, latest);

    folds = folds.filter(({ throughMonth }) => throughMonth < latest);
    const start = folds.at(-1) ?? (await values.read(KEYS.totals, foldSchema)) ?? NO_FOLD;
    if (folds.length === 0) folds.push(start);
    let fold = start;
    for (const month of monthsOf(shards).filter((m) => m > start.throughMonth && m < latest)) {
      fold = {
        throughMonth: month,
        totals: addToTotals(fold.totals, await readMonth(shards, month)),
      };
      folds.push(fold);
    }
    // If the latest month proved unreadable, the fold now covers the latest, and must not be stored.
    if (fold !== start && latestSessions.length > 0) {
      // Only a saving of time, so a full disk does not keep the totals from showing.
      await values.write(KEYS.totals, fold).catch(() => undefined);
    }
    return addToTotals(fold.totals, latestSessions);
  };
};

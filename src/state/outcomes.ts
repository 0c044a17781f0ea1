import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { HealthReader } from '@src/core/health/healthReader';
import type { CuePlayer } from '@src/core/ports/cuePlayer';
import { closeSession } from '@src/core/session/closeSession';
import { isLongEnoughToSave, type CalmRating, type SessionRecord } from '@src/core/session/session';
import type { Database, JournalEntry } from '@src/db/database.types';

/** A session that has ended, on its way into storage. */
export interface Outcome {
  record: SessionRecord;
  stage: 'reading' | 'saving' | 'saved' | 'failed' | 'tooShort';
  /** Undefined until the user answers. */
  rating?: CalmRating | null;
}

export interface OutcomesState {
  byId: Record<string, Outcome>;
}

export interface Outcomes {
  store: StoreApi<OutcomesState>;
  /** Reads the heart data and saves. Its journal entry stays until that has worked. */
  close: (entry: JournalEntry) => void;
  rate: (id: string, rating: CalmRating | null) => void;
  retryFailed: () => void;
  forgetAll: () => void;
  idle: () => Promise<void>;
}

export const failedIds = ({ byId }: OutcomesState): string[] =>
  Object.keys(byId).filter((id) => byId[id]?.stage === 'failed');

export const createOutcomes = (db: Database, health: HealthReader, player: CuePlayer): Outcomes => {
  const store = createStore<OutcomesState>(() => ({ byId: {} }));
  const queue = new Mutex();

  const put = (id: string, outcome: Outcome): void =>
    store.setState(({ byId }) => ({ byId: { ...byId, [id]: outcome } }));

  const update = (id: string, patch: Partial<Outcome>): void => {
    const outcome = store.getState().byId[id];
    if (outcome) put(id, { ...outcome, ...patch });
  };

  const persist = async (id: string): Promise<void> => {
    const outcome = store.getState().byId[id];
    if (outcome && outcome.stage !== 'tooShort') {
      try {
        await db.sessions.save(outcome.record);
        const { rating } = outcome;
        if (rating !== undefined) await db.sessions.rate(outcome.record.session, rating);
        update(id, { stage: 'saved' });
      } catch {
        update(id, { stage: 'failed' });
        return;
      }
    }
    player.release(id);
    // An entry that is left behind is recovered at the next launch, where saving it changes nothing.
    await db.journal.remove(id).catch(() => undefined);
  };

  return {
    store,
    close: ({ session, snapshot }) => {
      put(session.id, { record: closeSession(session, snapshot, []), stage: 'reading' });
      void queue.runExclusive(async () => {
        update(session.id, {
          record: closeSession(session, snapshot, await health.samples(snapshot.stretches)),
          stage: isLongEnoughToSave(snapshot.activeMs) ? 'saving' : 'tooShort',
        });
        await persist(session.id);
      });
    },
    rate: (id, rating) => {
      update(id, { rating });
      void queue.runExclusive(() => persist(id));
    },
    retryFailed: () => {
      for (const id of failedIds(store.getState())) {
        update(id, { stage: 'saving' });
        void queue.runExclusive(() => persist(id));
      }
    },
    forgetAll: () => {
      for (const id of Object.keys(store.getState().byId)) player.release(id);
      store.setState({ byId: {} });
    },
    idle: () => queue.runExclusive(() => undefined),
  };
};

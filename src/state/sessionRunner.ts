import { createStore, type StoreApi } from 'zustand';

import type { HealthReader } from '@src/core/health/healthReader';
import type { PlayerSnapshot } from '@src/core/ports/cuePlayer';
import { openSession, type OpenSession, type SessionPlan } from '@src/core/session/closeSession';
import { hasEnded, isLongEnoughToSave, SESSION_RULES } from '@src/core/session/session';
import { compileTimeline } from '@src/core/timeline/compileTimeline';
import { cyclesCompletedAt, type Timeline } from '@src/core/timeline/timeline';
import type { Database } from '@src/db/database.types';

import type { Outcomes } from './outcomes';
import type { Services } from './services';

export interface LiveSession {
  session: OpenSession;
  timeline: Timeline;
  /** As of the latest phase or change of status. */
  snapshot: PlayerSnapshot;
}

export interface RunnerState {
  live: LiveSession | null;
  /** The ended session whose summary is showing. */
  summaryId: string | null;
}

export interface SessionRunner {
  store: StoreApi<RunnerState>;
  /** Does nothing while another session is starting or running. */
  start: (plan: SessionPlan) => Promise<void>;
  dismissSummary: () => void;
  /** Reattaches to a run that outlived the app, and closes those that were cut off. */
  recover: () => Promise<void>;
  /** Resolves once any run that has ended is saved, or has failed to save. */
  settle: () => Promise<void>;
}

interface RunnerParts {
  services: Services;
  db: Database;
  health: HealthReader;
  outcomes: Outcomes;
}

/** Haptic-only gives way when there are no taps to follow. */
export const isInTheDark = ({ session, snapshot }: LiveSession): boolean =>
  session.hapticOnly && snapshot.hasHaptics;

/** The journal is written when this changes: once a cycle, and never between taps. */
const milestoneOf = ({ timeline, snapshot: { status, activeMs } }: LiveSession): string =>
  [status, cyclesCompletedAt(timeline, activeMs), isLongEnoughToSave(activeMs)].join();

export const createSessionRunner = (parts: RunnerParts): SessionRunner => {
  const { services, db, health, outcomes } = parts;
  const { player } = services;
  const store = createStore<RunnerState>(() => ({ live: null, summaryId: null }));
  let isStarting = false;
  let releaseSync: (() => void) | undefined;

  // The taps go on without a journal; if storage is still failing at the end, the save says so.
  const journal = ({ session, snapshot }: LiveSession): void => {
    db.journal.put({ session, snapshot }).catch(() => undefined);
  };

  const follow = (snapshot: PlayerSnapshot | null): void => {
    const { live: before } = store.getState();
    if (!before || snapshot?.runId !== before.session.id) return;
    const live = { ...before, snapshot };
    if (milestoneOf(live) !== milestoneOf(before)) journal(live);
    if (!hasEnded(snapshot.status)) {
      store.setState({ live });
      return;
    }
    outcomes.close(live);
    store.setState({ live: null, summaryId: live.session.id });
    releaseSync?.();
  };

  const attach = (live: LiveSession): void => {
    releaseSync = db.sync.hold();
    store.setState({ live, summaryId: null });
    journal(live);
    follow(live.snapshot);
  };

  const begin = async (plan: SessionPlan): Promise<void> => {
    if ((await health.access()) === 'notAsked') await services.health.requestAccess();
    // A new run replaces the player's record of the last one, which may still be being read.
    await outcomes.idle();
    const id = services.newId();
    const timeline = compileTimeline(plan);
    const { cues, totalMs } = timeline;
    await player.start({ id, cues, totalMs, capMs: SESSION_RULES.capMs });
    const snapshot = player.snapshot();
    if (snapshot?.runId !== id) throw new Error('The player did not take the run.');
    const session = openSession(plan, id, services.device, services.clock.now());
    attach({ session, timeline, snapshot });
  };

  player.subscribe(({ snapshot }) => follow(snapshot));
  services.lifecycle.subscribe((presence) => {
    if (presence !== 'active' && !player.playsInBackground) {
      player.pause(presence === 'inactive' ? 'interrupted' : 'background');
    }
    follow(player.snapshot());
  });

  return {
    store,
    start: async (plan) => {
      if (isStarting || store.getState().live) return;
      isStarting = true;
      await begin(plan).finally(() => {
        isStarting = false;
      });
    },
    dismissSummary: () => store.setState({ summaryId: null }),
    recover: async () => {
      const entries = await db.journal.list();
      const held = player.snapshot();
      for (const { session, snapshot } of entries) {
        if (held?.runId !== session.id) outcomes.close({ session, snapshot });
        else if (hasEnded(held.status)) outcomes.close({ session, snapshot: held });
        else attach({ session, timeline: compileTimeline(session), snapshot: held });
      }
      // No screen could show, or stop, a run that the journal does not know.
      if (held && !entries.some(({ session }) => session.id === held.runId)) {
        player.end();
        player.release(held.runId);
      }
    },
    settle: () => {
      follow(player.snapshot());
      return outcomes.idle();
    },
  };
};

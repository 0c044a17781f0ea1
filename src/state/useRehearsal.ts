import { useEffect, useState } from 'react';

import type { PlayerRun, PlayerSnapshot } from '@src/core/ports/cuePlayer';
import { hasEnded, SESSION_RULES } from '@src/core/session/session';

import { useRuntime } from './useRuntime';

export interface Rehearsal {
  /** Null unless it is playing. */
  snapshot: PlayerSnapshot | null;
  play: (run: Pick<PlayerRun, 'cues' | 'totalMs'>) => void;
  stop: () => void;
}

/** Taps that are not a session. They stop with their screen, and when the app is left. */
export const useRehearsal = (): Rehearsal => {
  const { rehearsalPlayer: player, lifecycle, newId } = useRuntime().services;
  const [snapshot, setSnapshot] = useState<PlayerSnapshot | null>(null);

  useEffect(() => {
    const stopReports = player.subscribe((report) =>
      setSnapshot(hasEnded(report.snapshot.status) ? null : report.snapshot),
    );
    const stopWatching = lifecycle.subscribe((presence) => {
      if (presence !== 'active') player.end();
    });
    return () => {
      stopReports();
      stopWatching();
      player.end();
    };
  }, [player, lifecycle]);

  return {
    snapshot,
    play: ({ cues, totalMs }) =>
      void player.start({ id: newId(), cues, totalMs, capMs: SESSION_RULES.capMs }),
    stop: player.end,
  };
};

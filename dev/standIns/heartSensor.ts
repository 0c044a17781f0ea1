import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { HEART_RULES } from '@src/core/heart/heartSummary';
import type { Clock } from '@src/core/ports/clock';
import type { CuePlayer } from '@src/core/ports/cuePlayer';
import type { HeartReading } from '@src/core/ports/healthSource';
import { hasEnded } from '@src/core/session/session';

import { conditions } from '../conditions';

const EVERY_MS = HEART_RULES.sampleEverySeconds * 1000;
/** Keeps a reading on the right side of its mark, whichever way the two clocks round. */
const LAG_MS = 50;

/** The recording, holding its last rate; without one, a made-up heart that slowly settles. */
const rateAt = (index: number): number => {
  const { bpm = [] } = conditions().recording ?? {};
  return (
    bpm[index] ??
    bpm.at(-1) ??
    Math.round(64 + 11 * Math.exp(-index / 12) + 1.5 * Math.sin(index * 1.3))
  );
};

/** Takes a reading every 5 s from each Start. Like a health store's, they outlive the app. */
export const createHeartSensor = (
  name: string,
  clock: Clock,
  player: CuePlayer,
): (() => HeartReading[]) => {
  const store = createStore(
    persist((): { readings: HeartReading[] } => ({ readings: [] }), { name }),
  );
  let run = { id: '', firstDueMs: 0, index: 0 };
  let cancel: (() => void) | undefined;

  const lateMs = (): number => clock.monotonicMs() - run.firstDueMs - run.index * EVERY_MS;
  // A real sensor goes on while the app's timers stall, so all that has come due is taken.
  const takeDue = (): void => {
    const readings = [...store.getState().readings];
    for (; lateMs() >= 0; run.index += 1) {
      readings.push({ atMs: Math.round(clock.now().getTime() - lateMs()), bpm: rateAt(run.index) });
    }
    if (!conditions().isSensorSilent) store.setState({ readings });
  };
  const keepReading = (): void => {
    takeDue();
    cancel = clock.setTimer(keepReading, -lateMs());
  };

  player.subscribe(({ snapshot }) => {
    if (hasEnded(snapshot.status)) {
      cancel?.();
      takeDue();
    } else if (snapshot.runId !== run.id) {
      run = { id: snapshot.runId, firstDueMs: clock.monotonicMs() + LAG_MS, index: 0 };
      store.setState({ readings: [] });
      keepReading();
    }
  });

  return () => store.getState().readings;
};

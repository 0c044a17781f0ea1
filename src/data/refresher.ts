import type { Clock } from '@src/core/ports/clock';

/** A longer run of changes with no such gap is a restore or a catch-up, not the user's hand. */
const FLOOD = { afterCount: 12, gapMs: 500 } as const;

/**
 * Reads at once after a change, and just once more for all that arrive meanwhile. In a flood it
 * reads twice a second, so that redrawing does not hold up the work that is being shown.
 */
export const createRefresher = (read: () => Promise<void>, clock: Clock): (() => void) => {
  let [isReading, isOutdated] = [false, false];
  let [runLength, lastMs] = [0, -Infinity];

  const catchUp = async (): Promise<void> => {
    isReading = true;
    while (isOutdated) {
      if (runLength > FLOOD.afterCount) {
        await new Promise<void>((resolve) => clock.setTimer(resolve, FLOOD.gapMs));
      }
      isOutdated = false;
      await read();
    }
    isReading = false;
  };

  return () => {
    const nowMs = clock.monotonicMs();
    runLength = nowMs - lastMs < FLOOD.gapMs ? runLength + 1 : 0;
    lastMs = nowMs;
    isOutdated = true;
    if (!isReading) void catchUp();
  };
};

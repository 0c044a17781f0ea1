import type { Clock } from '@src/core/ports/clock';

import type { OnProgress } from './transfer.types';

const WORK_SLICE_MS = 24;

/** Called between steps of long work. Now and then it reports progress and lets the screen draw. */
export type Pace = (fraction: number) => Promise<void>;

export const paced = async <T>(
  clock: Clock,
  onProgress: OnProgress,
  work: (pace: Pace) => Promise<T>,
): Promise<T> => {
  let sliceStartMs = clock.monotonicMs();
  onProgress(0);
  const result = await work(async (fraction) => {
    if (clock.monotonicMs() - sliceStartMs < WORK_SLICE_MS) return;
    onProgress(fraction);
    await new Promise<void>((resolve) => clock.setTimer(resolve, 0));
    sliceStartMs = clock.monotonicMs();
  });
  onProgress(1);
  return result;
};

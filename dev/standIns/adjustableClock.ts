import type { Clock } from '@src/core/ports/clock';

export interface AdjustableClock extends Clock {
  adjust: (speed: number, offsetMs: number) => void;
}

/** At a speed of 1 and no offset it is the real clock. */
export const createAdjustableClock = (real: Clock): AdjustableClock => {
  let pace = { speed: 1, offsetMs: 0, sinceMs: 0, gainedMs: 0 };
  const rearmers = new Set<() => void>();

  const gainedMs = (): number =>
    pace.gainedMs + (real.monotonicMs() - pace.sinceMs) * (pace.speed - 1);
  const monotonicMs = (): number => real.monotonicMs() + gainedMs();

  return {
    now: () => new Date(real.now().getTime() + pace.offsetMs + gainedMs()),
    monotonicMs,
    setTimer: (callback, delayMs) => {
      const dueMs = monotonicMs() + delayMs;
      const fire = (): void => {
        rearmers.delete(rearm);
        callback();
      };
      let cancel = real.setTimer(fire, Math.ceil(delayMs / pace.speed));
      const rearm = (): void => {
        cancel();
        cancel = real.setTimer(fire, Math.ceil((dueMs - monotonicMs()) / pace.speed));
      };
      rearmers.add(rearm);
      return () => {
        rearmers.delete(rearm);
        cancel();
      };
    },
    adjust: (speed, offsetMs) => {
      const hasNewSpeed = speed !== pace.speed;
      pace = { speed, offsetMs, gainedMs: gainedMs(), sinceMs: real.monotonicMs() };
      if (hasNewSpeed) for (const rearm of rearmers) rearm();
    },
  };
};

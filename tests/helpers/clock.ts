import { createClock } from '@sinonjs/fake-timers';

/** A clock that moves only when told. `time.jump` is a stall: due timers fire late. */
export const createTestClock = () => {
  const time = createClock(Date.parse('2027-01-07T10:00:00Z'), 100_000);
  const clock = {
    now: () => new Date(time.now),
    monotonicMs: () => time.performance.now(),
    setTimer: (callback, delayMs) => {
      const id = time.setTimeout(callback, delayMs);
      return () => time.clearTimeout(id);
    },
  };
  return { clock, time };
};

export interface Clock {
  /** Wall time, in the device's zone. It can jump. */
  now: () => Date;
  /** Never jumps; only differences mean anything. */
  monotonicMs: () => number;
  /** Returns a function that cancels the timer. */
  setTimer: (callback: () => void, delayMs: number) => () => void;
}

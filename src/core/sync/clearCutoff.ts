/** A press of Delete all that the watch has not acknowledged. */
export interface Press {
  pressedAtMs: number;
  /** The watch's clock minus the phone's, as last measured before the press. */
  offsetMs: number | null;
}

/**
 * The moment of the press by the watch's clock, or earlier. Time in transit only lowers a measured
 * offset, and if a clock was set between the two measures the lower one errs towards keeping.
 */
export const clearCutoffMs = (press: Press, offsetNowMs: number, nowMs: number): number => {
  const wasClockSetBack = nowMs < press.pressedAtMs;
  if (wasClockSetBack) return 0;
  return press.pressedAtMs + Math.min(offsetNowMs, press.offsetMs ?? Infinity);
};

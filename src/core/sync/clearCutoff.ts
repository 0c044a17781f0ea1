/** A press of Delete all that the watch has not acknowledged. */
export interface Press {
  pressedAtMs: number;
  /** The watch's clock minus the phone's at each of the last arrivals. Time in transit lowers it. */
  offsetsMs: number[];
}

/** A question to the watch and its answer, each moment by the clock of the device where it fell. */
export interface RoundTrip {
  askedAtMs: number;
  repliedAtMs: number;
  arrivedAtMs: number;
}

export const OFFSET_RULES = { remembered: 8, driftMs: 60_000 } as const;

/** The moment of the press by the watch's clock. Where the clocks leave doubt, an earlier one. */
export const clearCutoffMs = ({ pressedAtMs, offsetsMs }: Press, trip: RoundTrip): number => {
  const wasPhoneSetBack = trip.arrivedAtMs < Math.max(pressedAtMs, trip.askedAtMs);
  if (wasPhoneSetBack) return 0;

  const atLeastMs = trip.repliedAtMs - trip.arrivedAtMs;
  const atMostMs = trip.repliedAtMs - trip.askedAtMs;
  const knownMs = Math.max(...offsetsMs);
  // A reply can lie in a queue for hours, so the known offset stands unless the trip rules it out.
  const isKnownSafe = offsetsMs.length > 0 && knownMs <= atMostMs + OFFSET_RULES.driftMs;
  return pressedAtMs + (isKnownSafe ? Math.min(knownMs, atMostMs) : atLeastMs);
};

/** Maps one range onto another. */
export const scale =
  ([low, high]: [number, number], [from, to]: [number, number]) =>
  (value: number): number =>
    from + ((value - low) / (high - low || 1)) * (to - from);

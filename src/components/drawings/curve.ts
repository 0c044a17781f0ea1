export interface Point {
  x: number;
  y: number;
}

/** Eases from each point to the next, so the line is smooth and never overshoots a value. */
export const curveThrough = (points: Point[]): string =>
  points
    .map(({ x, y }, index) => {
      const from = points[index - 1];
      if (!from) return `M ${x} ${y}`;
      const pull = (x - from.x) * 0.4;
      return `C ${from.x + pull} ${from.y} ${x - pull} ${y} ${x} ${y}`;
    })
    .join(' ');

/** Maps one range onto another. */
export const scale =
  ([low, high]: [number, number], [from, to]: [number, number]) =>
  (value: number): number =>
    from + ((value - low) / (high - low || 1)) * (to - from);

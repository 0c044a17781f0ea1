import type { PlantStage } from '@src/core/garden/garden';

import type { PlantColours } from './palette';

/** Paths use only absolute M, Q and Z, so that the Apple Watch can draw the same data. */
export type PlantShape = { colour: keyof PlantColours } & (
  | { type: 'fill'; path: string }
  | { type: 'stroke'; path: string; width: number }
  | { type: 'dot'; x: number; y: number; radius: number }
);

export const PLANT_BOX = { width: 40, height: 44 } as const;

/** A leaf or petal that grows from (x, y), turned clockwise from straight up. */
const blade = (
  colour: keyof PlantColours,
  [x, y]: [number, number],
  degrees: number,
  length: number,
  fullness = 0.42,
): PlantShape => {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const at = (along: number, across: number): string =>
    [x + (along * sin + across * cos) * length, y + (across * sin - along * cos) * length]
      .map((value) => value.toFixed(1))
      .join(' ');
  const path = `M ${at(0, 0)} Q ${at(0.65, fullness)} ${at(1, 0)} Q ${at(0.65, -fullness)} ${at(0, 0)} Z`;
  return { type: 'fill', colour, path };
};

const stem = (path: string, width = 1.6): PlantShape => ({
  type: 'stroke',
  colour: 'stem',
  path,
  width,
});

const gold = (x: number, y: number, radius: number): PlantShape => ({
  type: 'dot',
  colour: 'gold',
  x,
  y,
  radius,
});

const petals = (colour: keyof PlantColours, turn: number, length: number): PlantShape[] =>
  [0, 1, 2, 3, 4, 5].map((index) => blade(colour, [20, 13], turn + index * 60, length, 0.56));

const MOUND: PlantShape = {
  type: 'fill',
  colour: 'soil',
  path: 'M 6 42 Q 20 33 34 42 Q 20 45 6 42 Z',
};

const GROWN_LEAVES = [
  blade('stem', [19.6, 36], -66, 15),
  blade('leaf', [19.6, 35], 62, 15),
  blade('leaf', [19.2, 30], -50, 11),
  blade('stem', [19.2, 28.5], 52, 10),
];

/** Seed, sprout, young plant, bud and bloom. */
export const PLANTS: Record<PlantStage, PlantShape[]> = {
  0: [blade('gold', [18.8, 40], 22, 7.5, 0.6), MOUND],
  1: [
    stem('M 20 39 Q 19 34 20 30'),
    blade('leaf', [20, 30.5], -58, 9, 0.55),
    blade('leaf', [20, 30.5], 48, 10.5, 0.55),
    MOUND,
  ],
  2: [
    stem('M 20 39 Q 18.5 30 20 21'),
    blade('stem', [19.5, 34.5], -66, 13),
    blade('leaf', [19.4, 32], 62, 13),
    blade('leaf', [19.6, 24], -48, 10),
    blade('leaf', [20, 21.5], 32, 9.5),
    MOUND,
  ],
  3: [
    stem('M 20 39 Q 18 28 20.5 18'),
    ...GROWN_LEAVES,
    blade('petal', [20.5, 19], 6, 15, 0.5),
    blade('petalDeep', [20.5, 19], -16, 13, 0.36),
    blade('petalDeep', [20.5, 19], 28, 13, 0.36),
    MOUND,
  ],
  4: [
    stem('M 20 39 Q 18 28 20 14', 1.8),
    ...GROWN_LEAVES,
    ...petals('petalDeep', 30, 12),
    ...petals('petal', 0, 11.5),
    gold(20, 13, 3),
    gold(4.5, 9, 1),
    gold(35.5, 5.5, 1.2),
    gold(36, 21, 0.8),
    MOUND,
  ],
};

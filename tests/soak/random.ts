import { unsafeUniformIntDistribution } from 'pure-rand/distribution/UnsafeUniformIntDistribution';
import { mersenne } from 'pure-rand/generator/MersenneTwister';

export const createRandom = (seed: number) => {
  const generator = mersenne(seed);
  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    pick: <T>(items: readonly T[]): T => items[between(0, Math.max(items.length - 1, 0))],
  };
};
export type Random = ReturnType<typeof createRandom>;

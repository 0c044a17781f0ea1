import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { BUILT_IN, type BuiltInId } from '@src/core/patterns/builtInPatterns';
import { closeSession, openSession } from '@src/core/session/closeSession';
import { planSession } from '@src/core/session/planSession';
import { CALM_RATINGS, type SessionRecord } from '@src/core/session/session';
import { DEFAULT_SETTINGS } from '@src/core/settings/settings';
import { compileTimeline } from '@src/core/timeline/compileTimeline';

interface Habit {
  id: BuiltInId;
  hour: number;
  percentOfDays: number;
  dropBpm: number;
}

const HABITS: Habit[] = [
  { id: 'coherent', hour: 7, percentOfDays: 60, dropBpm: 10 },
  { id: 'sigh', hour: 11, percentOfDays: 15, dropBpm: 2 },
  { id: 'coherent', hour: 12, percentOfDays: 25, dropBpm: 10 },
  { id: 'box', hour: 14, percentOfDays: 40, dropBpm: 3 },
  { id: 'coherent', hour: 17, percentOfDays: 25, dropBpm: 10 },
  { id: 'calm46', hour: 18, percentOfDays: 30, dropBpm: 6 },
  { id: 'calm47', hour: 19, percentOfDays: 4, dropBpm: 7 },
  { id: 'sleep478', hour: 22, percentOfDays: 55, dropBpm: 7 },
];

const DAYS = 84;

/** Twelve made-up weeks up to `now`. */
export const sampleHistory = (now: Date, newId: () => string): SessionRecord[] => {
  const generator = xoroshiro128plus(478);
  const between = (low: number, high: number): number =>
    unsafeUniformIntDistribution(low, high, generator);

  const practise = ({ id, dropBpm }: Habit, at: Date): SessionRecord => {
    const plan = planSession(BUILT_IN[id], DEFAULT_SETTINGS, at);
    const { totalMs } = compileTimeline(plan);
    const [restingBpm, drop] = [between(68, 80), dropBpm + between(-5, 5) + between(-4, 4)];
    const samples = Array.from({ length: Math.ceil(totalMs / 5000) }, (_, index) => ({
      t: index * 5,
      bpm: Math.round(restingBpm - drop * Math.sqrt((index * 5000) / totalMs)) + between(-1, 1),
    }));
    const end = {
      status: 'completed',
      activeMs: totalMs,
      elapsedMs: totalMs,
      pauseReason: null,
    } as const;
    const { session } = closeSession(openSession(plan, newId(), 'watch', at), end, samples);
    const calmRating = CALM_RATINGS[between(dropBpm > 5 ? 2 : 1, 6)] ?? null;
    return { session: { ...session, calmRating }, samples };
  };

  return Array.from({ length: DAYS }, (_, index) => subDays(now, DAYS - 1 - index)).flatMap(
    (day) => {
      const zeal = between(0, 4) / 2;
      return HABITS.flatMap((habit) => {
        const at = set(day, { hours: habit.hour, minutes: between(0, 50) });
        return between(1, 100) <= habit.percentOfDays * zeal && at < now
          ? [practise(habit, at)]
          : [];
      });
    },
  );
};

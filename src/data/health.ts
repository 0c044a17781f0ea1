import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { NO_FIGURES } from '@src/core/health/figures';
import { ladderOf, NO_LADDER_DAYS } from '@src/core/ladder/ladder';
import type { HealthAccess } from '@src/core/ports/healthSource';
import { suggestPattern, type Suggestion } from '@src/core/suggestion/suggestion';
import { dayKeyOf } from '@src/core/time/days';
import { readFigures } from '@src/state/suggestion';
import { usePhoneRuntime, useRuntime } from '@src/state/useRuntime';

import { keys } from './keys';
import { useTotals } from './sessions';

/** There at once from the time of day, and better when health figures and history arrive. */
export const useSuggestion = (now: Date): Suggestion => {
  const runtime = useRuntime();
  const hour = now.getHours();
  const { data: figures = NO_FIGURES } = useQuery({
    queryKey: keys.figures(dayKeyOf(now), hour),
    queryFn: () => readFigures(runtime),
  });
  const ladder = ladderOf(useTotals().data?.ladderDays ?? NO_LADDER_DAYS);
  return suggestPattern({ ...figures, hour }, ladder.current);
};

export const useHealthAccess = (): UseQueryResult<HealthAccess | null> => {
  const { health } = useRuntime();
  return useQuery({ queryKey: keys.healthAccess, queryFn: health.access });
};

export const useHealthRequest = (): (() => Promise<void>) => {
  const { services, shareFigures } = usePhoneRuntime();
  const client = useQueryClient();
  return async () => {
    await services.health.requestAccess();
    await Promise.all([client.invalidateQueries({ queryKey: keys.health }), shareFigures()]);
  };
};

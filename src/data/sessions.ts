import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { gardenOf, weekOf, type Garden } from '@src/core/garden/garden';
import type { HistoryTotals } from '@src/core/insights/totals';
import type { Session, SessionRecord, SessionRef } from '@src/core/session/session';
import { monthOf, type DayKey, type MonthKey } from '@src/core/time/days';
import { useRuntime } from '@src/state/useRuntime';

import { keys } from './keys';

export const usePractisedMonths = (): UseQueryResult<MonthKey[]> => {
  const { db } = useRuntime();
  return useQuery({ queryKey: keys.months, queryFn: () => db.sessions.months() });
};

export const useMonthSessions = (month: MonthKey): UseQueryResult<Session[]> => {
  const { db } = useRuntime();
  return useQuery({ queryKey: keys.month(month), queryFn: () => db.sessions.inMonth(month) });
};

export const useGarden = (today: DayKey): UseQueryResult<Garden> => {
  const { db } = useRuntime();
  return useQuery({
    queryKey: keys.garden(today),
    queryFn: async () => {
      const months = [...new Set(weekOf(today).map(monthOf))];
      const sessions = await Promise.all(months.map((month) => db.sessions.inMonth(month)));
      return gardenOf(sessions.flat(), today);
    },
  });
};

export const useSessionRecord = (ref: SessionRef): UseQueryResult<SessionRecord | null> => {
  const { db } = useRuntime();
  return useQuery({ queryKey: keys.session(ref.id), queryFn: () => db.sessions.get(ref) });
};

export const useTotals = (): UseQueryResult<HistoryTotals> => {
  const { db } = useRuntime();
  return useQuery({ queryKey: keys.totals, queryFn: () => db.sessions.totals() });
};

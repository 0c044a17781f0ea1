import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { minutesByDay, type Practice } from '../time/dayMinutes';
import { dayKeyOf, startOfKey, type DayKey } from '../time/days';

export type PlantStage = 0 | 1 | 2 | 3 | 4;

/** The minutes at which a plant reaches stages 1 to 4. */
export const STAGE_FROM_MINUTES = [1, 5, 10, 20] as const;

export interface Plot {
  day: DayKey;
  minutes: number;
  stage: PlantStage;
}

export interface Garden {
  /** Monday to Sunday. */
  plots: Plot[];
  totalMinutes: number;
}

export const stageOf = (minutes: number): PlantStage =>
  STAGE_FROM_MINUTES.filter((from) => minutes >= from).length as PlantStage;

export const weekOf = (today: DayKey): DayKey[] => {
  const monday = startOfISOWeek(startOfKey(today));
  return Array.from({ length: 7 }, (_, index) => dayKeyOf(addDays(monday, index)));
};

export const plotOf = (day: DayKey, byDay: Map<DayKey, number>): Plot => {
  const minutes = byDay.get(day) ?? 0;
  return { day, minutes, stage: stageOf(minutes) };
};

export const gardenOf = (sessions: Practice[], today: DayKey): Garden => {
  const byDay = minutesByDay(sessions);
  const plots = weekOf(today).map((day) => plotOf(day, byDay));
  return { plots, totalMinutes: plots.reduce((sum, { minutes }) => sum + minutes, 0) };
};

import { summariseHeart } from '../heart/heartSummary';
import type { Pattern } from '../patterns/pattern';
import { dayKeyOf, type DayKey } from '../time/days';
import { compileTimeline, type TimelinePlan } from '../timeline/compileTimeline';
import { cyclesCompletedAt } from '../timeline/timeline';
import type { Progress } from './progress';
import type { DeviceKind, HrSample, SessionRecord } from './session';

/** What the user chose on the setup screen, with the settings of that moment. */
export interface SessionPlan extends TimelinePlan {
  pattern: Pattern;
  hapticOnly: boolean;
  bedtimeMode: boolean;
}

/** A plan that has been started. */
export interface OpenSession extends SessionPlan {
  id: string;
  device: DeviceKind;
  startedAt: string;
  localDate: DayKey;
  utcOffsetMinutes: number;
}

export const openSession = (
  plan: SessionPlan,
  id: string,
  device: DeviceKind,
  now: Date,
): OpenSession => ({
  ...plan,
  id,
  device,
  startedAt: new Date(now.getTime()).toISOString(),
  localDate: dayKeyOf(now),
  // Subtracted from 0 because negating gives −0 in Greenwich.
  utcOffsetMinutes: 0 - now.getTimezoneOffset(),
});

/** One that was cut off while running or paused counts as ended early. Null samples: access denied. */
export const closeSession = (
  open: OpenSession,
  { status, activeMs, elapsedMs }: Progress,
  samples: HrSample[] | null,
): SessionRecord => {
  const { pattern } = open;
  const activeSeconds = activeMs / 1000;
  return {
    samples: samples ?? [],
    session: {
      id: open.id,
      patternId: pattern.id,
      customPattern: pattern.builtIn ? null : { name: pattern.name, phases: pattern.phases },
      device: open.device,
      startedAt: open.startedAt,
      endedAt: new Date(Date.parse(open.startedAt) + elapsedMs).toISOString(),
      localDate: open.localDate,
      utcOffsetMinutes: open.utcOffsetMinutes,
      activeSeconds,
      plannedCycles: open.cycles,
      completedCycles: cyclesCompletedAt(compileTimeline(open), activeMs),
      hapticOnly: open.hapticOnly,
      bedtimeMode: open.bedtimeMode,
      status: status === 'completed' ? 'completed' : 'ended_early',
      calmRating: null,
      ...summariseHeart(samples, activeSeconds),
    },
  };
};

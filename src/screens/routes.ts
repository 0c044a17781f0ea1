import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Pattern } from '@src/core/patterns/pattern';
import type { SessionRef } from '@src/core/session/session';
import type { DayKey } from '@src/core/time/days';

// Aliases, because React Navigation does not accept an interface as a list of routes.
type PracticeRoutes = {
  Setup: { pattern: Pattern };
  Session: undefined;
  Summary: undefined;
  Lesson: undefined;
};

export type WatchRoutes = PracticeRoutes & { Home: undefined; Garden: undefined };

export type PhoneRoutes = PracticeRoutes & {
  Calendar: undefined;
  Day: { day: DayKey };
  SessionDetail: SessionRef;
  Insights: undefined;
  Settings: undefined;
  Privacy: undefined;
  Breathe: undefined;
  PatternEditor: { pattern?: Pattern };
};

export type WatchScreenProps<Name extends keyof WatchRoutes> = NativeStackScreenProps<
  WatchRoutes,
  Name
>;

export type PhoneScreenProps<Name extends keyof PhoneRoutes> = NativeStackScreenProps<
  PhoneRoutes,
  Name
>;

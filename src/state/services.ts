import type { ComponentType } from 'react';

import type { Clock } from '@src/core/ports/clock';
import type { CuePlayer } from '@src/core/ports/cuePlayer';
import type {
  DeviceLocale,
  LaunchRequests,
  Lifecycle,
  Rotary,
  ScreenLock,
  TimeFieldProps,
  Tones,
} from '@src/core/ports/device';
import type { Files } from '@src/core/ports/files';
import type { HealthSource } from '@src/core/ports/healthSource';
import type { KeyValueStore } from '@src/core/ports/keyValueStore';
import type { ReminderScheduler } from '@src/core/ports/reminderScheduler';
import type { SyncChannel } from '@src/core/ports/syncChannel';

export interface SharedServices {
  storage: KeyValueStore;
  clock: Clock;
  health: HealthSource;
  channel: SyncChannel;
  player: CuePlayer;
  /** Plays the lesson and previews: in the foreground, and with nothing recorded. */
  rehearsalPlayer: CuePlayer;
  lifecycle: Lifecycle;
  screenLock: ScreenLock;
  locale: () => DeviceLocale;
  newId: () => string;
}

export interface PhoneServices extends SharedServices {
  device: 'phone';
  reminders: ReminderScheduler;
  files: Files;
  tones: Tones;
  TimeField: ComponentType<TimeFieldProps>;
  /** From Health Connect: show the privacy page. */
  privacyRequests: LaunchRequests;
  appVersion: string;
}

export interface WatchServices extends SharedServices {
  device: 'watch';
  rotary: Rotary;
  /** From the tile or complication: start the suggested pattern. */
  quickStart: LaunchRequests;
}

/** The outside world, as an entry hands it to a root. */
export type Services = PhoneServices | WatchServices;

/** The watch's screen, in dp. */
export interface WatchFace {
  width: number;
  height: number;
  isRound: boolean;
}

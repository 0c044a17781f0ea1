import type { ComponentType } from 'react';

import type { CuePlayer } from '@src/core/ports/cuePlayer';
import type { TimeFieldProps } from '@src/core/ports/device';
import type { HealthSource } from '@src/core/ports/healthSource';
import type { SyncChannel } from '@src/core/ports/syncChannel';

import type { TaskRuntime } from './android/backgroundTask';

/** `openRuntime` is for work that the system starts with no screen. */
export type StartPhoneParts = (openRuntime: () => Promise<TaskRuntime>) => {
  health: HealthSource;
  channel: SyncChannel;
  player: CuePlayer;
  rehearsalPlayer: CuePlayer;
  TimeField: ComponentType<TimeFieldProps>;
};

/** Written once for iOS and once for Android, so neither bundle holds the other's libraries. */
export const startPhoneParts: StartPhoneParts;

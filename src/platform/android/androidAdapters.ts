import { createTimerPlayer } from '@src/core/player/timerPlayer';
import type { Clock } from '@src/core/ports/clock';
import type { CuePlayer } from '@src/core/ports/cuePlayer';
import type { DeviceLocale } from '@src/core/ports/device';

import type { AndroidModules } from '../../../modules/lulltap-android';
import { createDataLayerChannel, type DataLayerChannel } from './dataLayerChannel';
import { createMotorHaptics } from './motorHaptics';
import { notificationTextsFor } from './notificationTexts';
import { createServicePlayer } from './servicePlayer';

interface AndroidAdapters {
  player: CuePlayer;
  rehearsalPlayer: CuePlayer;
  channel: DataLayerChannel;
}

/** The services that an Android phone and a Wear OS watch have in common. */
export const createAndroidAdapters = (
  modules: AndroidModules,
  { clock, locale }: { clock: Clock; locale: () => DeviceLocale },
): AndroidAdapters => ({
  player: createServicePlayer(modules, () => notificationTextsFor(locale())),
  rehearsalPlayer: createTimerPlayer({
    clock,
    haptics: createMotorHaptics(modules.player),
    playsInBackground: false,
  }),
  channel: createDataLayerChannel(modules.link),
});

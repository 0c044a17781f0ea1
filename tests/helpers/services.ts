import { createEmitter } from '@src/core/events/emitter';
import { createTimerPlayer } from '@src/core/player/timerPlayer';

import { createMemoryStore } from '../../dev/standIns/memoryStore';

export const nothing = async () => null;

/** A device with no screen, whose health store is open and empty. */
export const plainServices = (device, clock, channel, play = nothing) => {
  const player = () =>
    createTimerPlayer({ clock, haptics: { play }, playsInBackground: device === 'watch' });
  return {
    device,
    clock,
    channel,
    storage: createMemoryStore(),
    player: player(),
    rehearsalPlayer: player(),
    health: {
      authorization: async () => 'granted',
      heartRateSamples: nothing,
      hrvLatest24h: nothing,
      hrvMedian14d: nothing,
      sleepHours: nothing,
      activeKcal: nothing,
    },
    lifecycle: { ...createEmitter(), presence: () => 'active' },
    newId: () => crypto.randomUUID(),
  };
};

import type { PermissionResponse, PermissionStatus } from 'expo';

import { createTimerPlayer } from '@src/core/player/timerPlayer';
import type { HeartReading } from '@src/core/ports/healthSource';
import { systemClock } from '@src/platform/systemClock';

import type {
  Arrival,
  LulltapLink,
  LulltapPermissions,
  LulltapPlayer,
  Peer,
  ServiceRun,
  Waveform,
} from '../../modules/lulltap-android';
import type { AndroidEvents } from './androidEvents';

/** Built on the TypeScript player, which `npm run test:wear` shows the Kotlin one to match. */
export const createPlayerModule = (events: AndroidEvents) => {
  const taps: { atMs: number; waveform?: Waveform }[] = [];
  const readings: HeartReading[] = [];
  let held: ServiceRun | undefined;
  const scheduler = createTimerPlayer({
    clock: systemClock,
    playsInBackground: true,
    haptics: {
      play: async (cue) => {
        const waveform = held?.cues.find(({ atMs }) => atMs === cue.atMs)?.waveform;
        taps.push({ atMs: Date.now(), waveform });
      },
    },
  });
  scheduler.subscribe((report) => events.emit('onReport', report));

  const module: LulltapPlayer = {
    addListener: events.addListener,
    start: (run) => {
      held = run;
      const cues = run.cues.map((cue) => ({
        ...cue,
        kind: cue.reportAs ?? 'tick',
        strengthPercent: 0,
      }));
      return scheduler.start({ ...run, cues });
    },
    pause: scheduler.pause,
    resume: scheduler.resume,
    end: scheduler.end,
    snapshot: scheduler.snapshot,
    releaseRun: (runId) => {
      scheduler.release(runId);
      if (!scheduler.snapshot()) readings.length = 0;
    },
    readings: async () => [...readings],
    hasAmplitudeControl: () => true,
    vibrate: async (waveform) => taps.push({ atMs: Date.now(), waveform }) > 0,
  };
  return { module, taps, readings };
};

export const createLinkModule = (events: AndroidEvents, peers: Peer[] = []) => {
  const inbox = new Map<string, Arrival>();
  const world = { known: peers, reachable: peers };
  const send = jest.fn<Promise<void>, [peerId: string, message: string]>(async () => undefined);
  let count = 0;

  const module: LulltapLink = {
    addListener: events.addListener,
    send,
    knownPeers: async () => world.known,
    reachablePeers: async () => world.reachable,
    arrivalIds: async () => [...inbox.keys()],
    readArrival: async (id) => inbox.get(id) ?? Promise.reject(new Error('No such file')),
    removeArrival: async (id) => void inbox.delete(id),
  };
  const arrive = (peerId: string, message: string) => {
    inbox.set(String((count += 1)), { peerId, message });
    events.emit('onArrival');
  };
  return { module, world, inbox, send, arrive };
};

export const createPermissionsModule = (answer: 'granted' | 'denied') => {
  const asked: string[] = [];
  const check = async (permission: string): Promise<PermissionResponse> => {
    const status = (asked.includes(permission) ? answer : 'undetermined') as PermissionStatus;
    return { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
  };
  const module: LulltapPermissions = {
    check,
    request: (permission) => {
      asked.push(permission);
      return check(permission);
    },
  };
  return { module, asked };
};

import * as Audio from 'expo-audio';
import { nanoid } from 'nanoid';
import { createStore, type StoreApi } from 'zustand';

import { createEmitter, type Emitter } from '@src/core/events/emitter';
import { createTimerPlayer } from '@src/core/player/timerPlayer';
import type { Clock } from '@src/core/ports/clock';
import type { CuePlayer } from '@src/core/ports/cuePlayer';
import type { AppPresence } from '@src/core/ports/device';
import type { DeviceKind } from '@src/core/session/session';
import type { Cue } from '@src/core/timeline/timeline';
import { systemClock } from '@src/platform/systemClock';
import { TONE_ASSETS } from '@src/platform/tones/toneAssets';
import { createTones } from '@src/platform/tones/tones';
import type { PhoneServices, SharedServices, WatchServices } from '@src/state/services';

import { version } from '../package.json';
import { CLOCK_SPEEDS, conditions, LANGUAGES, useConditions, type Conditions } from './conditions';
import { createAdjustableClock } from './standIns/adjustableClock';
import { createBrowserFiles } from './standIns/browserFiles';
import { BrowserTimeField } from './standIns/BrowserTimeField';
import { createScriptedHealth } from './standIns/health';
import { createHeartSensor } from './standIns/heartSensor';
import { createMemoryLink } from './standIns/memoryLink';
import { createClockReminders } from './standIns/reminders';
import { click } from './standIns/sounds';
import { createPrefixedStorage } from './standIns/storage';

export interface Tap {
  device: DeviceKind;
  cue: Cue;
  /** Since Start, as measured. */
  seconds: number;
}

/** What the devices do outside their screens. */
interface Signs {
  taps: Tap[];
  banner: { title: string; body: string } | null;
  awakeHolds: Record<DeviceKind, number>;
}

/** Two devices made of stand-ins, joined by the in-memory link. */
export interface Rig {
  phone: PhoneServices;
  watch: WatchServices;
  signs: StoreApi<Signs>;
  crown: Emitter<number>;
  complication: Emitter<void>;
}

const loggingPlayer = (device: DeviceKind, clock: Clock, signs: StoreApi<Signs>): CuePlayer => {
  let startMs = 0;
  const play = (cue: Cue): Promise<void> => {
    if (conditions().areHapticsFailing) return Promise.reject(new Error('The motor is failing.'));
    const tap = { device, cue, seconds: (clock.monotonicMs() - startMs) / 1000 };
    signs.setState(({ taps }) => ({ taps: [...taps, tap] }));
    if (conditions().isClicking) click(cue.kind, cue.strengthPercent);
    return Promise.resolve();
  };
  // The phone is an iPhone, which cannot tap while locked.
  const player = createTimerPlayer({
    clock,
    haptics: { play },
    playsInBackground: device === 'watch',
  });
  return {
    ...player,
    start: (run) => {
      signs.setState({ taps: [] });
      startMs = clock.monotonicMs();
      return player.start(run);
    },
  };
};

export const createRig = (): Rig => {
  const clock = createAdjustableClock(systemClock);
  const link = createMemoryLink();
  const signs = createStore<Signs>(() => ({
    taps: [],
    banner: null,
    awakeHolds: { phone: 0, watch: 0 },
  }));
  const [crown, complication] = [createEmitter<number>(), createEmitter()];

  const follow = ({ clockSpeed, clockOffsetMs, isLinkUp }: Conditions): void => {
    clock.adjust(CLOCK_SPEEDS[clockSpeed], clockOffsetMs);
    link.setConnected(isLinkUp);
  };
  follow(conditions());
  useConditions.subscribe(follow);

  const showBanner = (banner: Signs['banner']): void => signs.setState({ banner });
  const openSettings = (): Promise<void> => {
    showBanner({ title: 'System settings', body: 'On this page, the controls stand in for them.' });
    return Promise.resolve();
  };

  const shared = (
    device: DeviceKind,
    inFront: 'isPhoneUnlocked' | 'isWristRaised',
  ): SharedServices => {
    const player = loggingPlayer(device, clock, signs);
    const presence = (): AppPresence => (conditions()[inFront] ? 'active' : 'background');
    const addHold = (by: number): void =>
      signs.setState(({ awakeHolds }) => ({
        awakeHolds: { ...awakeHolds, [device]: awakeHolds[device] + by },
      }));
    return {
      clock,
      player,
      rehearsalPlayer: loggingPlayer(device, clock, signs),
      storage: createPrefixedStorage(`${device}:`),
      channel: link[device],
      health: createScriptedHealth(
        createHeartSensor(`sensor-${device}`, clock, player),
        openSettings,
      ),
      // A control is changed outside the app, so the app hears of it as of a return from elsewhere.
      lifecycle: {
        presence,
        subscribe: (listener) => useConditions.subscribe(() => listener(presence())),
      },
      screenLock: {
        hold: () => {
          addHold(1);
          return () => addHold(-1);
        },
      },
      locale: () => {
        const chosen = LANGUAGES[conditions().language];
        return {
          languageTags: chosen ? [chosen] : [...navigator.languages],
          uses24HourClock: null,
        };
      },
      newId: () => nanoid(),
    };
  };

  return {
    signs,
    crown,
    complication,
    watch: {
      ...shared('watch', 'isWristRaised'),
      device: 'watch',
      rotary: crown,
      quickStart: complication,
    },
    phone: {
      ...shared('phone', 'isPhoneUnlocked'),
      device: 'phone',
      reminders: createClockReminders(clock, showBanner, openSettings),
      files: createBrowserFiles(),
      tones: createTones(Audio, TONE_ASSETS),
      TimeField: BrowserTimeField,
      privacyRequests: createEmitter(),
      appVersion: version,
    },
  };
};

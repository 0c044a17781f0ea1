import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { NO_FIGURES, type HealthFigures } from '@src/core/health/figures';
import type { WatchFace } from '@src/state/services';

import type { Recording } from './recording';

export const WATCH_FACES = {
  'Round, 227 dp': { width: 227, height: 227, isRound: true },
  'Round, 192 dp': { width: 192, height: 192, isRound: true },
  'Square, 227 dp': { width: 227, height: 227, isRound: false },
  'Square, 192 dp': { width: 192, height: 192, isRound: false },
} satisfies Record<string, WatchFace>;

export const PHONE_SIZES = {
  '375 dp': { width: 375, height: 760 },
  '320 dp': { width: 320, height: 600 },
};

export const LANGUAGES = { Browser: null, English: 'en-US', Português: 'pt-PT' };

export const CLOCK_SPEEDS = { '1×': 1, '5×': 5, '20×': 20, '60×': 60 };

/** The state of the world around the two apps, as the controls set it. */
export interface Conditions extends HealthFigures {
  isLinkUp: boolean;
  hasHealthAccess: boolean;
  hasNotifications: boolean;
  isWristRaised: boolean;
  isPhoneUnlocked: boolean;
  isClicking: boolean;
  hasLargeText: boolean;
  areWritesFailing: boolean;
  areReadsFailing: boolean;
  areHapticsFailing: boolean;
  isReminderRefused: boolean;
  isSensorSilent: boolean;
  watchFace: keyof typeof WATCH_FACES;
  phoneSize: keyof typeof PHONE_SIZES;
  language: keyof typeof LANGUAGES;
  clockSpeed: keyof typeof CLOCK_SPEEDS;
  clockOffsetMs: number;
  recording: Recording | null;
}

const AT_FIRST: Conditions = {
  ...NO_FIGURES,
  hrvMedianMs: 50,
  isLinkUp: true,
  hasHealthAccess: true,
  hasNotifications: true,
  isWristRaised: true,
  isPhoneUnlocked: true,
  isClicking: false,
  hasLargeText: false,
  areWritesFailing: false,
  areReadsFailing: false,
  areHapticsFailing: false,
  isReminderRefused: false,
  isSensorSilent: false,
  watchFace: 'Round, 227 dp',
  phoneSize: '375 dp',
  language: 'Browser',
  clockSpeed: '1×',
  clockOffsetMs: 0,
  recording: null,
};

export const useConditions = create<Conditions>()(persist(() => AT_FIRST, { name: 'conditions' }));

export const conditions = (): Conditions => useConditions.getState();

export const setConditions = (patch: Partial<Conditions>): void =>
  void useConditions.setState(patch);

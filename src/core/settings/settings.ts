export const GUIDANCE_LEVELS = ['always', 'fading', 'phasesOnly'] as const;
export type Guidance = (typeof GUIDANCE_LEVELS)[number];

export const TAP_STRENGTHS = ['soft', 'medium', 'strong'] as const;
export type TapStrength = (typeof TAP_STRENGTHS)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** What the user chose. Times are "HH:mm". `lastSyncAt` is each device's own: see `SyncStatus`. */
export interface Settings {
  reminderOn: boolean;
  reminderTime: string;
  bedtimeOn: boolean;
  bedtimeStart: string;
  guidance: Guidance;
  tapStrength: TapStrength;
  tonesOn: boolean;
  theme: ThemeChoice;
  wasLessonOffered: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  reminderOn: false,
  reminderTime: '21:00',
  bedtimeOn: true,
  bedtimeStart: '21:00',
  guidance: 'always',
  tapStrength: 'medium',
  tonesOn: false,
  theme: 'system',
  wasLessonOffered: false,
};

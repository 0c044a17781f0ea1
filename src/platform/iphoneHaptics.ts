import type * as ExpoHaptics from 'expo-haptics';

import type { Clock } from '@src/core/ports/clock';
import type { Haptics } from '@src/core/ports/cuePlayer';
import type { CueKind } from '@src/core/timeline/timeline';

export type HapticsLibrary = Pick<
  typeof ExpoHaptics,
  'ImpactFeedbackStyle' | 'impactAsync' | 'selectionAsync'
>;

type Impact = keyof typeof ExpoHaptics.ImpactFeedbackStyle;
type Texture = 'plain' | 'sharp' | 'blurred';

interface Rhythm {
  texture: Texture;
  /** The waits between impacts. */
  gapsMs: number[];
}

// iOS offers single impacts only: a long tap is a run of them, too close to be told apart.
const RHYTHMS: Record<Exclude<CueKind, 'tick'>, Rhythm> = {
  inhale: { texture: 'plain', gapsMs: [] },
  inhale2: { texture: 'sharp', gapsMs: [] },
  hold: { texture: 'plain', gapsMs: [160] },
  holdEmpty: { texture: 'plain', gapsMs: [160] },
  exhale: { texture: 'blurred', gapsMs: [40, 40, 40, 40, 40, 40, 40] },
  finish: { texture: 'plain', gapsMs: [300, 300] },
};

/** Past this, the app was stalled or away, and the rest of a rhythm would feel like a new cue. */
const MAX_LATE_MS = 250;

// An impact has no strength of its own, so strength chooses among the five kinds.
const impactsAt = (strengthPercent: number): Record<Texture, Impact> => {
  if (strengthPercent > 85) return { plain: 'Heavy', sharp: 'Rigid', blurred: 'Medium' };
  if (strengthPercent > 60) return { plain: 'Medium', sharp: 'Rigid', blurred: 'Light' };
  if (strengthPercent > 35) return { plain: 'Light', sharp: 'Rigid', blurred: 'Soft' };
  return { plain: 'Soft', sharp: 'Light', blurred: 'Soft' };
};

export const createIphoneHaptics = (haptics: HapticsLibrary, clock: Clock): Haptics => ({
  play: async ({ kind, strengthPercent }) => {
    // The faintest thing that an iPhone can play.
    if (kind === 'tick') return haptics.selectionAsync();

    const { texture, gapsMs } = RHYTHMS[kind];
    const style = haptics.ImpactFeedbackStyle[impactsAt(strengthPercent)[texture]];
    await haptics.impactAsync(style);
    for (const gapMs of gapsMs) {
      const dueMs = clock.monotonicMs() + gapMs;
      await new Promise<void>((resolve) => clock.setTimer(resolve, gapMs));
      if (clock.monotonicMs() - dueMs > MAX_LATE_MS) return;
      await haptics.impactAsync(style);
    }
  },
});

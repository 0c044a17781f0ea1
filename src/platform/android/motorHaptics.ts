import type { Haptics } from '@src/core/ports/cuePlayer';

import type { LulltapPlayer } from '../../../modules/lulltap-android';
import { waveformOf } from './waveforms';

export const createMotorHaptics = (
  motor: Pick<LulltapPlayer, 'vibrate' | 'hasAmplitudeControl'>,
): Haptics => ({
  play: async (cue) => {
    const wasPlayed = await motor.vibrate(waveformOf(cue, motor.hasAmplitudeControl()));
    if (!wasPlayed) throw new Error('This device has no vibration motor.');
  },
});

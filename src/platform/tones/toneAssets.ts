import exhale from '../../../assets/tones/exhale.wav';
import finish from '../../../assets/tones/finish.wav';
import hold from '../../../assets/tones/hold.wav';
import inhale from '../../../assets/tones/inhale.wav';
import inhale2 from '../../../assets/tones/inhale2.wav';
import type { ToneAssets } from './tones';

export const TONE_ASSETS: ToneAssets = { inhale, inhale2, hold, holdEmpty: hold, exhale, finish };

import type { Cue, CueKind } from '@src/core/timeline/timeline';

import type { Waveform } from '../../../modules/lulltap-android';

/** An amplitude of 0 is a rest. */
type Span = readonly [ms: number, fullAmplitude: number];

const DOUBLE_TAP: Span[] = [
  [45, 210],
  [120, 0],
  [45, 210],
];

const SHAPES: Record<CueKind, Span[]> = {
  inhale: [[70, 220]],
  inhale2: [[40, 255]],
  hold: DOUBLE_TAP,
  holdEmpty: DOUBLE_TAP,
  exhale: [[380, 170]],
  tick: [[22, 110]],
  finish: [
    [110, 120],
    [130, 0],
    [110, 170],
    [130, 0],
    [300, 220],
  ],
};

/** Strength scales down to this and no further, so that a faded tap still moves the motor. */
const FAINTEST_AMPLITUDE = 30;
const SHORTEST_SHARE = 0.5;

/** A motor without amplitude control plays everything at full power, so there softer is shorter. */
export const waveformOf = (
  { kind, strengthPercent }: Pick<Cue, 'kind' | 'strengthPercent'>,
  hasAmplitudeControl: boolean,
): Waveform => {
  const scaled = (least: number, most: number): number =>
    Math.round(least + ((most - least) * strengthPercent) / 100);
  return {
    timingsMs: SHAPES[kind].map(([ms, full]) =>
      hasAmplitudeControl || full === 0 ? ms : scaled(ms * SHORTEST_SHARE, ms),
    ),
    amplitudes: SHAPES[kind].map(([, full]) => (full === 0 ? 0 : scaled(FAINTEST_AMPLITUDE, full))),
  };
};

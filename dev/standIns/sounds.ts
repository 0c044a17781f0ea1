import type { CueKind } from '@src/core/timeline/timeline';

/** Each pulse as its start and its length, in seconds. */
const PULSES: Record<CueKind, { starts: number[]; length: number }> = {
  inhale: { starts: [0], length: 0.09 },
  inhale2: { starts: [0], length: 0.04 },
  hold: { starts: [0, 0.16], length: 0.08 },
  holdEmpty: { starts: [0, 0.16], length: 0.08 },
  exhale: { starts: [0], length: 0.5 },
  tick: { starts: [0], length: 0.015 },
  finish: { starts: [0, 0.14, 0.28, 0.42], length: 0.08 },
};

let context: AudioContext | undefined;

/** A tap, for the ear. */
export const click = (kind: CueKind, strengthPercent: number): void => {
  context ??= new AudioContext();
  const { starts, length } = PULSES[kind];
  for (const start of starts) {
    const at = context.currentTime + start;
    const buzz = new OscillatorNode(context, { type: 'triangle', frequency: 190 });
    const volume = new GainNode(context);
    volume.gain.setValueAtTime(strengthPercent / 200, at).linearRampToValueAtTime(0, at + length);
    buzz.connect(volume).connect(context.destination);
    buzz.start(at);
    buzz.stop(at + length);
  }
};

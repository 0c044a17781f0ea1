import { CUE_KINDS, type CueKind } from '@src/core/timeline/timeline';
import { createMotorHaptics } from '@src/platform/android/motorHaptics';
import { waveformOf } from '@src/platform/android/waveforms';

const STRENGTHS = Array.from({ length: 100 }, (_, index) => index + 1);
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

describe.each([true, false])('with amplitude control: %s', (hasControl) => {
  const pulses = (kind: CueKind, strengthPercent: number) => {
    const { timingsMs, amplitudes } = waveformOf({ kind, strengthPercent }, hasControl);
    return timingsMs.flatMap((ms, index) =>
      amplitudes[index] ? [{ ms, power: hasControl ? amplitudes[index] : 255 }] : [],
    );
  };
  const energy = (kind: CueKind, strength: number) =>
    sum(pulses(kind, strength).map(({ ms, power }) => ms * power));

  it('gives Android only waveforms that it accepts', () => {
    for (const kind of CUE_KINDS) {
      for (const strengthPercent of STRENGTHS) {
        const { timingsMs, amplitudes } = waveformOf({ kind, strengthPercent }, hasControl);

        expect(amplitudes).toHaveLength(timingsMs.length);
        expect(timingsMs.every((ms) => Number.isInteger(ms) && ms > 0)).toBe(true);
        expect(amplitudes.every((a) => Number.isInteger(a) && a >= 0 && a <= 255)).toBe(true);
      }
    }
  });

  it('keeps the cues apart at every strength', () => {
    for (const strength of STRENGTHS) {
      const count = (kind: CueKind) => pulses(kind, strength).length;
      const ms = (kind: CueKind) => sum(pulses(kind, strength).map((pulse) => pulse.ms));

      expect(Object.fromEntries(CUE_KINDS.map((kind) => [kind, count(kind)]))).toEqual({
        inhale: 1,
        inhale2: 1,
        hold: 2,
        holdEmpty: 2,
        exhale: 1,
        tick: 1,
        finish: 3,
      });
      expect(ms('tick')).toBeLessThan(ms('inhale2'));
      expect(ms('inhale2')).toBeLessThan(ms('inhale'));
      expect(ms('exhale')).toBeGreaterThan(4 * ms('inhale'));
    }
  });

  it.each(CUE_KINDS)('makes a softer %s softer', (kind) => {
    expect(energy(kind, 50)).toBeLessThan(energy(kind, 75));
    expect(energy(kind, 75)).toBeLessThan(energy(kind, 100));
  });

  it('ends each tap within the shortest phase, so that the next does not cut it off', () => {
    for (const kind of CUE_KINDS.filter((each) => each !== 'finish')) {
      expect(sum(waveformOf({ kind, strengthPercent: 100 }, hasControl).timingsMs)).toBeLessThan(
        500,
      );
    }
  });
});

describe('the motor', () => {
  const cue = { kind: 'hold', atMs: 0, staleAtMs: 1, strengthPercent: 50 } as const;

  it('plays the waveform that a session would', async () => {
    const vibrate = jest.fn(async () => true);
    await createMotorHaptics({ vibrate, hasAmplitudeControl: () => false }).play(cue);

    expect(vibrate.mock.calls).toEqual([[waveformOf(cue, false)]]);
  });

  it('rejects when there is none', async () => {
    const motor = { vibrate: async () => false, hasAmplitudeControl: () => false };

    await expect(createMotorHaptics(motor).play(cue)).rejects.toThrow('no vibration motor');
  });
});

import fc from 'fast-check';

import { clearCutoffMs } from '@src/core/sync/clearCutoff';

import { DAY_MS, HOUR_MS, START_MS } from '../../helpers/db/records';

const tripOf = (offsetMs: number, outMs: number, backMs: number) => {
  const askedAtMs = START_MS + HOUR_MS;
  return {
    askedAtMs,
    repliedAtMs: askedAtMs + outMs + offsetMs,
    arrivedAtMs: askedAtMs + outMs + backMs,
  };
};
const pressWith = (...offsetsMs: number[]) => ({ pressedAtMs: START_MS, offsetsMs });

describe('the cutoff of Delete all', () => {
  it('never falls after the press, whatever the offset and the delays', () => {
    const [offsets, delays] = [fc.integer({ min: -DAY_MS, max: DAY_MS }), fc.nat(DAY_MS)];
    fc.assert(
      fc.property(offsets, fc.array(delays), delays, delays, (offsetMs, earlier, outMs, backMs) => {
        const press = pressWith(...earlier.map((delayMs) => offsetMs - delayMs));
        expect(clearCutoffMs(press, tripOf(offsetMs, outMs, backMs))).toBeLessThanOrEqual(
          START_MS + offsetMs,
        );
      }),
      { seed: 1 },
    );
  });

  it('is exact though the reply is hours late, if one earlier message was prompt', () => {
    const press = pressWith(DAY_MS, DAY_MS - 5 * HOUR_MS);
    expect(clearCutoffMs(press, tripOf(DAY_MS, HOUR_MS, 7 * HOUR_MS))).toBe(START_MS + DAY_MS);
  });

  it('takes the earlier reading when the watch was set forward or back', () => {
    expect(clearCutoffMs(pressWith(0), tripOf(DAY_MS, 0, 0))).toBe(START_MS);
    expect(clearCutoffMs(pressWith(0), tripOf(-DAY_MS, 0, 0))).toBe(START_MS - DAY_MS);
  });

  it('keeps everything when the phone now reads earlier than the press', () => {
    expect(clearCutoffMs({ pressedAtMs: START_MS + DAY_MS, offsetsMs: [0] }, tripOf(0, 0, 0))).toBe(
      0,
    );
  });
});

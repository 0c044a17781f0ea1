import { ImpactFeedbackStyle } from 'expo-haptics';

import { CUE_KINDS, type CueKind } from '@src/core/timeline/timeline';
import { createIphoneHaptics, type HapticsLibrary } from '@src/platform/iphoneHaptics';
import { systemClock } from '@src/platform/systemClock';

const SHORTEST_PHASE_MS = 500;

const start = (kind: CueKind, strengthPercent: number, clock = systemClock) => {
  const startMs = Date.now();
  const pulses: { atMs: number; style?: string }[] = [];
  const note = async (style?: string) => void pulses.push({ atMs: Date.now() - startMs, style });
  const library: HapticsLibrary = {
    ImpactFeedbackStyle,
    impactAsync: note,
    selectionAsync: () => note('selection'),
  };
  void createIphoneHaptics(library, clock).play({ kind, strengthPercent, atMs: 0, staleAtMs: 1 });
  return pulses;
};

const feel = async (kind: CueKind, strengthPercent = 75) => {
  const pulses = start(kind, strengthPercent);
  await jest.runAllTimersAsync();
  return pulses;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('inhale is one tap, hold is two, and exhale is one unbroken run', async () => {
  expect(await feel('inhale')).toEqual([{ atMs: 0, style: 'medium' }]);
  expect((await feel('hold')).map(({ atMs }) => atMs)).toEqual([0, 160]);
  expect(await feel('holdEmpty')).toEqual(await feel('hold'));
  expect((await feel('exhale')).map(({ atMs }) => atMs)).toEqual([
    0, 40, 80, 120, 160, 200, 240, 280,
  ]);
});

test.each([1, 35, 50, 75, 100])('at %d%% all cues but the two holds differ', async (percent) => {
  const feels = new Set<string>();
  for (const kind of CUE_KINDS) feels.add(JSON.stringify(await feel(kind, percent)));
  expect(feels.size).toBe(CUE_KINDS.length - 1);
});

test.each([
  [25, 'soft'],
  [50, 'light'],
  [75, 'medium'],
  [100, 'heavy'],
])('a tap at %d%% is %s', async (percent, style) => {
  expect(await feel('inhale', percent)).toMatchObject([{ style }]);
});

test.each(CUE_KINDS.filter((kind) => kind !== 'finish'))(
  '%s ends within the shortest phase',
  async (kind) => {
    expect((await feel(kind)).at(-1)?.atMs).toBeLessThan(SHORTEST_PHASE_MS);
  },
);

test('after a stall, the rest of a cue is dropped', async () => {
  let stallMs = 0;
  const pulses = start('hold', 75, { ...systemClock, monotonicMs: () => Date.now() + stallMs });
  await jest.advanceTimersByTimeAsync(100);
  stallMs = 8000;
  await jest.runAllTimersAsync();
  expect(pulses).toHaveLength(1);
});

test.each(CUE_KINDS)('%s rejects when the phone cannot tap', async (kind) => {
  const fail = () => Promise.reject(new Error('Not available'));
  const library = { ImpactFeedbackStyle, impactAsync: fail, selectionAsync: fail };
  const cue = { kind, strengthPercent: 75, atMs: 0, staleAtMs: 1 };
  await expect(createIphoneHaptics(library, systemClock).play(cue)).rejects.toThrow(
    'Not available',
  );
});

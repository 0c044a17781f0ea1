import fs from 'node:fs';
import path from 'node:path';
import { setImmediate as settle } from 'node:timers/promises';

import type { CueKind } from '@src/core/timeline/timeline';
import { type AudioLibrary, createTones } from '@src/platform/tones/tones';

const ASSETS = { inhale: 1, inhale2: 2, hold: 3, holdEmpty: 3, exhale: 4, finish: 5 };
const FOLDER = path.join(__dirname, '../../../assets/tones');

const setUp = () => {
  const calls: string[] = [];
  const audio = {
    setAudioModeAsync: jest.fn(
      async (mode): Promise<void> => void calls.push(mode.interruptionMode!),
    ),
    createAudioPlayer: (asset) => {
      calls.push(`load ${asset}`);
      return {
        play: () => calls.push(`play ${asset}`),
        seekTo: async (seconds) => void calls.push(`seek ${asset} to ${seconds}`),
      };
    },
  } satisfies AudioLibrary;
  const tones = createTones(audio, ASSETS);
  const play = async (...kinds: CueKind[]) => {
    for (const kind of kinds) await settle(tones.play(kind));
  };
  return { audio, calls, play };
};

test('audio is untouched until a tone plays, and a tick has none', async () => {
  const { calls, play } = setUp();
  await play('tick');
  expect(calls).toEqual([]);
});

test('mixing is set before the first tone, and a tone that played is rewound, not reloaded', async () => {
  const { calls, play } = setUp();
  await play('hold', 'exhale', 'holdEmpty');
  expect(calls).toEqual([
    'mixWithOthers',
    'load 3',
    'play 3',
    'load 4',
    'play 4',
    'seek 3 to 0',
    'play 3',
  ]);
});

test('a tone that cannot mix stays silent, and the next one tries again', async () => {
  const { audio, calls, play } = setUp();
  audio.setAudioModeAsync.mockRejectedValueOnce(new Error('The session is busy'));
  await play('inhale', 'exhale');
  expect(calls).toEqual(['mixWithOthers', 'load 4', 'play 4']);
});

test.each(fs.readdirSync(FOLDER))('%s is audible, soft, and has no click at either end', (name) => {
  const pcm = fs.readFileSync(path.join(FOLDER, name)).subarray(44);
  const levels = Array.from(
    { length: pcm.length / 2 },
    (_, i) => Math.abs(pcm.readInt16LE(i * 2)) / 0x8000,
  );
  const peak = (some: number[]) => some.reduce((a, b) => Math.max(a, b));
  expect(peak(levels)).toBeGreaterThan(0.1);
  expect(peak(levels)).toBeLessThan(0.5);
  expect(peak([...levels.slice(0, 20), ...levels.slice(-20)])).toBeLessThan(0.001);
});

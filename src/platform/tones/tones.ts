import type * as Audio from 'expo-audio';

import type { Tones } from '@src/core/ports/device';
import type { CueKind } from '@src/core/timeline/timeline';

type Player = Pick<Audio.AudioPlayer, 'play' | 'seekTo'>;

export interface AudioLibrary extends Pick<typeof Audio, 'setAudioModeAsync'> {
  createAudioPlayer: (...args: Parameters<typeof Audio.createAudioPlayer>) => Player;
}

/** Ticks are only ever felt. */
export type ToneAssets = Record<Exclude<CueKind, 'tick'>, number>;

// Tones are off until asked for, so they also sound on a phone that is silenced for the night.
const MODE: Partial<Audio.AudioMode> = {
  interruptionMode: 'mixWithOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

/** Leaves the phone's audio alone until the first tone. */
export const createTones = (audio: AudioLibrary, assets: ToneAssets): Tones => {
  const players = new Map<number, Player>();

  const sound = async (asset: number): Promise<void> => {
    if (players.size === 0) await audio.setAudioModeAsync(MODE);
    const known = players.get(asset);
    // A player that has finished stays at its end.
    await known?.seekTo(0);
    const player = known ?? audio.createAudioPlayer(asset);
    players.set(asset, player);
    player.play();
  };

  return {
    play: (kind) => {
      // A tone only doubles a tap, so the session goes on without one that fails.
      if (kind !== 'tick') sound(assets[kind]).catch(() => undefined);
    },
  };
};

import type * as KeepAwake from 'expo-keep-awake';

import type { ScreenLock } from '@src/core/ports/device';

export type KeepAwakeLibrary = Pick<
  typeof KeepAwake,
  'activateKeepAwakeAsync' | 'deactivateKeepAwake'
>;

// Both calls reject on Android when the activity is gone, and then there is no screen to keep.
const ignore = (): void => undefined;

export const createScreenLock = (keepAwake: KeepAwakeLibrary): ScreenLock => {
  let holds = 0;
  return {
    hold: () => {
      holds += 1;
      const tag = `hold-${holds}`;
      const held = keepAwake.activateKeepAwakeAsync(tag).catch(ignore);
      return () => void held.then(() => keepAwake.deactivateKeepAwake(tag)).catch(ignore);
    },
  };
};

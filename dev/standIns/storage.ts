import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@src/core/ports/keyValueStore';

import { conditions } from '../conditions';

const unless = <T>(isFailing: boolean, act: () => Promise<T>): Promise<T> =>
  isFailing ? Promise.reject(new Error('Storage is failing.')) : act();

/** The real AsyncStorage, shared between the two devices by a prefix. */
export const createPrefixedStorage = (prefix: string): KeyValueStore => ({
  getItem: (key) => unless(conditions().areReadsFailing, () => AsyncStorage.getItem(prefix + key)),
  setItem: (key, value) =>
    unless(conditions().areWritesFailing, () => AsyncStorage.setItem(prefix + key, value)),
  multiRemove: (keys) =>
    unless(conditions().areWritesFailing, () =>
      AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
    ),
  getAllKeys: async () => {
    const keys = await unless(conditions().areReadsFailing, () => AsyncStorage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  },
});

import type { KeyValueStore } from '@src/core/ports/keyValueStore';

import { parseJson, type Schema } from '../schemas/json';
import { PREFIXES } from './keys';

/** Validated JSON over the key-value store. */
export interface Values {
  /** Null if absent, or if unreadable: then it is set aside, once `beforeLoss` has run. */
  read: <T>(key: string, schema: Schema<T>, beforeLoss?: () => Promise<void>) => Promise<T | null>;
  write: (key: string, value: unknown) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  keysUnder: (prefix: string) => Promise<string[]>;
}

const retriedOnce = (write: () => Promise<void>): Promise<void> => write().catch(write);

export const createValues = (
  storage: KeyValueStore,
  newId: () => string,
  onSetAside: () => void,
): Values => {
  const writeText = (key: string, text: string): Promise<void> =>
    retriedOnce(() => storage.setItem(key, text));
  const remove: Values['remove'] = (keys) => retriedOnce(() => storage.multiRemove(keys));

  return {
    read: async (key, schema, beforeLoss) => {
      const text = await storage.getItem(key);
      if (text === null) return null;
      const value = parseJson(text, schema);
      if (value !== null) return value;

      await writeText(`${PREFIXES.setAside}${key}/${newId()}`, text);
      await beforeLoss?.();
      await remove([key]);
      onSetAside();
      return null;
    },
    write: (key, value) => writeText(key, JSON.stringify(value)),
    remove,
    keysUnder: async (prefix) =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort(),
  };
};

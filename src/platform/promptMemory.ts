import type { KeyValueStore } from '@src/core/ports/keyValueStore';

export interface PromptMemory {
  wasAnswered: () => Promise<boolean>;
  noteAnswered: () => Promise<void>;
}

/** Android reports "never asked" and "refused" alike, so the app remembers having asked. */
export const createPromptMemory = (
  storage: KeyValueStore,
  prompt: 'health' | 'notifications',
): PromptMemory => {
  const key = `prompt:${prompt}`;
  let isNoted = false;
  return {
    wasAnswered: async () => isNoted || (await storage.getItem(key)) !== null,
    noteAnswered: async () => {
      isNoted = true;
      // A full disk must not undo the user's answer; at worst the next launch asks again.
      await storage.setItem(key, 'true').catch(() => undefined);
    },
  };
};

import { z } from 'zod/v3';

import type { SetAsideService } from '../database.types';
import { KEYS, PREFIXES } from '../store/keys';
import type { Store } from '../store/store.types';

export const createSetAsideService = (store: Store): SetAsideService => {
  const { values } = store;
  const total = async (): Promise<number> => (await values.keysUnder(PREFIXES.setAside)).length;
  return {
    count: () =>
      store.read(async () => {
        const seen = (await values.read(KEYS.asideSeen, z.number())) ?? 0;
        return (await total()) - seen;
      }),
    acknowledge: () =>
      store.write(async () => {
        await values.write(KEYS.asideSeen, await total());
        store.announce('setAside');
      }),
  };
};

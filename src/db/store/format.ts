import { z } from 'zod/v3';

import { NewerStoreError } from '../errors';
import { KEYS } from './keys';
import type { Values } from './values';

const STORE_FORMAT = 1;

/** Runs before anything else is read, so that a newer store's values are never set aside. */
export const checkFormat = async (values: Values): Promise<void> => {
  const format = await values.read(KEYS.format, z.number().int().positive());
  if (format === null) await values.write(KEYS.format, STORE_FORMAT);
  else if (format > STORE_FORMAT) throw new NewerStoreError(format);
};

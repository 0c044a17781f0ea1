import type * as Crypto from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

/** Hermes has no `crypto.getRandomValues`, so nanoid is handed its randomness. */
export const createNewId = (crypto: Pick<typeof Crypto, 'getRandomValues'>): (() => string) =>
  customRandom(urlAlphabet, ID_LENGTH, (size) => crypto.getRandomValues(new Uint8Array(size)));

import { z } from 'zod/v3';

import { finiteSchema, idSchema } from '../schemas/records';
import { KEYS } from './keys';
import type { Values } from './values';

const linkSchema = z.object({
  installId: idSchema,
  peerId: idSchema.nullable(),
  lastSyncAt: z.string().datetime().nullable(),
  /** The peer's clock minus this one, at each of its latest messages. */
  offsetsMs: z.array(finiteSchema),
  /** Delete all, from the press here until the peer has acknowledged it. */
  clear: z
    .object({
      id: idSchema,
      pressedAtMs: finiteSchema,
      offsetsMs: z.array(finiteSchema),
      isAppliedHere: z.boolean(),
    })
    .nullable(),
  resolvedClearIds: z.array(idSchema),
});

type LinkFacts = z.infer<typeof linkSchema>;

/** What this install knows of itself and of its peer. */
export interface Link {
  current: () => LinkFacts;
  update: (patch: Partial<LinkFacts>) => Promise<void>;
}

export const openLink = async (values: Values, newId: () => string): Promise<Link> => {
  const stored = await values.read(KEYS.link, linkSchema);
  let facts: LinkFacts = stored ?? {
    installId: newId(),
    peerId: null,
    lastSyncAt: null,
    offsetsMs: [],
    clear: null,
    resolvedClearIds: [],
  };
  if (!stored) await values.write(KEYS.link, facts);

  return {
    current: () => facts,
    update: async (patch) => {
      const next = { ...facts, ...patch };
      await values.write(KEYS.link, next);
      facts = next;
    },
  };
};

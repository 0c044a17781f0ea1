import { z } from 'zod/v3';

import { byteLength, SYNC_RULES, type SyncMessage } from '@src/core/sync/message';

import { changeSchema, versionSchema } from './change';
import { parseJson, type Schema } from './json';
import { figuresSchema, idSchema, wallMsSchema } from './records';

const envelope = z.object({
  format: z.literal(SYNC_RULES.format),
  id: idSchema,
  from: idSchema,
  to: idSchema.nullable(),
  clockMs: wallMsSchema,
});

// A malformed change is left out, so that it holds up none of those that travel with it.
const wellFormedChanges = z
  .array(z.unknown())
  .transform((changes) => changes.flatMap((change) => changeSchema.safeParse(change).data ?? []));

const messageSchema: Schema<SyncMessage> = z.discriminatedUnion('type', [
  envelope.extend({ type: z.literal('hello') }),
  envelope.extend({ type: z.literal('changes'), changes: wellFormedChanges }),
  envelope.extend({ type: z.literal('ack'), messageId: idSchema, saved: z.array(versionSchema) }),
  envelope.extend({
    type: z.literal('clear'),
    clearId: idSchema,
    beforeMs: wallMsSchema.nullable(),
  }),
  envelope.extend({
    type: z.literal('clear_reply'),
    clearId: idSchema,
    askedAtMs: wallMsSchema,
    isDone: z.boolean(),
  }),
  envelope.extend({ type: z.literal('figures'), report: figuresSchema }),
]);

/** Null for a message that is malformed or of another format. */
export const readMessage = (text: string): SyncMessage | null => {
  if (byteLength(text) > SYNC_RULES.maxMessageBytes) return null;
  const message = parseJson(text, messageSchema);
  return message?.type === 'changes' && message.changes.length === 0 ? null : message;
};

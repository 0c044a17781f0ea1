import { Mutex } from 'async-mutex';

import {
  retryDelayMs,
  SYNC_RULES,
  type MessageBody,
  type SyncMessage,
} from '@src/core/sync/message';
import { dayKeyOf, monthOf } from '@src/core/time/days';

import type { DatabaseOptions } from '../database.types';
import type { Store } from '../store/store.types';
import { createOutbox } from './outbox';

/** No call rejects: what could not be sent is still in the outbox. */
export interface Sender {
  /** One try. False if the message did not leave. */
  post: (body: MessageBody) => Promise<boolean>;
  /** Sends what has not been sent this round, and sets or cancels the retry. */
  flush: () => Promise<void>;
  /** Forgets what was sent, so that the next flush sends all that is waiting. */
  reset: () => void;
  onAcknowledged: (messageId: string) => void;
}

export const createSender = (
  store: Store,
  { channel, clock, newId }: DatabaseOptions,
  canSend: () => boolean,
): Sender => {
  const outbox = createOutbox(store);
  const flushing = new Mutex();
  const inFlight = new Set<string>();
  let askedClearId: string | null = null;
  let retryCount = 0;
  let cancelTimer: (() => void) | null = null;

  const post = async (body: MessageBody, id = newId()): Promise<boolean> => {
    if (!canSend()) return false;
    const { installId: from, peerId: to } = store.link.current();
    const clockMs = clock.now().getTime();
    const message: SyncMessage = { format: SYNC_RULES.format, id, from, to, clockMs, ...body };
    return channel.send(JSON.stringify(message)).then(
      () => true,
      () => false,
    );
  };

  const sendWaiting = async (): Promise<void> => {
    const { clear } = store.link.current();
    if (clear && clear.id !== askedClearId) {
      askedClearId = clear.id;
      await post({ type: 'clear', clearId: clear.id, beforeMs: null });
    }
    while (canSend() && inFlight.size < SYNC_RULES.maxInFlight) {
      const changes = await store.write(() => outbox.nextBatch(monthOf(dayKeyOf(clock.now()))));
      if (changes.length === 0) return;
      const id = newId();
      inFlight.add(id);
      if (!(await post({ type: 'changes', changes }, id))) return;
    }
  };

  const cancelRetry = (): void => {
    cancelTimer?.();
    cancelTimer = null;
  };

  const giveUpOnReplies = (): void => {
    cancelRetry();
    inFlight.clear();
    askedClearId = null;
  };

  const retry = (): void => {
    giveUpOnReplies();
    retryCount += 1;
    if (outbox.isRoundOver()) outbox.startRound();
    void flush();
  };

  const flush = (): Promise<void> =>
    flushing.runExclusive(async () => {
      if (!canSend()) return;
      await sendWaiting().catch(() => undefined);
      const isConnected = (await channel.linkState().catch(() => null)) === 'connected';
      const isAnyWaiting = store.shards.waiting().size > 0 || store.link.current().clear !== null;
      if (!isConnected || !isAnyWaiting || !canSend()) cancelRetry();
      else cancelTimer ??= clock.setTimer(retry, retryDelayMs(retryCount));
    });

  return {
    post,
    flush,
    reset: () => {
      giveUpOnReplies();
      retryCount = 0;
      outbox.startRound();
    },
    onAcknowledged: (messageId) => {
      if (!inFlight.delete(messageId)) return;
      cancelRetry();
      retryCount = 0;
    },
  };
};

import { versionOf } from '@src/core/sync/change';
import { clearCutoffMs, OFFSET_RULES } from '@src/core/sync/clearCutoff';
import { acknowledgeRow, receiveRow } from '@src/core/sync/merge';
import { SYNC_RULES, type MessageBody, type SyncMessage } from '@src/core/sync/message';

import type { DatabaseOptions } from '../database.types';
import { readMessage } from '../schemas/message';
import { clearBefore } from '../store/clear';
import { KEYS } from '../store/keys';
import type { Store } from '../store/store.types';
import type { Sender } from './sender';

type MessageOf<T> = Extract<SyncMessage, { type: T }>;
type Reply = Promise<MessageBody | null>;

/** The channel's handler. It rejects only when storage fails, and then nothing is acknowledged. */
export const createReceiver = (
  store: Store,
  { clock, device }: DatabaseOptions,
  sender: Sender,
): ((text: string) => Promise<void>) => {
  const { link, shards, values } = store;

  const notePeer = async ({ from, clockMs }: SyncMessage, nowMs: number): Promise<void> => {
    const { peerId, offsetsMs, clear } = link.current();
    const isNewPeer = from !== peerId;
    // What was measured of another install may be of another watch's clock.
    const earlierMs = isNewPeer ? [] : offsetsMs;
    await link.update({
      peerId: from,
      clear: clear && isNewPeer ? { ...clear, offsetsMs: [] } : clear,
      lastSyncAt: new Date(nowMs).toISOString(),
      offsetsMs: [...earlierMs, clockMs - nowMs].slice(-OFFSET_RULES.remembered),
    });
    store.announce('sync');
    if (isNewPeer) sender.reset();
    await shards.countForPeer();
  };

  const onClear = async ({ clearId, beforeMs, to, clockMs }: MessageOf<'clear'>): Reply => {
    const { installId, resolvedClearIds } = link.current();
    // A cutoff that was worked out for another install may be by another watch's clock.
    if (beforeMs !== null && to === installId && !resolvedClearIds.includes(clearId)) {
      await clearBefore(store, beforeMs);
      await link.update({
        resolvedClearIds: [...resolvedClearIds, clearId].slice(-SYNC_RULES.rememberedClears),
      });
    }
    return {
      type: 'clear_reply',
      clearId,
      askedAtMs: clockMs,
      isDone: link.current().resolvedClearIds.includes(clearId),
    };
  };

  const onClearReply = async (
    { clearId, askedAtMs, isDone, clockMs }: MessageOf<'clear_reply'>,
    nowMs: number,
  ): Reply => {
    const { clear } = link.current();
    if (clear?.id !== clearId) return null;
    if (isDone) {
      await link.update({ clear: null });
      return null;
    }
    const trip = { askedAtMs, repliedAtMs: clockMs, arrivedAtMs: nowMs };
    return { type: 'clear', clearId, beforeMs: clearCutoffMs(clear, trip) };
  };

  const apply = async (message: SyncMessage, nowMs: number): Reply => {
    const { from, to } = message;
    switch (message.type) {
      case 'hello':
        sender.reset();
        return null;
      case 'changes':
        // What was sent to an earlier phone may since have been cleared. The watch sends what holds.
        if (device === 'phone' && to !== null && to !== link.current().installId) return null;
        await shards.apply(message.changes, (row, change) => receiveRow(row, change, from, nowMs));
        return { type: 'ack', messageId: message.id, saved: message.changes.map(versionOf) };
      case 'ack':
        await shards.apply(message.saved, (row, saved) => row && acknowledgeRow(row, saved, from));
        sender.onAcknowledged(message.messageId);
        return null;
      case 'clear':
        return device === 'watch' ? onClear(message) : null;
      case 'clear_reply':
        return onClearReply(message, nowMs);
      case 'figures':
        if (device === 'phone') return null;
        await values.write(KEYS.figures, message.report);
        store.announce('figures');
        return null;
    }
  };

  return async (text) => {
    const nowMs = clock.now().getTime();
    const message = readMessage(text);
    // Without an acknowledgement, a newer peer keeps its changes until this app is updated.
    if (!message) return;
    const reply = await store.write(async () => {
      await notePeer(message, nowMs);
      return apply(message, nowMs);
    });
    if (message.to !== link.current().installId) await sender.post({ type: 'hello' });
    if (reply) await sender.post(reply);
    await sender.flush();
  };
};

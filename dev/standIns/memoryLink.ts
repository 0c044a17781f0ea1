import { createEmitter } from '@src/core/events/emitter';
import type { LinkState, SyncChannel } from '@src/core/ports/syncChannel';

export interface MemoryLink {
  phone: SyncChannel;
  watch: SyncChannel;
  setConnected: (isUp: boolean) => void;
}

interface Inbox {
  put: (message: string) => void;
  onMessage: SyncChannel['onMessage'];
}

/** Like a device's: an arrival waits for a handler, and one that is rejected is offered again later. */
const createInbox = (): Inbox => {
  const waiting: string[] = [];
  let handler: ((message: string) => Promise<void>) | null = null;
  let delivery = Promise.resolve();

  const deliver = (): void => {
    delivery = delivery.then(async () => {
      for (const message of waiting.splice(0)) {
        if (handler) await handler(message).catch(() => waiting.push(message));
        else waiting.push(message);
      }
    });
  };

  return {
    put: (message) => {
      waiting.push(message);
      deliver();
    },
    onMessage: (next) => {
      handler = next;
      deliver();
      return () => {
        if (handler === next) handler = null;
      };
    },
  };
};

/** A pair of channels, connected at first, that can be cut and restored. */
export const createMemoryLink = (): MemoryLink => {
  const changes = createEmitter<LinkState>();
  let state: LinkState = 'connected';

  const channel = (own: Inbox, peer: Inbox): SyncChannel => ({
    send: (message) => {
      if (state !== 'connected') return Promise.reject(new Error('The link is down.'));
      peer.put(message);
      return Promise.resolve();
    },
    onMessage: own.onMessage,
    linkState: () => Promise.resolve(state),
    onLinkChange: changes.subscribe,
  });

  const [phoneInbox, watchInbox] = [createInbox(), createInbox()];
  return {
    phone: channel(phoneInbox, watchInbox),
    watch: channel(watchInbox, phoneInbox),
    setConnected: (isUp) => {
      const next = isUp ? 'connected' : 'unreachable';
      if (next === state) return;
      state = next;
      changes.emit(state);
    },
  };
};

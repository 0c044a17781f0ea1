import { Mutex } from 'async-mutex';

import { createEmitter } from '@src/core/events/emitter';
import type { LinkState, SyncChannel } from '@src/core/ports/syncChannel';

import type { LulltapLink, Peer } from '../../../modules/lulltap-android';

export interface DataLayerChannel extends SyncChannel {
  /** Offers each arrival in the inbox to the handler, and resolves once all were tried. */
  deliverInbox: () => Promise<void>;
}

// The Data Layer rejects every call on a phone that has no Wear OS companion app.
const orNone = (peers: Promise<Peer[]>): Promise<Peer[]> => peers.catch(() => []);

export const createDataLayerChannel = (link: LulltapLink): DataLayerChannel => {
  const changes = createEmitter<LinkState>();
  const delivery = new Mutex();
  // One look at a time, so that a slow answer never overrides a newer one.
  const looking = new Mutex();
  let handler: ((message: string) => Promise<void>) | null = null;
  let lastHeardId: string | null = null;
  let lastState: LinkState | null = null;

  const look = (): Promise<{ state: LinkState; nearby: Peer[] }> =>
    looking.runExclusive(async () => {
      // A peer that is reachable and not nearby would be reached through Google's servers.
      const nearby = (await orNone(link.reachablePeers())).filter(({ isNearby }) => isNearby);
      let state: LinkState = 'connected';
      if (nearby.length === 0) {
        state = (await orNone(link.knownPeers())).length > 0 ? 'unreachable' : 'noPeer';
      }
      if (state !== lastState) {
        lastState = state;
        changes.emit(state);
      }
      return { state, nearby };
    });

  const deliverInbox = (): Promise<void> =>
    delivery.runExclusive(async () => {
      for (const id of await link.arrivalIds()) {
        if (!handler) return;
        try {
          const { peerId, message } = await link.readArrival(id);
          lastHeardId = peerId;
          await handler(message);
          await link.removeArrival(id);
        } catch {
          // It stays for the next delivery, and holds up none of those behind it.
        }
      }
    });

  link.addListener('onPeersChange', () => void look());
  link.addListener('onArrival', () => {
    // No event is promised when a peer moves from the relay back to Bluetooth.
    if (lastState !== 'connected') void look();
    void deliverInbox();
  });

  return {
    deliverInbox,
    send: async (message) => {
      const { nearby } = await look();
      // A phone syncs with one watch at a time.
      const peer = nearby.find(({ id }) => id === lastHeardId) ?? nearby[0];
      if (!peer) throw new Error('No paired device is nearby.');
      await link.send(peer.id, message);
    },
    onMessage: (next) => {
      handler = next;
      void deliverInbox();
      return () => {
        if (handler === next) handler = null;
      };
    },
    linkState: async () => (await look()).state,
    onLinkChange: changes.subscribe,
  };
};

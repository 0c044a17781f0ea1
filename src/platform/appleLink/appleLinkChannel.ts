import { Mutex } from 'async-mutex';

import type { SyncChannel } from '@src/core/ports/syncChannel';

import type { AppleLinkModule } from '../../../modules/apple-link/appleLink.types';

// What failed is still in the inbox, and is tried again at the next news from the link.
const leaveInInbox = (): void => undefined;

export const createAppleLinkChannel = (link: AppleLinkModule): SyncChannel => {
  const reading = new Mutex();

  return {
    send: (message) => link.send(message),
    linkState: () => link.linkState(),

    onLinkChange: (listener) => {
      let isListening = true;
      const subscription = link.addListener('onLinkChange', () => {
        void link.linkState().then((state) => {
          if (isListening) listener(state);
        });
      });
      return () => {
        isListening = false;
        subscription.remove();
      };
    },

    onMessage: (handler) => {
      let isListening = true;
      const deliverAll = async (): Promise<void> => {
        for (const { id, text } of await link.arrivals()) {
          if (!isListening) return;
          await handler(text)
            .then(() => link.removeArrival(id))
            .catch(leaveInInbox);
        }
      };
      const readInbox = (): void => void reading.runExclusive(deliverAll).catch(leaveInInbox);

      const subscriptions = [
        link.addListener('onArrival', readInbox),
        link.addListener('onLinkChange', readInbox),
      ];
      readInbox();
      return () => {
        isListening = false;
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
};

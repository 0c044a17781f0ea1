import type { Unsubscribe } from '@src/core/events/emitter';

export const unsubscriberOf =
  (subscription: { remove: () => void }): Unsubscribe =>
  () =>
    subscription.remove();

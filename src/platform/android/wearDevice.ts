import type { AppPresence, LaunchRequests, Lifecycle, Rotary } from '@src/core/ports/device';

import type { LulltapWatch } from '../../../modules/lulltap-wear';
import { unsubscriberOf } from './unsubscriber';

export const createRotary = (watch: LulltapWatch): Rotary => ({
  subscribe: (listener) =>
    unsubscriberOf(watch.addListener('onRotary', ({ deltaDp }) => listener(deltaDp))),
});

export const createQuickStart = (watch: LulltapWatch): LaunchRequests => ({
  subscribe: (listener) => {
    const deliver = (): void => {
      if (watch.takeQuickStart()) listener();
    };
    const subscription = watch.addListener('onQuickStart', deliver);
    deliver();
    return unsubscriberOf(subscription);
  },
});

/** From Wear OS 6 an app stays resumed with the wrist down, so only the display tells. */
export const createWearLifecycle = (watch: LulltapWatch, app: Lifecycle): Lifecycle => {
  const presence = (): AppPresence => (watch.isDisplayOn() ? app.presence() : 'background');
  return {
    presence,
    subscribe: (listener) => {
      let last = presence();
      const tellChange = (): void => {
        const now = presence();
        if (now === last) return;
        last = now;
        listener(now);
      };
      const unsubscribeApp = app.subscribe(tellChange);
      const display = watch.addListener('onDisplayChange', tellChange);
      return () => {
        unsubscribeApp();
        display.remove();
      };
    },
  };
};

import type { Linking } from 'react-native';

import type { LaunchRequests } from '@src/core/ports/device';

/** What the phone's activity makes of Health Connect's "privacy policy" intent. */
export const PRIVACY_URL = 'lulltap://privacy';

export const createPrivacyRequests = (
  linking: Pick<Linking, 'addEventListener' | 'getInitialURL'>,
): LaunchRequests => {
  let wasLaunchDelivered = false;
  return {
    subscribe: (listener) => {
      let isListening = true;
      const deliver = (url: string | null): void => {
        if (url === PRIVACY_URL) listener();
      };
      const links = linking.addEventListener('url', ({ url }) => deliver(url));
      void linking.getInitialURL().then((url) => {
        if (!isListening || wasLaunchDelivered) return;
        wasLaunchDelivered = true;
        deliver(url);
      });
      return () => {
        isListening = false;
        links.remove();
      };
    },
  };
};

import type { Linking } from 'react-native';

import type { LaunchRequests } from '@src/core/ports/device';

/** What the phone's activity makes of Health Connect's "privacy policy" intent. */
export const PRIVACY_URL = 'lulltap://privacy';

export const createPrivacyRequests = (
  linking: Pick<Linking, 'addEventListener' | 'getInitialURL'>,
): LaunchRequests => ({
  subscribe: (listener) => {
    let isListening = true;
    const deliver = (url: string | null): void => {
      if (isListening && url === PRIVACY_URL) listener();
    };
    const links = linking.addEventListener('url', ({ url }) => deliver(url));
    // JavaScript outlives an Android activity, and each new one subscribes with a launch of its own.
    void linking.getInitialURL().then(deliver);
    return () => {
      isListening = false;
      links.remove();
    };
  },
});

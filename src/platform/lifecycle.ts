import type { AppState, AppStateStatus } from 'react-native';

import type { AppPresence, Lifecycle } from '@src/core/ports/device';

const presenceOf = (status: AppStateStatus): AppPresence =>
  status === 'active' || status === 'background' ? status : 'inactive';

export const createLifecycle = (
  appState: Pick<AppState, 'currentState' | 'addEventListener'>,
): Lifecycle => ({
  presence: () => presenceOf(appState.currentState),
  subscribe: (listener) => {
    const changes = appState.addEventListener('change', (status) => listener(presenceOf(status)));
    return () => changes.remove();
  },
});

import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

export const useScreenAwake = (shouldHold: boolean): void => {
  const { screenLock } = useRuntime().services;
  useEffect(() => (shouldHold ? screenLock.hold() : undefined), [screenLock, shouldHold]);
};

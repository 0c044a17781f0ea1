import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import type { AppleLinkModule } from '../../modules/apple-link/appleLink.types';

// Only native code is replaced: here what jest-expo does not cover.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  isHealthDataAvailable: () => false,
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-splash-screen');
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const link: AppleLinkModule = {
    send: () => Promise.reject(new Error('No watch is paired.')),
    linkState: async () => 'noPeer',
    arrivals: async () => [],
    removeArrival: async () => {},
    addListener: () => ({ remove: () => {} }),
  };
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'AppleLink' ? link : expo.requireNativeModule(name),
  };
});

jest.useFakeTimers();
const register = jest.spyOn(AppRegistry, 'registerComponent');
// As it loads, expo-notifications takes Jest for Expo Go and warns about push.
jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
jest.requireActual('../../index');

test('on the real adapters, a fresh iPhone opens the empty calendar and drops the splash', async () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  const [, provideRoot] = register.mock.lastCall!;
  render(createElement(provideRoot()));

  expect(await screen.findByText('Start your first session on your watch.')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

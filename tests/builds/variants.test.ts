import type { ExpoConfig } from 'expo/config';

import { CHECKOUT, runExpoTool } from './harness/expo';

const configWith = (env: Record<string, string | undefined>): ExpoConfig =>
  JSON.parse(runExpoTool('cli', ['config', '--json'], 'ios', CHECKOUT, env));

test('with nothing set, the app is the production phone app', () => {
  expect(configWith({ APP_VARIANT: undefined, APP_DEVICE: undefined })).toMatchObject({
    name: 'Lulltap',
    platforms: ['ios', 'android'],
    ios: { bundleIdentifier: 'app.lulltap' },
    android: { package: 'app.lulltap' },
  });
});

test.each(['phone', 'wear'])('a development %s app installs beside the real one', (device) => {
  expect(configWith({ APP_VARIANT: 'development', APP_DEVICE: device })).toMatchObject({
    name: 'Lulltap Dev',
    android: { package: 'app.lulltap.dev' },
  });
});

test('a misspelt setting stops the build, and names the choices', () => {
  expect(() => configWith({ APP_DEVICE: 'watch' })).toThrow(
    'APP_DEVICE is "watch", but must be phone or wear.',
  );
});

// Lets this file and the local plugins import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { HEALTH_USAGE_TEXTS } from './plugins/privacyTexts';
import { PALETTES } from './src/theme/palette';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const env: Partial<Record<string, string>> = process.env;

/** The first choice is the default. */
const readChoice = <T extends string>(name: string, choices: readonly [T, ...T[]]): T => {
  const value = env[name] ?? choices[0];
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) throw new Error(`${name} is "${value}", but must be ${choices.join(' or ')}.`);
  return choice;
};

const isProduction = readChoice('APP_VARIANT', ['production', 'development']) === 'production';
const isPhone = readChoice('APP_DEVICE', ['phone', 'wear']) === 'phone';
const hasWorkoutMode = readChoice('APP_WATCH_WORKOUT', ['on', 'off']) === 'on';

// The Wear OS app shares the phone's id: the link between them depends on it.
const appId = isProduction ? 'app.lulltap' : 'app.lulltap.dev';
const BUILD_NUMBER = 1;

const image = (name: string): string => `./assets/images/${name}.png`;

const HEALTH_CONNECT_PERMISSIONS = [
  'android.permission.health.READ_HEART_RATE',
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_SLEEP',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
];

const sharedPlugins: Plugins = [
  // Mods run in reverse order, so the first plugin has the last word.
  ['./plugins/privacy', { isProduction }],
  './plugins/storageCap',
  // Health Connect needs Android 8, and the watch app Wear OS 3.
  ['expo-build-properties', { android: { minSdkVersion: isPhone ? 26 : 30 } }],
  ['expo-dev-client', { addGeneratedScheme: !isProduction }],
  ['expo-localization', { supportedLocales: Object.keys(HEALTH_USAGE_TEXTS) }],
];

const phonePlugins: Plugins = [
  ['@kingstinct/react-native-healthkit', { ...HEALTH_USAGE_TEXTS.en, background: false }],
  'react-native-health-connect',
  './plugins/privacyLink',
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-notifications', { icon: image('notification'), color: PALETTES.light.accent }],
  ['./plugins/appleWatch', { hasWorkoutMode }],
  './plugins/wearCompanion',
  [
    'expo-splash-screen',
    {
      image: image('splash-light'),
      imageWidth: 180,
      backgroundColor: PALETTES.light.ground,
      dark: { image: image('splash-dark'), backgroundColor: PALETTES.dark.ground },
    },
  ],
];

const wearPlugins: Plugins = [
  './plugins/wearApp',
  [
    'expo-splash-screen',
    { image: image('splash-dark'), imageWidth: 48, backgroundColor: PALETTES.watch.ground },
  ],
];

const config: ExpoConfig = {
  name: isProduction ? 'Lulltap' : 'Lulltap Dev',
  slug: 'lulltap',
  version,
  scheme: isProduction ? 'lulltap' : 'lulltap-dev',
  platforms: isPhone ? ['ios', 'android'] : ['android'],
  orientation: 'portrait',
  userInterfaceStyle: isPhone ? 'automatic' : 'dark',
  icon: image('icon'),
  primaryColor: PALETTES.light.accent,
  updates: { enabled: false },
  locales: { en: { ios: HEALTH_USAGE_TEXTS.en }, pt: { ios: HEALTH_USAGE_TEXTS.pt } },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(BUILD_NUMBER),
    icon: { light: image('icon'), dark: image('icon-dark'), tinted: image('icon-tinted') },
    appleTeamId: env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: image('adaptive-foreground'),
      monochromeImage: image('adaptive-monochrome'),
      backgroundColor: PALETTES.dark.accentWash,
    },
    permissions: isPhone ? HEALTH_CONNECT_PERMISSIONS : [],
  },
  plugins: [...sharedPlugins, ...(isPhone ? phonePlugins : wearPlugins)],
};

export default config;

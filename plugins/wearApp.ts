import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
  withAppBuildGradle,
  withMainApplication,
  withPlugins,
} from 'expo/config-plugins';

import { withCapability } from './wearCapability';
import { withoutPackages } from './wearLinking';
import { replaceInTemplate } from './wearTemplate';

const { Manifest, Resources } = AndroidConfig;

const ENTRY = 'index.wear';

// Both apps share one listing on Google Play, where no two builds may have the same code.
const VERSION_CODE_OFFSET = 1_000_000;

const PHONE_ONLY_PACKAGES = [
  '@react-native-community/datetimepicker',
  'expo-application',
  'expo-audio',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-notifications',
  'expo-sharing',
  'react-native-health-connect',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-worklets',
  // The development client's launcher is made for a phone, and would load the phone's entry.
  'expo-dev-client',
  'expo-dev-launcher',
  'expo-dev-menu',
  'expo-dev-menu-interface',
  'expo-json-utils',
  'expo-manifests',
  'expo-updates-interface',
];

const withWatchConfig: ConfigPlugin = (config) => ({
  ...config,
  // A watch that is worn on the other wrist turns its screen upside down.
  orientation: 'default',
  backgroundColor: '#000000',
  android: {
    ...config.android,
    versionCode: VERSION_CODE_OFFSET + AndroidConfig.Version.getVersionCode(config),
  },
});

const withWatchManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ];
    Manifest.addMetaDataItemToMainApplication(
      Manifest.getMainApplicationOrThrow(mod.modResults),
      'com.google.android.wearable.standalone',
      'true',
    );
    return mod;
  });

// The system's swipe would close the whole app. The launch theme has another parent, so all get it.
const withoutSystemSwipe: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    const item = Resources.buildResourceItem({
      name: 'android:windowSwipeToDismiss',
      value: 'false',
    });
    for (const { $: parent } of mod.modResults.resources.style ?? []) {
      AndroidConfig.Styles.setStylesItem({ xml: mod.modResults, parent, item });
    }
    return mod;
  });

const withReleaseEntry: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = replaceInTemplate(
      mod.modResults.contents,
      /^( *)entryFile = .*$/m,
      `$1entryFile = file("../../${ENTRY}.ts")`,
    );
    return mod;
  });

const withDebugEntry: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = replaceInTemplate(
      mod.modResults.contents,
      /^( *)context = applicationContext,(\s*jsMainModulePath.*)?/m,
      `$1context = applicationContext,\n$1jsMainModulePath = "${ENTRY}",`,
    );
    return mod;
  });

/** Turns the Android project into the Wear OS app. It must be listed before the splash screen. */
const withWearApp: ConfigPlugin = (config) =>
  withPlugins(config, [
    withWatchConfig,
    withWatchManifest,
    withoutSystemSwipe,
    withReleaseEntry,
    withDebugEntry,
    [withCapability, 'lulltap_watch'],
    [withoutPackages, PHONE_ONLY_PACKAGES],
  ]);

export default withWearApp;

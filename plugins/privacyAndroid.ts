import fs from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';

const { Manifest } = AndroidConfig;

const ANDROID_NAMESPACE = 'http://schemas.android.com/apk/res/android';
const INTERNET = 'android.permission.INTERNET';

const BLOCKED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push and install tracking, from the libraries that expo-notifications depends on.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** A debug build loads its JavaScript from Metro. */
const INTERNET_BY_BUILD_TYPE = {
  debug: {},
  debugOptimized: {},
  release: { 'tools:node': 'remove' },
} as const;

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const withLockedConfig: ConfigPlugin = (config) => ({
  ...config,
  android: {
    ...config.android,
    allowBackup: false,
    blockedPermissions: [...(config.android?.blockedPermissions ?? []), ...BLOCKED_PERMISSIONS],
  },
});

// The merger carries a removal in the main manifest up into debug builds, so each type has its own.
const withInternetInDebugOnly: ConfigPlugin = (config) => {
  const withOverlays = withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [buildType, marker] of Object.entries(INTERNET_BY_BUILD_TYPE)) {
        const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src', buildType);
        const file = path.join(folder, 'AndroidManifest.xml');
        const overlay = fs.existsSync(file)
          ? await Manifest.readAndroidManifestAsync(file)
          : { manifest: { $: { 'xmlns:android': ANDROID_NAMESPACE }, queries: [] } };
        overlay.manifest['uses-permission'] = [{ $: { 'android:name': INTERNET, ...marker } }];
        await Manifest.writeAndroidManifestAsync(file, Manifest.ensureToolsAvailable(overlay));
      }
      return mod;
    },
  ]);
  return withAndroidManifest(withOverlays, (mod) => {
    AndroidConfig.Permissions.removePermissions(mod.modResults, [INTERNET]);
    return mod;
  });
};

// From Android 12, `allowBackup` no longer stops a transfer, which would clone the install's id.
const withoutDataExtraction: ConfigPlugin = (config) => {
  const withRulesFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      const nothing = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(folder, 'xml/data_extraction_rules.xml'),
        xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};

// expo-notifications brings Firebase Messaging, whose provider would start it with the process.
const withoutFirebaseStart: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES) {
      Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    const name = 'com.google.firebase.provider.FirebaseInitProvider';
    const { provider = [] } = application as { provider?: { $: Record<string, string> }[] };
    Object.assign(application, {
      provider: [
        ...provider.filter(({ $ }) => $['android:name'] !== name),
        { $: { 'android:name': name, 'tools:node': 'remove' } },
      ],
    });
    return mod;
  });

export const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    withLockedConfig,
    withInternetInDebugOnly,
    withoutDataExtraction,
    withoutFirebaseStart,
  ]);

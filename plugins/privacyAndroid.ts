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

const INTERNET = 'android.permission.INTERNET';

const BLOCKED_PERMISSIONS = [
  INTERNET,
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push and install tracking, from the libraries that expo-notifications depends on.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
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

// A debug build loads its JavaScript from Metro. Its manifest outranks the main one.
const withMetroInDebug: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src', buildType);
        const file = path.join(folder, 'AndroidManifest.xml');
        const overlay = await Manifest.readAndroidManifestAsync(file);
        overlay.manifest['uses-permission'] = [
          { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
        ];
        await Manifest.writeAndroidManifestAsync(file, overlay);
      }
      return mod;
    },
  ]);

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
    withMetroInDebug,
    withoutDataExtraction,
    withoutFirebaseStart,
  ]);

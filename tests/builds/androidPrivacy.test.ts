import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { type App, CHECKOUT } from './harness/expo';
import { linkedPackages } from './harness/linked';
import { prebuild } from './harness/prebuild';

const { Manifest } = AndroidConfig;

const INTERNET = 'android.permission.INTERNET';
const FORBIDDEN = [
  INTERNET,
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

const permissionsIn = ({ manifest }: AndroidConfig.Manifest.AndroidManifest, node?: string) =>
  (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === node)
    .map(({ $ }) => $['android:name']);

const askedByLibraries = (app: App) =>
  linkedPackages(app)
    .flatMap((name) => [path.join('node_modules', name), path.join('modules', name)])
    .map((folder) => path.join(CHECKOUT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => fs.existsSync(file))
    .flatMap(
      (file) =>
        fs.readFileSync(file, 'utf8').match(/(?<=<uses-permission[^>]*:name=")[^"]+/g) ?? [],
    );

describe.each(['android', 'wear'] as const)('the %s app', (app) => {
  const application = async () =>
    Manifest.getMainApplicationOrThrow(await prebuild(app).manifest());
  const metaData = async (name: string) =>
    Manifest.getMainApplicationMetaDataValue(await prebuild(app).manifest(), name);

  const struckFromRelease = async () => [
    ...permissionsIn(await prebuild(app).manifest(), 'remove'),
    ...permissionsIn(await prebuild(app).manifest('release'), 'remove'),
  ];

  test('is released without network, overlay, microphone, storage or push, whoever asks', async () => {
    const asked = permissionsIn(await prebuild(app).manifest());
    expect(asked.filter((name) => FORBIDDEN.includes(name))).toEqual([]);
    expect(await struckFromRelease()).toEqual(expect.arrayContaining(FORBIDDEN));
  });

  test.each(['debug', 'debugOptimized'])('can reach Metro in a %s build', async (buildType) => {
    const { manifest } = prebuild(app);
    expect(permissionsIn(await manifest(buildType))).toEqual([INTERNET]);
    expect(permissionsIn(await manifest(), 'remove')).not.toContain(INTERNET);
  });

  test('asks, with its libraries, for nothing that docs/privacy.md does not explain', async () => {
    const main = await prebuild(app).manifest();
    const fromLibraries = askedByLibraries(app);
    expect(fromLibraries).not.toEqual([]);

    const page = fs.readFileSync(path.join(CHECKOUT, 'docs/privacy.md'), 'utf8');
    const struck = await struckFromRelease();
    const unexplained = [...permissionsIn(main), ...fromLibraries]
      .filter((name) => !struck.includes(name))
      .filter((name) => !page.includes(`\`${name.split('.').at(-1)}\``));
    expect(unexplained).toEqual([]);
  });

  test('is left out of cloud backups and device transfers', async () => {
    expect((await application()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = prebuild(app).text('android/app/src/main/res/xml/data_extraction_rules.xml');
    for (const route of ['cloud-backup', 'device-transfer']) {
      expect(rules).toMatch(
        RegExp(`<${route}>.*exclude domain="file".*exclude domain="database".*</${route}>`, 's'),
      );
    }
  });

  test('never starts Firebase', async () => {
    expect(await metaData('firebase_messaging_auto_init_enabled')).toBe('false');
    expect(await application()).toHaveProperty('provider', [
      {
        $: {
          'android:name': 'com.google.firebase.provider.FirebaseInitProvider',
          'tools:node': 'remove',
        },
      },
    ]);
    expect(prebuild(app).text('android/app/build.gradle')).not.toContain('google-services');
  });

  test('has no updates service', async () => {
    expect(await metaData('expo.modules.updates.ENABLED')).toBe('false');
    expect(linkedPackages(app)).not.toContain('expo-updates');
  });

  test('may store 200 MB', () => {
    expect(prebuild(app).text('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=200$/m,
    );
  });
});

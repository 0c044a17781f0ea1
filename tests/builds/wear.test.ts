import { AndroidConfig } from 'expo/config-plugins';

import { bundle } from './harness/bundle';
import { runExpoTool } from './harness/expo';
import { linkedPackages } from './harness/linked';
import { prebuild } from './harness/prebuild';

const { Manifest } = AndroidConfig;

const SETTINGS = 'android/settings.gradle';
const GRADLE = 'android/app/build.gradle';
const APPLICATION = 'android/app/src/main/java/app/lulltap/MainApplication.kt';
const VALUES = 'android/app/src/main/res/values';
const LINK_MODULE =
  'modules/lulltap-android/android/src/main/java/app/lulltap/shared/link/LinkModule.kt';

const gradleValue = (app: 'android' | 'wear', name: string) =>
  RegExp(`^ *${name} (.*)`, 'm').exec(prebuild(app).text(GRADLE))?.[1];

describe('the Wear OS project', () => {
  test('is a watch app that works without a phone, on either wrist', async () => {
    const watch = await prebuild('wear').manifest();
    const standalone = 'com.google.android.wearable.standalone';

    expect(watch.manifest['uses-feature']).toMatchObject([
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ]);
    expect(Manifest.getMainApplicationMetaDataValue(watch, standalone)).toBe('true');
    expect(Manifest.getMainActivityOrThrow(watch).$['android:screenOrientation']).toBe(
      'unspecified',
    );
    expect(JSON.stringify(await prebuild('android').manifest())).not.toContain('type.watch');
  });

  test("has the phone's id, a version code of its own, and both ARM ABIs", () => {
    expect(gradleValue('wear', 'applicationId')).toBe("'app.lulltap'");
    expect(gradleValue('android', 'applicationId')).toBe("'app.lulltap'");
    expect(Number(gradleValue('wear', 'versionCode'))).toBe(
      1_000_000 + Number(gradleValue('android', 'versionCode')),
    );
    expect(prebuild('wear').text('android/gradle.properties')).toContain(
      'reactNativeArchitectures=armeabi-v7a,arm64-v8a',
    );
  });

  test('loads the watch entry in release and debug builds, and the phone does not', () => {
    expect(gradleValue('wear', 'entryFile')).toBe('= file("../../index.wear.ts")');
    expect(prebuild('wear').text(APPLICATION)).toContain('jsMainModulePath = "index.wear",');
    expect([GRADLE, APPLICATION].map(prebuild('android').text).join()).not.toContain('index.wear');
  });

  test("opens on black, and no theme lets the system's swipe close it", () => {
    const { text } = prebuild('wear');
    const themes = text(`${VALUES}/styles.xml`).split('<style ').slice(1);

    expect(themes.length).toBeGreaterThanOrEqual(2);
    for (const theme of themes) expect(theme).toContain('"android:windowSwipeToDismiss">false<');
    expect(text(`${VALUES}/colors.xml`)).toContain('"splashscreen_background">#000000<');
    expect(text(`${VALUES}/colors.xml`)).toContain('"activityBackground">#000000<');
  });

  test('gets each of its edits once, however often it is prebuilt', () => {
    const { root, text } = prebuild('wear');
    const edited = () => [
      ...[SETTINGS, APPLICATION, `${VALUES}/styles.xml`].map(text),
      ...['entryFile', 'versionCode'].map((name) => gradleValue('wear', name)),
    ];
    const first = edited();
    runExpoTool(
      'cli',
      ['prebuild', '--no-install', '--no-clean', '--platform', 'android'],
      'wear',
      root,
    );

    expect(edited()).toEqual(first);
  });
});

describe.each([
  ['android', 'lulltap_phone'],
  ['wear', 'lulltap_watch'],
] as const)('the %s app', (app, capability) => {
  test('announces the capability that the other looks for', () => {
    const { text } = prebuild(app);

    expect(text(`${VALUES}/wear.xml`)).toMatch(
      RegExp(`"android_wear_capabilities".*\\s+<item>${capability}</item>`),
    );
    expect(text(LINK_MODULE)).toContain(`"${capability}"`);
  });

  test('sets its exclusions before either kind of autolinking runs', () => {
    expect(prebuild(app).text(SETTINGS)).toMatch(
      /\.exclude = .*rnConfigCommand \+ \["--exclude"\] \+ expoAutolinking\.exclude\).*useExpoModules/s,
    );
  });
});

describe('native libraries', () => {
  test('the watch links these and no others', () => {
    expect(linkedPackages('wear').sort()).toEqual([
      '@expo/dom-webview',
      '@expo/log-box',
      '@react-native-async-storage/async-storage',
      'expo',
      'expo-asset',
      'expo-constants',
      'expo-crypto',
      'expo-font',
      'expo-keep-awake',
      'expo-linear-gradient',
      'expo-localization',
      'expo-modules-core',
      'expo-splash-screen',
      'expo-status-bar',
      'expo-system-ui',
      'lulltap-android',
      'lulltap-wear',
      'react-native-safe-area-context',
      'react-native-screens',
      'react-native-svg',
    ]);
  });

  test("the phone links the player and the link, but not the watch's sensor", () => {
    const ours = linkedPackages('android').filter((name) => name.startsWith('lulltap'));

    expect(ours).toEqual(['lulltap-android']);
  });
});

describe('the Wear OS bundle', () => {
  test("holds the watch's screens and none of the phone's", () => {
    const { sources } = bundle('wear');

    expect(sources).toContain('app/WatchRoot.tsx');
    expect(
      sources.filter((file) => /^(app\/Phone|src\/screens\/phone|src\/db\/transfer)/.test(file)),
    ).toEqual([]);
  });

  test('imports no library whose native half is left out, which would crash it at launch', () => {
    const linked = linkedPackages('wear');
    const { sources } = bundle('wear');
    const leftOut = linkedPackages('android').filter((name) => !linked.includes(name));
    const isImported = (name: string) =>
      sources.some((file) => file.includes(`node_modules/${name}/`));

    expect(leftOut).toContain('react-native-reanimated');
    expect(leftOut.filter(isImported)).toEqual([]);
  });
});

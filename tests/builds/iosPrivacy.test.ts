import fs from 'node:fs';
import path from 'node:path';

import { HEALTH_USAGE_TEXTS } from '../../plugins/privacyTexts';
import { CHECKOUT } from './harness/expo';
import { linkedPackages } from './harness/linked';
import { prebuild } from './harness/prebuild';

const plist = (file: string) => prebuild('ios').plist(`ios/Lulltap/${file}`);
const text = (file: string) => prebuild('ios').text(`ios/Lulltap/${file}`);
const project = () => prebuild('ios').text('ios/Lulltap.xcodeproj/project.pbxproj');

test('HealthKit is the only entitlement: no push, iCloud or background delivery', () => {
  expect(plist('Lulltap.entitlements')).toEqual({ 'com.apple.developer.healthkit': true });
});

test('health is all that a release build can ask for', () => {
  expect(
    Object.keys(plist('Info.plist')).filter((key) => key.endsWith('UsageDescription')),
  ).toEqual(['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription']);
  expect(plist('Info.plist')).not.toHaveProperty('NSBonjourServices');
  expect(plist('Info.plist').NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test.each(['en', 'pt'] as const)('the health prompt speaks %s', (language) => {
  expect(plist('Info.plist')).toMatchObject(HEALTH_USAGE_TEXTS.en);
  expect(plist('Info.plist').CFBundleLocalizations).toContain(language);
  for (const [key, value] of Object.entries(HEALTH_USAGE_TEXTS[language])) {
    expect(text(`Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      `${key} = "${value}";`,
    );
  }
});

test.each([
  ['run in the background', 'UIBackgroundModes'],
  ['show its files to other apps', 'UIFileSharingEnabled'],
  ['put its storage into backups', 'RCTAsyncStorageExcludeFromBackup'],
])('the app does not %s', (_, key) => {
  expect(plist('Info.plist')).not.toHaveProperty(key);
});

test('there is no updates service', () => {
  expect(plist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  expect(linkedPackages('ios')).not.toContain('expo-updates');
});

test('the privacy manifest ships, and declares no tracking and no collected data', () => {
  expect(project()).toContain('PrivacyInfo.xcprivacy in Resources');
  expect(plist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the privacy manifest names the restricted APIs that the linked libraries declare', () => {
  const categoriesIn = (manifest: string) =>
    new Set(manifest.match(/NSPrivacyAccessedAPICategory\w+/g));
  const libraryManifests = linkedPackages('ios')
    .map((name) => path.join(CHECKOUT, 'node_modules', name))
    .concat(path.join(CHECKOUT, 'node_modules/react-native'))
    .filter((folder) => fs.existsSync(folder))
    .flatMap((folder) =>
      fs
        .readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.xcprivacy'))
        .map((file) => fs.readFileSync(path.join(folder, file), 'utf8')),
    );
  expect(categoriesIn(text('PrivacyInfo.xcprivacy'))).toEqual(
    categoriesIn(libraryManifests.join()),
  );
});

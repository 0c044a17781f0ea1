import { AndroidConfig } from 'expo/config-plugins';

import { PRIVACY_URL } from '@src/platform/privacyRequests';

import { prebuild } from './harness/prebuild';

test('the phone may read four kinds of health data, and write none', async () => {
  const permissions = AndroidConfig.Permissions.getPermissions(
    await prebuild('android').manifest(),
  );
  expect(permissions.filter((name) => name.includes('.health.'))).toEqual([
    'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
    'android.permission.health.READ_HEART_RATE',
    'android.permission.health.READ_HEART_RATE_VARIABILITY',
    'android.permission.health.READ_SLEEP',
  ]);
});

test.each([
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
])('%s becomes the privacy link before React Native sees it', (action) => {
  const { text } = prebuild('android');
  const activity = text('android/app/src/main/java/app/lulltap/MainActivity.kt');
  expect(text('android/app/src/main/AndroidManifest.xml')).toContain(
    `<action android:name="${action}"/>`,
  );
  expect(activity).toContain(`intent.action == "${action}"`);
  expect(activity).toContain(`Uri.parse("${PRIVACY_URL}")`);
  for (const hook of ['onCreate', 'onNewIntent']) {
    expect(activity).toMatch(RegExp(`fun ${hook}[^}]*turnRationaleIntoLink[^}]*super.${hook}`));
  }
});

import { createWearHealth } from '@src/platform/android/wearHealth';

import { createPermissionsModule } from '../../../helpers/androidModules';

const healthWith = (options: Partial<Parameters<typeof createWearHealth>[0]>) =>
  createWearHealth({
    player: { readings: async () => [] },
    permissions: createPermissionsModule('granted').module,
    watch: { hasHeartSensor: () => true },
    linking: { openSettings: async () => undefined },
    apiLevel: 34,
    ...options,
  });

it.each([
  [30, 'android.permission.BODY_SENSORS'],
  [35, 'android.permission.BODY_SENSORS'],
  [36, 'android.permission.health.READ_HEART_RATE'],
])('asks on API level %i for %s', async (apiLevel, permission) => {
  const { module, asked } = createPermissionsModule('granted');

  expect(await healthWith({ apiLevel, permissions: module }).requestAccess()).toBe('granted');
  expect(asked).toEqual([permission]);
});

it('tells a refusal from never having asked', async () => {
  const health = healthWith({ permissions: createPermissionsModule('denied').module });
  expect(await health.authorization()).toBe('notAsked');
  await health.requestAccess();

  expect(await health.authorization()).toBe('denied');
});

it('asks for nothing on a watch without the sensor', async () => {
  const { module, asked } = createPermissionsModule('granted');
  const health = healthWith({ permissions: module, watch: { hasHeartSensor: () => false } });

  expect(await health.requestAccess()).toBe('noStore');
  expect(asked).toEqual([]);
});

it('gives the readings of the span, both ends included', async () => {
  const all = [999, 1000, 2000, 2001].map((atMs) => ({ atMs, bpm: 70 }));
  const health = healthWith({ player: { readings: async () => all } });

  expect(await health.heartRateSamples(new Date(1000), new Date(2000))).toEqual(all.slice(1, 3));
});

it('gives null for a call that fails', async () => {
  const fail = () => Promise.reject(new Error('The context was lost'));
  const health = healthWith({
    player: { readings: fail },
    permissions: { check: fail, request: fail },
  });

  expect(await health.heartRateSamples(new Date(0), new Date(1))).toBeNull();
  expect(await health.authorization()).toBeNull();
});

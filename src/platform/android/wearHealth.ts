import type { Linking } from 'react-native';

import type { HealthAccess, HealthSource } from '@src/core/ports/healthSource';

import type { LulltapPermissions, LulltapPlayer } from '../../../modules/lulltap-android';
import type { LulltapWatch } from '../../../modules/lulltap-wear';
import { accessOf } from './permissionAccess';

interface WearHealthOptions {
  player: Pick<LulltapPlayer, 'readings'>;
  permissions: LulltapPermissions;
  watch: Pick<LulltapWatch, 'hasHeartSensor'>;
  linking: Pick<Linking, 'openSettings'>;
  apiLevel: number;
}

const WEAR_OS_6 = 36;

export const heartPermissionFor = (apiLevel: number): string =>
  apiLevel >= WEAR_OS_6
    ? 'android.permission.health.READ_HEART_RATE'
    : 'android.permission.BODY_SENSORS';

/** Heart rate as the session's service journalled it. The other figures come from the phone. */
export const createWearHealth = ({
  player,
  permissions,
  watch,
  linking,
  apiLevel,
}: WearHealthOptions): HealthSource => {
  const none = (): Promise<null> => Promise.resolve(null);
  const access = async (call: keyof LulltapPermissions): Promise<HealthAccess | null> =>
    watch.hasHeartSensor()
      ? permissions[call](heartPermissionFor(apiLevel)).then(accessOf, none)
      : 'noStore';

  return {
    heartRateSamples: (from, to) =>
      player
        .readings()
        .then((all) => all.filter(({ atMs }) => from.getTime() <= atMs && atMs <= to.getTime()))
        .catch(none),
    hrvLatest24h: none,
    hrvMedian14d: none,
    sleepHours: none,
    activeKcal: none,
    authorization: () => access('check'),
    requestAccess: () => access('request'),
    openSettings: () => linking.openSettings(),
  };
};

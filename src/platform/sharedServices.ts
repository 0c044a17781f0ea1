import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Crypto from 'expo-crypto';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import { AppState } from 'react-native';

import type { DeviceLocale } from '@src/core/ports/device';

import { createLifecycle } from './lifecycle';
import { readLocale } from './locale';
import { createNewId } from './newId';
import { createScreenLock } from './screenLock';
import { systemClock } from './systemClock';

/** The services that are the same on iOS, Android and Wear OS. */
export const sharedServices = {
  storage: AsyncStorage,
  clock: systemClock,
  lifecycle: createLifecycle(AppState),
  screenLock: createScreenLock(KeepAwake),
  locale: (): DeviceLocale => readLocale(Localization),
  newId: createNewId(Crypto),
};

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { AppRegistry, Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { requireAndroidModules } from '../../modules/lulltap-android';
import { createAndroidAdapters } from './android/androidAdapters';
import { registerBackgroundTask } from './android/backgroundTask';
import { createHealthConnectStore } from './health/healthConnectStore';
import { createHealthSource } from './health/healthSource';
import type { StartPhoneParts } from './phoneParts';
import { sharedServices } from './sharedServices';
import { createAndroidTimeField } from './timeField/androidTimeField';

export const startPhoneParts: StartPhoneParts = (openRuntime) => {
  const { clock, storage } = sharedServices;
  const adapters = createAndroidAdapters(requireAndroidModules(), sharedServices);
  registerBackgroundTask(AppRegistry, { clock, channel: adapters.channel, openRuntime });
  return {
    ...adapters,
    health: createHealthSource(createHealthConnectStore(HealthConnect, Linking, storage), clock),
    TimeField: createAndroidTimeField(DateTimePickerAndroid),
  };
};

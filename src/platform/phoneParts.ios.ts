import * as HealthKit from '@kingstinct/react-native-healthkit';
import DateTimePicker from '@react-native-community/datetimepicker';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';

import { createTimerPlayer } from '@src/core/player/timerPlayer';

import { loadAppleLink } from '../../modules/apple-link';
import { createAppleLinkChannel } from './appleLink/appleLinkChannel';
import { createHealthKitStore } from './health/healthKitStore';
import { createHealthSource } from './health/healthSource';
import { createIphoneHaptics } from './iphoneHaptics';
import type { StartPhoneParts } from './phoneParts';
import { systemClock as clock } from './systemClock';
import { createIosTimeField } from './timeField/iosTimeField';

export const startPhoneParts: StartPhoneParts = () => {
  // iOS plays no haptics for an app that is locked or in the background.
  const playback = {
    clock,
    haptics: createIphoneHaptics(Haptics, clock),
    playsInBackground: false,
  };
  return {
    health: createHealthSource(createHealthKitStore(HealthKit, Linking), clock),
    channel: createAppleLinkChannel(loadAppleLink()),
    player: createTimerPlayer(playback),
    rehearsalPlayer: createTimerPlayer(playback),
    TimeField: createIosTimeField(DateTimePicker),
  };
};

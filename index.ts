import { registerRootComponent } from 'expo';
import * as Audio from 'expo-audio';
import Constants from 'expo-constants';
import * as picker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as sharing from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Linking } from 'react-native';

import { createFiles } from '@src/platform/files';
import { startPhoneParts } from '@src/platform/phoneParts';
import { createPrivacyRequests } from '@src/platform/privacyRequests';
import { createReminderScheduler } from '@src/platform/reminders';
import { sharedServices } from '@src/platform/sharedServices';
import { TONE_ASSETS } from '@src/platform/tones/toneAssets';
import { createTones } from '@src/platform/tones/tones';
import { openPhoneRuntime } from '@src/state/phoneRuntime';
import type { PhoneServices } from '@src/state/services';

import { PhoneRoot } from './app/PhoneRoot';

void SplashScreen.preventAutoHideAsync();

const services: PhoneServices = {
  device: 'phone',
  ...sharedServices,
  ...startPhoneParts(() => openPhoneRuntime(services)),
  reminders: createReminderScheduler(Notifications, Linking, sharedServices.storage),
  files: createFiles({ fileSystem, picker, sharing }),
  tones: createTones(Audio, TONE_ASSETS),
  privacyRequests: createPrivacyRequests(Linking),
  appVersion: Constants.expoConfig?.version ?? '',
};

registerRootComponent(() => createElement(PhoneRoot, { services, onReady: SplashScreen.hide }));

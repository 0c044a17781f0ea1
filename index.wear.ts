import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRegistry, Linking, Platform } from 'react-native';

import { createAndroidAdapters } from '@src/platform/android/androidAdapters';
import { registerBackgroundTask } from '@src/platform/android/backgroundTask';
import {
  createQuickStart,
  createRotary,
  createWearLifecycle,
} from '@src/platform/android/wearDevice';
import { createWearHealth } from '@src/platform/android/wearHealth';
import { sharedServices } from '@src/platform/sharedServices';
import { openRuntime } from '@src/state/runtime';
import type { WatchServices } from '@src/state/services';

import { WatchRoot } from './app/WatchRoot';
import { requireAndroidModules } from './modules/lulltap-android';
import { requireWatchModule } from './modules/lulltap-wear';

const modules = requireAndroidModules();
const watch = requireWatchModule();

const services = {
  ...sharedServices,
  ...createAndroidAdapters(modules, sharedServices),
  device: 'watch',
  health: createWearHealth({
    ...modules,
    watch,
    linking: Linking,
    apiLevel: Number(Platform.Version),
  }),
  lifecycle: createWearLifecycle(watch, sharedServices.lifecycle),
  rotary: createRotary(watch),
  quickStart: createQuickStart(watch),
} satisfies WatchServices;
const face = watch.face();

void SplashScreen.preventAutoHideAsync();
registerBackgroundTask(AppRegistry, { ...services, openRuntime: () => openRuntime(services) });
registerRootComponent(() =>
  createElement(WatchRoot, { services, face, onReady: SplashScreen.hide }),
);

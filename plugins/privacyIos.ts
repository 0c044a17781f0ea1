import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

/** Apple's codes for why the app and its libraries call each restricted API. */
const API_REASONS = {
  // The app's own preferences.
  UserDefaults: ['CA92.1'],
  // Files in the app's container, and a backup that the user picked.
  FileTimestamp: ['C617.1', '3B52.1'],
  // Time between events in the app.
  SystemBootTime: ['35F9.1'],
  // Whether there is room to write a file.
  DiskSpace: ['E174.1'],
};

const withPrivacyManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
});

// expo-notifications adds this entitlement, which a local reminder does not need.
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// The development client adds these to find Metro, and its own step to remove them runs too early.
const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSLocalNetworkUsageDescription;
    delete mod.modResults.NSBonjourServices;
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false };
    return mod;
  });

export const withIosPrivacy: ConfigPlugin<{ isProduction: boolean }> = (config, { isProduction }) =>
  withPlugins(config, [
    withPrivacyManifest,
    withoutPush,
    ...(isProduction ? [withoutLocalNetwork] : []),
  ]);

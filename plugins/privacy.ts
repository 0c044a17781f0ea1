import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidPrivacy } from './privacyAndroid';
import { withIosPrivacy } from './privacyIos';

/** Takes back what Expo's template and the libraries ask for, and an offline app must not have. */
const withPrivacy: ConfigPlugin<{ isProduction: boolean }> = (config, variant) =>
  withIosPrivacy(withAndroidPrivacy(config), variant);

export default withPrivacy;

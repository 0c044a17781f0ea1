import type { ConfigPlugin } from 'expo/config-plugins';

import { withCapability } from './wearCapability';
import { withoutPackages } from './wearLinking';

/** Makes the Android phone app one that the watch app can find, with none of the watch's code. */
const withWearCompanion: ConfigPlugin = (config) =>
  withoutPackages(withCapability(config, 'lulltap_phone'), ['lulltap-wear']);

export default withWearCompanion;

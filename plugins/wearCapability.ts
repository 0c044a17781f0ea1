import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

const RESOURCE = 'android_wear_capabilities';

/** Lets the other device's app find this one. Google Play services reads the resource by name. */
export const withCapability: ConfigPlugin<'lulltap_phone' | 'lulltap_watch'> = (config, item) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
      const kept = {
        'xmlns:tools': 'http://schemas.android.com/tools',
        'tools:keep': `@array/${RESOURCE}`,
      };
      const array = { $: { name: RESOURCE, translatable: 'false' }, item };
      await XML.writeXMLAsync({
        path: path.join(folder, 'values/wear.xml'),
        xml: { resources: { $: kept, 'string-array': array } },
      });
      return mod;
    },
  ]);

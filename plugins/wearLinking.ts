import { CodeGenerator, type ConfigPlugin, withSettingsGradle } from 'expo/config-plugins';

import { replaceInTemplate } from './wearTemplate';

/**
 * Leaves packages out of both Expo's and React Native's autolinking. The list goes into the
 * generated project, so that it holds in Android Studio too, where APP_DEVICE is not set.
 */
export const withoutPackages: ConfigPlugin<string[]> = (config, names) =>
  withSettingsGradle(config, (mod) => {
    const { contents } = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: 'unlinked-packages',
      comment: '//',
      anchor: /ReactSettingsExtension/,
      offset: 0,
      newSrc: `expoAutolinking.exclude = ${JSON.stringify(names)}`,
    });
    mod.modResults.contents = replaceInTemplate(
      contents,
      /expoAutolinking\.rnConfigCommand[^)]*/,
      'expoAutolinking.rnConfigCommand + ["--exclude"] + expoAutolinking.exclude',
    );
    return mod;
  });

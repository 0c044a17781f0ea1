import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { HEALTH_USAGE_TEXTS } from './privacyTexts';

// Both start at the generated `ios` folder, where Expo takes any `Info.plist` for the phone's.
export const WATCH_INFO_PLIST = 'Watch/Watch-Info.plist';
export const WATCH_RESOURCES = 'Watch/Resources';

const DISPLAY_FONT = '@expo-google-fonts/quicksand/600SemiBold/Quicksand_600SemiBold.ttf';

const stringsFile = (texts: Record<string, string>): string =>
  Object.entries(texts)
    .map(([key, text]) => `"${key}" = ${JSON.stringify(text)};\n`)
    .join('');

/** Writes what the watch app shares with the phone app, and what depends on the build. */
export const writeWatchFiles = (projectRoot: string, hasWorkoutMode: boolean): void => {
  const write = (file: string, content: string | Buffer): void => {
    const target = path.join(projectRoot, 'ios', file);
    fs.mkdirSync(path.dirname(target), { recursive: true });
    fs.writeFileSync(target, content);
  };
  const fixedInfo = fs.readFileSync(path.join(projectRoot, 'targets/watch/Info.plist'), 'utf8');
  const fontFile = path.basename(DISPLAY_FONT);

  write(
    WATCH_INFO_PLIST,
    plist.build({
      ...(plist.parse(fixedInfo) as object),
      ...HEALTH_USAGE_TEXTS.en,
      CFBundleLocalizations: Object.keys(HEALTH_USAGE_TEXTS),
      UIAppFonts: [fontFile],
      WKBackgroundModes: hasWorkoutMode ? ['mindfulness', 'workout-processing'] : ['mindfulness'],
      // Apple requires the audio mode of an app that plays haptics during a workout.
      ...(hasWorkoutMode && { UIBackgroundModes: ['audio'] }),
    }),
  );
  write(`${WATCH_RESOURCES}/${fontFile}`, fs.readFileSync(require.resolve(DISPLAY_FONT)));
  for (const [language, texts] of Object.entries(HEALTH_USAGE_TEXTS)) {
    write(`${WATCH_RESOURCES}/${language}.lproj/InfoPlist.strings`, stringsFile(texts));
  }
};

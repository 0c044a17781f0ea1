import type * as Localization from 'expo-localization';

import type { DeviceLocale } from '@src/core/ports/device';

export const readLocale = (
  localization: Pick<typeof Localization, 'getLocales' | 'getCalendars'>,
): DeviceLocale => ({
  languageTags: localization.getLocales().map(({ languageTag }) => languageTag),
  uses24HourClock: localization.getCalendars()[0].uses24hourClock,
});

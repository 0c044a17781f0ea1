import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { LanguageScope } from '@src/i18n/LanguageScope';
import { StartupScreen } from '@src/screens/StartupScreen/StartupScreen';
import type { Services } from '@src/state/services';
import type { PaletteName } from '@src/theme/palette';
import { DISPLAY_FONT } from '@src/theme/theme';
import { ThemeScope } from '@src/theme/ThemeScope';

export interface RootProps<S> {
  services: S;
  /** Called once there is something to show in place of the splash. */
  onReady?: () => void;
}

interface StartupProps<S, R> extends RootProps<S> {
  open: (services: S) => Promise<R>;
  /** Until the user's own choice has been read. */
  palette: PaletteName;
  children: (runtime: R) => ReactNode;
}

/** Loads the fonts and opens the data, and offers Retry if that fails. */
export const Startup = <S extends Services, R>({
  services,
  onReady,
  open,
  palette,
  children,
}: StartupProps<S, R>): ReactNode => {
  const [areFontsLoaded, fontError] = useFonts({
    [DISPLAY_FONT]: Quicksand_600SemiBold,
    ...Feather.font,
  });
  const [opened, setOpened] = useState<{ runtime: R } | { error: unknown } | null>(null);
  const [locale, setLocale] = useState(services.locale);
  const isReady = opened !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (opened) return;
    open(services).then(
      (runtime) => setOpened({ runtime }),
      (error: unknown) => setOpened({ error }),
    );
  }, [open, opened, services]);

  // Android changes the language under a running app.
  useEffect(() => services.lifecycle.subscribe(() => setLocale(services.locale())), [services]);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <LanguageScope locale={locale}>
      {isReady && 'runtime' in opened ? (
        children(opened.runtime)
      ) : (
        <ThemeScope device={services.device} palette={palette}>
          <StartupScreen
            failure={isReady && 'error' in opened ? opened : null}
            onRetry={() => setOpened(null)}
          />
        </ThemeScope>
      )}
    </LanguageScope>
  );
};

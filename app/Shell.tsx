import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';

import { QueryScope } from '@src/data/QueryScope';
import { useIsDim, useRuntime } from '@src/state/useRuntime';
import { PALETTES, type PaletteName } from '@src/theme/palette';
import { ThemeScope } from '@src/theme/ThemeScope';

interface ShellProps<Routes extends ParamListBase> {
  palette: PaletteName;
  navigation: Ref<NavigationContainerRef<Routes>>;
  children: ReactNode;
}

/** What both devices put around their stack. */
export const Shell = <Routes extends ParamListBase>({
  palette: lit,
  navigation,
  children,
}: ShellProps<Routes>): ReactNode => {
  const { device } = useRuntime().services;
  const palette = useIsDim() ? 'dim' : lit;
  const { isDark, ground } = PALETTES[palette];
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <QueryScope>
      <ThemeScope device={device} palette={palette}>
        <NavigationContainer
          ref={navigation}
          theme={{ ...base, colors: { ...base.colors, background: ground } }}
          documentTitle={{ enabled: false }}
        >
          {children}
        </NavigationContainer>
      </ThemeScope>
    </QueryScope>
  );
};

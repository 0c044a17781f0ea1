import { createContext, useContext, useMemo, type ReactNode } from 'react';

import type { DeviceKind } from '@src/core/session/session';

import type { PaletteName } from './palette';
import { buildTheme, type Theme } from './theme';

const ThemeContext = createContext(buildTheme('phone', 'light'));

export const useTheme = (): Theme => useContext(ThemeContext);

interface ThemeScopeProps {
  device: DeviceKind;
  palette: PaletteName;
  children: ReactNode;
}

export const ThemeScope = ({ device, palette, children }: ThemeScopeProps): ReactNode => {
  const theme = useMemo(() => buildTheme(device, palette), [device, palette]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

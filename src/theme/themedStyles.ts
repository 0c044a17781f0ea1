import { StyleSheet } from 'react-native';

import type { Theme } from './theme';
import { useTheme } from './ThemeScope';

/** Makes a hook that gives the sheet for the theme in scope, built once for each theme. */
export const themedStyles = <T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): (() => T) => {
  const sheets = new WeakMap<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
  return function useThemedStyles() {
    return sheetFor(useTheme());
  };
};

import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export type ColorScheme = 'light' | 'dark';
export type Theme = { scheme: ColorScheme; colors: Colors };

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per theme. A component selects one with `useStyles`. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): Record<ColorScheme, T> {
  return {
    light: StyleSheet.create(buildStyles(lightColors)),
    dark: StyleSheet.create(buildStyles(darkColors)),
  };
}

export function useStyles<T>(themedStyles: Record<ColorScheme, T>): T {
  return themedStyles[useTheme().scheme];
}

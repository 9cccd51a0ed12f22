import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useSelectedTheme } from '@/hooks/useSelectedTheme';
import { ThemeContext } from '@/theme/theme';

export function ThemeRoot({ children }: { children: ReactNode }) {
  const theme = useSelectedTheme();
  const isDark = theme.scheme === 'dark';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: theme.colors.page },
  };
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ThemeContext>
  );
}

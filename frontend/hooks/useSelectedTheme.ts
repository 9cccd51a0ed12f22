import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useDependencies } from '@/services/platform/dependencies';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { type Theme, THEMES } from '@/theme/theme';

/** Resolves the theme from the user's choice and the system, and applies it to native views. */
export function useSelectedTheme(): Theme {
  const { setNativeColorScheme } = useDependencies();
  const preferredScheme = usePreferencesStore((state) => state.colorScheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preferredScheme ?? systemScheme];

  useEffect(() => setNativeColorScheme(preferredScheme), [preferredScheme, setNativeColorScheme]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);
  return theme;
}

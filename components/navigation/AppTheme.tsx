import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform } from 'react-native';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { THEME_COLORS } from '@/constants/theme';
import { usePreferredThemeName } from '@/hooks/ui/useTheme';
import { useDeviceStore } from '@/store/useDeviceStore';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
};

/** Applies the user's theme to the app's views, the navigators and the system's own controls. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const themePreference = useDeviceStore((state) => state.themePreference);
  const themeName = usePreferredThemeName();

  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  return (
    <ThemeProvider value={NAVIGATION_THEMES[themeName]}>
      <ThemeScope themeName={themeName} className="flex-1 bg-background">
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeScope>
    </ThemeProvider>
  );
}

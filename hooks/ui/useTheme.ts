import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors, type ThemeName } from '@/constants/theme';
import { useDeviceStore } from '@/store/useDeviceStore';

export const ThemeNameContext = createContext<ThemeName>('light');

/** Resolves the user's theme setting against the system's. */
export function usePreferredThemeName(): ThemeName {
  const themePreference = useDeviceStore((state) => state.themePreference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themePreference === 'system' ? systemThemeName : themePreference;
}

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

/** For props that take no class name, such as SVG fills and native controls. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

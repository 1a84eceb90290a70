import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { THEME_COLORS, type ThemeName } from '@/constants/theme';
import { ThemeNameContext } from '@/hooks/ui/useTheme';

function createColorVariables(themeName: ThemeName): ReturnType<typeof vars> {
  const entries = Object.entries(THEME_COLORS[themeName]);
  return vars(Object.fromEntries(entries.map(([token, color]) => [`--color-${token}`, color])));
}

const COLOR_VARIABLES = {
  light: createColorVariables('light'),
  dark: createColorVariables('dark'),
};

/** A view whose descendants resolve colour tokens in themeName. */
export function ThemeScope({
  themeName,
  ...viewProps
}: Omit<ViewProps, 'style'> & { themeName: ThemeName }): ReactNode {
  return (
    <ThemeNameContext value={themeName}>
      <View {...viewProps} style={COLOR_VARIABLES[themeName]} />
    </ThemeNameContext>
  );
}

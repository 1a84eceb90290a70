import type { ReactNode } from 'react';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useTheme';
import type { IconName } from '@/types/icons';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactNode {
  const colors = useThemeColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

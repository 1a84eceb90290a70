import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { useThemeColors } from '@/hooks/ui/useTheme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  const thumbColor = colors['on-hero'];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.placeholder, true: colors.accent }}
          thumbColor={thumbColor}
          {...Platform.select({ web: { activeThumbColor: thumbColor, style: { height: 26 } } })}
        />
      }
    />
  );
}

import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useThemeColors } from '@/hooks/ui/useTheme';
import type { IconName } from '@/types/icons';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  accent: { className: 'border-b-[3px] border-shadow bg-accent', color: 'on-accent' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  danger: { className: 'border border-danger bg-danger-container', color: 'danger' },
  plain: { className: '', color: 'foreground' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  /** accent is for the one action that a screen exists for. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading = false,
  disabled,
  className,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-1',
        isCompact ? 'min-h-11 px-3' : 'min-h-[52px] px-4',
        variantClassName,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        weight="bold"
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { Text, type TextProps } from 'react-native';

import { type ColorToken, FONT_FAMILIES } from '@/constants/theme';

type FontWeight = keyof typeof FONT_FAMILIES;

// maxScale caps the system's text size, so that large text grows most where it starts smallest.
const VARIANTS = {
  display: { className: 'text-[40px] leading-[48px]', weight: 'extrabold', maxScale: 1.15 },
  title: { className: 'text-[24px] leading-[30px]', weight: 'extrabold', maxScale: 1.3 },
  heading: { className: 'text-[17px] leading-[22px]', weight: 'bold', maxScale: 1.6 },
  body: { className: 'text-[15px] leading-[20px]', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-[13px] leading-[17px]', weight: 'regular', maxScale: 2 },
  micro: { className: 'text-[11px] leading-[14px]', weight: 'regular', maxScale: 1.3 },
  overline: {
    className: 'text-[11px] uppercase leading-[15px] tracking-[1.5px]',
    weight: 'semibold',
    maxScale: 1.6,
  },
} as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  weight?: FontWeight;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  weight,
  className,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const defaults = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={defaults.maxScale}
      {...textProps}
      className={clsx(defaults.className, `text-${color}`, className)}
      style={[{ fontFamily: FONT_FAMILIES[weight ?? defaults.weight] }, style]}
    />
  );
}

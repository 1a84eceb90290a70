import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { useThemeColors, useThemeName } from '@/hooks/ui/useTheme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input with no frame. The component around it draws the focus ring. */
export function AppTextInput({ className, ...inputProps }: AppTextInputProps): ReactNode {
  const colors = useThemeColors();
  const themeName = useThemeName();
  return (
    <TextInput
      placeholderTextColor={colors.placeholder}
      keyboardAppearance={themeName}
      maxFontSizeMultiplier={1.6}
      {...inputProps}
      className={clsx(
        'min-w-0 flex-1 self-stretch text-[16px] text-foreground web:outline-none web:placeholder-shown:text-foreground',
        className,
      )}
      style={{ fontFamily: FONT_FAMILIES.regular }}
    />
  );
}

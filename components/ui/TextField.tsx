import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';

import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';

export interface TextFieldProps extends FieldProps, AppTextInputProps {
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  errorMessage,
  className,
  isPassword,
  onBlur,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      className={className}
      isFocused={isFocused}
    >
      <AppTextInput
        aria-label={label}
        {...(isPassword && {
          secureTextEntry: !isRevealed,
          autoCapitalize: 'none',
          autoCorrect: false,
        })}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        className={clsx('px-3.5 py-3', inputProps.multiline && 'max-h-32 min-h-16')}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

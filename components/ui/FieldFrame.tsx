import { type ReactNode, useEffect } from 'react';
import { clsx } from 'clsx';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, the box and the message that every field shares. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  className,
  isFocused,
  children,
}: FieldFrameProps): ReactNode {
  // A phone's screen reader does not announce role="alert".
  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(`${label}: ${errorMessage}`);
  }, [label, errorMessage]);

  return (
    <View className={clsx('gap-1.5', className)}>
      <AppText weight="semibold">{label}</AppText>
      <View
        className={clsx(
          'min-h-[50px] flex-row items-center border bg-surface',
          errorMessage ? 'border-danger' : 'border-border',
        )}
      >
        {children}
        {isFocused && (
          <View
            className={clsx(
              'pointer-events-none absolute -inset-px border-2',
              errorMessage ? 'border-danger' : 'border-primary',
            )}
          />
        )}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface StepperProps {
  label: string;
  value: number;
  /** Defaults to value. */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  className?: string;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  className,
}: StepperProps): ReactNode {
  // VoiceOver has no live regions, but reads a button's value after each press.
  const accessibilityValue = Platform.select({ ios: { text: String(valueText ?? value) } });
  return (
    <View
      role="group"
      aria-label={label}
      className={clsx(
        'flex-row items-center justify-between border border-border bg-surface',
        className,
      )}
    >
      <IconButton
        icon="minus"
        label={`Decrease ${label.toLowerCase()}`}
        accessibilityValue={accessibilityValue}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText
        aria-live="polite"
        weight="semibold"
        maxFontSizeMultiplier={1.5}
        className="min-w-10 shrink text-center"
      >
        {valueText ?? value}
      </AppText>
      <IconButton
        icon="plus"
        label={`Increase ${label.toLowerCase()}`}
        accessibilityValue={accessibilityValue}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

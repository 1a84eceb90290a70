import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** tab switches what the screen shows; radio picks a value. */
  optionRole?: 'radio' | 'tab';
  /** Required beside other content: on a phone, options that grow take the whole row. */
  isCompact?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
  isCompact,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={clsx('flex-row border border-border bg-surface', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            className={clsx(
              'min-h-11 min-w-11 shrink items-center justify-center',
              isCompact ? 'px-3' : 'grow px-1',
              isSelected && 'bg-primary',
            )}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? 'on-primary' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

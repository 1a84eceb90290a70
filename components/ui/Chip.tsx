import type { ReactNode } from 'react';
import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';

interface ChipProps {
  label: string;
  /** Omit for a chip that is a shortcut and not a filter. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      className={clsx(
        'min-h-11 min-w-11 max-w-full items-center justify-center border px-3',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
      onPress={onPress}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={isSelected ? 'on-primary' : 'foreground'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';

interface FilterButtonProps {
  label: string;
  /** Undefined while the filter is off. */
  valueText?: string;
  onPress: () => void;
  onClear: () => void;
}

export function FilterButton({ label, valueText, onPress, onClear }: FilterButtonProps): ReactNode {
  const isActive = valueText !== undefined;
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center border',
        isActive ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      <Touchable
        aria-label={`${label}: ${valueText ?? 'any'}`}
        className={clsx(
          'min-h-11 min-w-11 shrink flex-row items-center gap-1 pl-3',
          !isActive && 'pr-2',
        )}
        onPress={onPress}
      >
        <AppText
          variant="caption"
          weight="semibold"
          color={isActive ? 'on-primary' : 'foreground'}
          numberOfLines={1}
          className="shrink"
        >
          {valueText ?? label}
        </AppText>
        {!isActive && <Icon name="chevron-down" size={18} />}
      </Touchable>
      {isActive && (
        <IconButton
          icon="close"
          label={`Clear ${label.toLowerCase()}`}
          color="on-primary"
          onPress={onClear}
        />
      )}
    </View>
  );
}

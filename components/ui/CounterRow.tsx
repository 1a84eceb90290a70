import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/ui/useHasLargeText';
import { formatNumber } from '@/utils/formatCount';

const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

export interface Counter {
  label: string;
  value: number | string;
  color?: ColorToken;
  isSelected?: boolean;
  /** Makes the counter a filter. */
  onPress?: () => void;
}

function CounterCell({
  counter,
  hasDivider,
}: {
  counter: Counter;
  hasDivider: boolean;
}): ReactNode {
  const { label, value, color, isSelected = false, onPress } = counter;
  const className = clsx('flex-1 items-center px-0.5 py-2.5', isSelected && 'bg-muted');
  const content = (
    <>
      {hasDivider && <View className="absolute bottom-2.5 left-0 top-2.5 w-px bg-border" />}
      <AppText
        variant="title"
        color={value === 0 ? 'secondary' : color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {typeof value === 'number' ? formatNumber(value) : value}
      </AppText>
      <AppText variant="micro" color="secondary" className="text-center">
        {label}
      </AppText>
      {isSelected && <View className="absolute bottom-0 left-0 right-0 h-1 bg-primary" />}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${value} ${label}`}
      className={className}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

export function CounterRow({ counters }: { counters: Counter[] }): ReactNode {
  const isSplit = useHasLargeText() && counters.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  const splitIndex = Math.ceil(counters.length / 2);
  const rows = isSplit ? [counters.slice(0, splitIndex), counters.slice(splitIndex)] : [counters];
  return (
    <Card>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className={clsx('flex-row', rowIndex > 0 && 'border-t border-border')}>
          {row.map((counter, index) => (
            <CounterCell key={counter.label} counter={counter} hasDivider={index > 0} />
          ))}
        </View>
      ))}
    </Card>
  );
}

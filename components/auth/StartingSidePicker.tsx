import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type Side, SIDE_OPTIONS } from '@/constants/navigation';
import type { IconName } from '@/types/icons';

const LABEL = 'Where do you want to start?';
const SIDE_DETAILS: Record<Side, { icon: IconName; description: string }> = {
  planner: { icon: 'calendar-month-outline', description: 'My own swing, pay and tickets' },
  roster: { icon: 'account-group-outline', description: "My crew's roster and attendance" },
};

interface StartingSidePickerProps {
  value: Side;
  onChange: (side: Side) => void;
}

export function StartingSidePicker({ value, onChange }: StartingSidePickerProps): ReactNode {
  return (
    <View className="gap-1.5">
      <AppText weight="semibold">{LABEL}</AppText>
      <View role="radiogroup" aria-label={LABEL} className="flex-row gap-2">
        {SIDE_OPTIONS.map(({ value: side, label }) => {
          const isSelected = side === value;
          const color = isSelected ? 'on-primary' : 'foreground';
          return (
            <Touchable
              key={side}
              role="radio"
              aria-checked={isSelected}
              className={clsx(
                'flex-1 gap-0.5 border border-b-[3px] p-3.5',
                isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
              )}
              onPress={() => onChange(side)}
            >
              <View className="flex-row justify-between pb-2">
                <Icon name={SIDE_DETAILS[side].icon} size={30} color={color} />
                <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={color} />
              </View>
              <AppText variant="heading" color={color}>
                {label}
              </AppText>
              <AppText variant="caption" color={isSelected ? 'on-primary' : 'secondary'}>
                {SIDE_DETAILS[side].description}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" color="secondary">
        You get both, and can switch at any time.
      </AppText>
    </View>
  );
}

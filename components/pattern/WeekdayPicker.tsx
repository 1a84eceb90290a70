import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { WEEKDAY_NAMES } from '@/constants/weekdays';
import { showToast } from '@/store/useOverlayStore';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  function toggleWeekday(weekday: number): void {
    if (!weekdays.includes(weekday)) onChange([...weekdays, weekday].sort());
    else if (weekdays.length > 1) onChange(weekdays.filter((other) => other !== weekday));
    else showToast({ message: 'Keep at least one work day.', isError: true });
  }

  return (
    <View role="group" aria-label="Work days" className="flex-row gap-0.5">
      {WEEKDAY_NAMES.map((name, weekdayIndex) => {
        const weekday = weekdayIndex + 1;
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={name}
            className={clsx(
              'min-h-12 flex-1 items-center justify-center border',
              isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
            )}
            onPress={() => toggleWeekday(weekday)}
          >
            <AppText
              variant="caption"
              weight="semibold"
              color={isSelected ? 'on-primary' : 'secondary'}
              maxFontSizeMultiplier={1.3}
            >
              {name.slice(0, 3)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

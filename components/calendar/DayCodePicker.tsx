import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { DAY_CODE_STYLES, SELECTABLE_DAY_CODES } from '@/constants/dayCodes';
import type { DayCode } from '@/types/calendar';

interface DayCodePickerProps {
  value: DayCode | null;
  onChange: (dayCode: DayCode) => void;
}

export const DayCodePicker = memo(function DayCodePicker({
  value,
  onChange,
}: DayCodePickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Day type" className="flex-row flex-wrap gap-2">
      {SELECTABLE_DAY_CODES.map((dayCode) => {
        const { label, icon, background, foreground } = DAY_CODE_STYLES[dayCode];
        const isSelected = dayCode === value;
        return (
          <Touchable
            key={dayCode}
            role="radio"
            aria-checked={isSelected}
            className={clsx(
              `min-h-[52px] grow basis-[30%] flex-row items-center justify-center gap-1.5 border-2 bg-${background}`,
              isSelected ? 'border-foreground' : 'border-transparent',
            )}
            onPress={() => onChange(dayCode)}
          >
            <Icon name={isSelected ? 'check-bold' : icon} size={20} color={foreground} />
            <AppText weight="bold" color={foreground} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

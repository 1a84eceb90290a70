import type { ReactNode } from 'react';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import type { DayCode } from '@/types/calendar';

export function DayCodeTile({ dayCode }: { dayCode: DayCode }): ReactNode {
  const { label, background, foreground } = DAY_CODE_STYLES[dayCode];
  const isRostered = dayCode !== '-';
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={clsx(
        `h-8 w-8 items-center justify-center bg-${background}`,
        !isRostered && 'border border-dashed border-secondary',
      )}
    >
      {isRostered && (
        <AppText variant="caption" weight="bold" color={foreground} maxFontSizeMultiplier={1.3}>
          {dayCode}
        </AppText>
      )}
    </View>
  );
}

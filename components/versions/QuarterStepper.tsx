import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { addQuarters, formatQuarter } from '@/domain/quarter';
import type { CalendarDate } from '@/types/calendar';

interface QuarterStepperProps {
  quarterStart: CalendarDate;
  onChange: (quarterStart: CalendarDate) => void;
}

export function QuarterStepper({ quarterStart, onChange }: QuarterStepperProps): ReactNode {
  const previousStart = addQuarters(quarterStart, -1);
  const nextStart = addQuarters(quarterStart, 1);
  return (
    <View className="flex-row items-center border border-border bg-surface">
      <IconButton
        icon="chevron-left"
        label="Previous quarter"
        disabled={previousStart < MIN_DATE}
        onPress={() => onChange(previousStart)}
      />
      <AppText aria-live="polite" weight="bold" className="flex-1 text-center">
        {formatQuarter(quarterStart)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next quarter"
        disabled={nextStart > MAX_DATE}
        onPress={() => onChange(nextStart)}
      />
    </View>
  );
}

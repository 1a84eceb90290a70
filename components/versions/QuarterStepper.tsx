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

export function QuarterButton({
  quarterStart,
  offset,
  onChange,
}: QuarterStepperProps & { offset: -1 | 1 }): ReactNode {
  const targetStart = addQuarters(quarterStart, offset);
  return (
    <IconButton
      icon={offset < 0 ? 'chevron-left' : 'chevron-right'}
      label={offset < 0 ? 'Previous quarter' : 'Next quarter'}
      disabled={targetStart < MIN_DATE || targetStart > MAX_DATE}
      onPress={() => onChange(targetStart)}
    />
  );
}

export function QuarterStepper(props: QuarterStepperProps): ReactNode {
  return (
    <View className="flex-row items-center border border-border bg-surface">
      <QuarterButton {...props} offset={-1} />
      <AppText aria-live="polite" weight="bold" className="flex-1 text-center">
        {formatQuarter(props.quarterStart)}
      </AppText>
      <QuarterButton {...props} offset={1} />
    </View>
  );
}

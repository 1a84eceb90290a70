import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { addQuarters } from '@/domain/quarter';
import type { CalendarDate } from '@/types/calendar';

interface QuarterButtonProps {
  quarterStart: CalendarDate;
  offset: -1 | 1;
  isOutlined?: boolean;
}

export function QuarterButton({
  quarterStart,
  offset,
  isOutlined = true,
}: QuarterButtonProps): ReactNode {
  const quarter = addQuarters(quarterStart, offset);
  return (
    <IconButton
      icon={offset < 0 ? 'chevron-left' : 'chevron-right'}
      label={offset < 0 ? 'Previous quarter' : 'Next quarter'}
      isOutlined={isOutlined}
      disabled={quarter < MIN_DATE || quarter > MAX_DATE}
      onPress={() => router.setParams({ quarter })}
    />
  );
}

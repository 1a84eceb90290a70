import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { DateInput } from '@/components/ui/DateInput';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { addDays } from '@/domain/calendarDate';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsSocketConnected } from '@/hooks/sites/useSiteRealtime';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

interface AttendanceToolbarProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

export function AttendanceToolbar({ date, onDateChange }: AttendanceToolbarProps): ReactNode {
  const { today } = useCurrentSite();
  const isLive = useIsSocketConnected();
  const options = [
    { value: today, label: 'Today' },
    { value: addDays(today, 1), label: 'Tomorrow' },
  ];
  const isOtherDate = options.every((option) => option.value !== date);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-2">
      <View className="flex-row">
        <SegmentedControl
          label="Day"
          optionRole="tab"
          options={options}
          value={date}
          onChange={onDateChange}
        />
        <View
          className={clsx(
            'flex-row border bg-surface',
            isOtherDate ? 'w-28 border-primary' : 'w-[58px] border-l-0 border-border',
          )}
        >
          <DateInput
            label="Another day"
            text={isOtherDate ? formatDate(date, 'dayMonth') : ''}
            value={date}
            onChange={onDateChange}
            minDate={MIN_DATE}
            maxDate={MAX_DATE}
          />
        </View>
      </View>
      <Badge label={isLive ? '• Live' : 'Not live'} tone={isLive ? 'success' : 'neutral'} />
    </View>
  );
}

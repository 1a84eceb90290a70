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
import { useIsOnline } from '@/hooks/useIsOnline';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

interface AttendanceToolbarProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

export function AttendanceToolbar({ date, onDateChange }: AttendanceToolbarProps): ReactNode {
  const { today } = useCurrentSite();
  const isOnline = useIsOnline();
  const isLive = useIsSocketConnected();
  const options = [
    { value: today, label: 'Today' },
    { value: addDays(today, 1), label: 'Tomorrow' },
  ];
  const isOtherDate = options.every((option) => option.value !== date);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-1">
      <View className="shrink flex-row">
        <SegmentedControl
          isCompact
          label="Day"
          optionRole="tab"
          options={options}
          value={date}
          onChange={onDateChange}
        />
        <View
          className={clsx(
            'w-[118px] shrink flex-row border bg-surface',
            isOtherDate ? 'border-primary' : 'border-l-0 border-border',
          )}
        >
          <DateInput
            label="Date"
            text={formatDate(date, 'dayMonth')}
            value={date}
            onChange={onDateChange}
            minDate={MIN_DATE}
            maxDate={MAX_DATE}
          />
        </View>
      </View>
      {isOnline && (
        <Badge label={isLive ? 'Live' : 'Not live'} tone={isLive ? 'success' : 'neutral'} />
      )}
    </View>
  );
}

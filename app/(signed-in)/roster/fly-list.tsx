import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FlyListContent } from '@/components/flyList/FlyListContent';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Button } from '@/components/ui/Button';
import { DateInput } from '@/components/ui/DateInput';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_DATE, MIN_DATE } from '@/constants/limits';
import { addDays } from '@/domain/calendarDate';
import { useExportFlyListMutation, useFlyListQuery } from '@/hooks/reports/useFlyList';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDate } from '@/utils/formatDate';

export default function FlyListRoute(): ReactNode {
  const { today } = useCurrentSite();
  const isOnline = useIsOnline();
  const [date, setDate] = useState(today);
  const query = useFlyListQuery(date);
  const exportMutation = useExportFlyListMutation();
  return (
    <RosterScreen
      title="Fly list"
      backPath="/roster/more"
      hasOwnScroll
      trailing={
        <Button
          label="Export CSV"
          icon="tray-arrow-down"
          variant="accent"
          isCompact
          isLoading={exportMutation.isPending}
          disabled={!isOnline || !query.data?.isPublished}
          onPress={() => exportMutation.mutate(date)}
        />
      }
      toolbar={
        <View className="flex-row gap-2">
          <IconButton
            icon="chevron-left"
            label="Previous week"
            isOutlined
            onPress={() => setDate(addDays(date, -7))}
          />
          <View className="flex-1 flex-row border border-border bg-surface">
            <DateInput
              label="Date"
              text={
                date === today
                  ? `Today, ${formatDate(date)}`
                  : formatDate(date, 'weekdayDayMonthYear')
              }
              value={date}
              minDate={MIN_DATE}
              maxDate={MAX_DATE}
              onChange={setDate}
            />
          </View>
          <IconButton
            icon="chevron-right"
            label="Next week"
            isOutlined
            onPress={() => setDate(addDays(date, 7))}
          />
        </View>
      }
    >
      <FlyListContent query={query} date={date} onDateChange={setDate} />
    </RosterScreen>
  );
}

import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { DayCodeTile } from '@/components/ui/DayCodeTile';
import { ListCardItem } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScoreBadge } from '@/components/wellness/ScoreBadge';
import { ScoreChart } from '@/components/wellness/ScoreChart';
import { resolveDayCode } from '@/domain/schedule';
import type { WellbeingLogs } from '@/domain/wellbeing';
import { useSchedule } from '@/hooks/calendar/useSchedule';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { syncPlanner } from '@/store/usePlannerStore';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

interface CheckInListProps {
  logs: WellbeingLogs;
  today: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export function CheckInList({ logs, today, onSelectDate }: CheckInListProps): ReactNode {
  const contentStyle = useContentStyle();
  const schedule = useSchedule();
  const refreshControl = usePullToRefresh(syncPlanner);
  const entries = useMemo(
    () => Array.from(logs).sort(([firstDate], [secondDate]) => (firstDate < secondDate ? 1 : -1)),
    [logs],
  );
  return (
    <View className="flex-1" style={contentStyle}>
      <FlashList
        data={entries}
        keyExtractor={([date]) => date}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<ScoreChart logs={logs} today={today} />}
        ListFooterComponent={<View className="h-4" />}
        renderItem={({ item: [date, log], index }) => (
          <ListCardItem isLast={index === entries.length - 1}>
            <ListRow
              leading={<DayCodeTile dayCode={resolveDayCode(schedule, date)} />}
              title={formatDate(date, 'weekdayDayMonthYear')}
              subtitle={`${log.sleepHours} h · mood ${log.mood} · fatigue ${log.fatigue}`}
              trailing={<ScoreBadge log={log} />}
              onPress={() => onSelectDate(date)}
            />
          </ListCardItem>
        )}
      />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarDay, CalendarDayGetter } from '@/components/calendar/calendarDay';
import { MiniMonth } from '@/components/calendar/MiniMonth';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { getWeekdayIndex } from '@/domain/calendarDate';
import { listMonthDates, listMonthStartDates } from '@/domain/calendarMonth';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

const ROW_HEIGHTS = { preview: 9, full: 16 };
const WIDE_LAYOUT_SCALE = 1.5;

/** Returns "24 Days, 7 Off". */
function summarizeDays(days: CalendarDay[]): string {
  const dayCounts = new Map<string, number>();
  for (const { style } of days) dayCounts.set(style.label, (dayCounts.get(style.label) ?? 0) + 1);
  return Array.from(dayCounts, ([label, dayCount]) => `${dayCount} ${label}`).join(', ');
}

interface YearGridProps {
  year: number;
  getDay: CalendarDayGetter;
  /** Without it, the grid is a smaller preview. */
  onPressMonth?: (monthStartDate: CalendarDate) => void;
}

export function YearGrid({ year, getDay, onPressMonth }: YearGridProps): ReactNode {
  const today = useToday();
  const scale = useIsWideLayout() ? WIDE_LAYOUT_SCALE : 1;

  function renderMonth(monthStartDate: CalendarDate): ReactNode {
    const dates = listMonthDates(monthStartDate);
    const days = dates.map(getDay);
    const label = `${formatDate(monthStartDate, 'fullMonth')}: ${summarizeDays(days)}`;
    const content = (
      <>
        <AppText variant="caption" weight="semibold">
          {formatDate(monthStartDate, 'month')}
        </AppText>
        <MiniMonth
          days={days}
          firstWeekdayIndex={getWeekdayIndex(monthStartDate)}
          todayIndex={dates.indexOf(today)}
          rowHeight={ROW_HEIGHTS[onPressMonth ? 'full' : 'preview'] * scale}
        />
      </>
    );
    return onPressMonth ? (
      <Touchable
        key={monthStartDate}
        aria-label={label}
        className="w-[33.3%] gap-1 px-1.5 lg:w-1/4"
        onPress={() => onPressMonth(monthStartDate)}
      >
        {content}
      </Touchable>
    ) : (
      <View
        key={monthStartDate}
        accessible
        role="img"
        aria-label={label}
        className="w-1/4 gap-1 px-1.5"
      >
        {content}
      </View>
    );
  }

  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-1">
      {listMonthStartDates(year).map(renderMonth)}
    </View>
  );
}

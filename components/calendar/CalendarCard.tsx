import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  type CalendarDayGetter,
  DAY_STYLES,
  type DayStyle,
} from '@/components/calendar/calendarDay';
import { CalendarLegend } from '@/components/calendar/CalendarLegend';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { YearGrid } from '@/components/calendar/YearGrid';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getYear, listMonthDates, listMonthStartDates } from '@/domain/calendarMonth';
import type { CalendarView } from '@/hooks/calendar/useCalendarView';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

const MODE_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;
// In a narrower window "September 2027" does not fit beside the controls.
const FULL_MONTH_NAME_MIN_WIDTH = 388;

function CalendarHeader({ view }: { view: CalendarView }): ReactNode {
  const { width } = useWindowDimensions();
  const { mode, monthStartDate } = view;
  const year = getYear(monthStartDate);
  const monthName = formatDate(
    monthStartDate,
    width < FULL_MONTH_NAME_MIN_WIDTH ? 'month' : 'fullMonth',
  );
  return (
    <View className="flex-row items-center justify-between">
      <View className="-ml-3 max-w-[260px] flex-1 flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={`Previous ${mode}`}
          disabled={!view.hasPreviousPage}
          onPress={() => view.movePage(-1)}
        />
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="pointer-events-none -mx-2 flex-1 text-center"
        >
          {mode === 'year' ? year : `${monthName} ${year}`}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={`Next ${mode}`}
          disabled={!view.hasNextPage}
          onPress={() => view.movePage(1)}
        />
      </View>
      <SegmentedControl
        isCompact
        label="Calendar view"
        optionRole="tab"
        options={MODE_OPTIONS}
        value={mode}
        onChange={view.setMode}
      />
    </View>
  );
}

interface CalendarCardProps {
  view: CalendarView;
  getDay: CalendarDayGetter;
  /** Every style that getDay can return, in legend order. */
  dayStyles?: Record<string, DayStyle>;
  onPressDay?: (date: CalendarDate) => void;
}

export function CalendarCard({
  view,
  getDay,
  dayStyles = DAY_STYLES,
  onPressDay,
}: CalendarCardProps): ReactNode {
  const year = getYear(view.monthStartDate);
  const monthStartDates = view.mode === 'year' ? listMonthStartDates(year) : [view.monthStartDate];
  return (
    <Card className="gap-2 p-2.5">
      <CalendarHeader view={view} />
      {view.mode === 'year' ? (
        <YearGrid year={year} getDay={getDay} onPressMonth={view.showMonth} />
      ) : (
        <MonthGrid
          monthStartDate={view.monthStartDate}
          getDay={getDay}
          onPressDay={onPressDay}
          onSwipe={view.movePage}
        />
      )}
      <View className="flex-row items-center gap-2">
        <CalendarLegend
          styles={Object.values(dayStyles)}
          showsNotes={view.mode === 'month'}
          days={monthStartDates.flatMap(listMonthDates).map(getDay)}
        />
        {!view.showsToday && (
          <Button label="Today" variant="secondary" isCompact onPress={view.showToday} />
        )}
      </View>
    </Card>
  );
}

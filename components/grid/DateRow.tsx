import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { GridText } from '@/components/grid/GridText';
import { Icon } from '@/components/ui/Icon';
import { FONT_FAMILIES } from '@/constants/theme';
import { WEEKDAY_NAMES } from '@/constants/weekdays';
import { getDayOfMonth, getWeekdayIndex } from '@/domain/calendarDate';
import { findTodayIndex } from '@/domain/grid/days';
import { type GridMetrics, MAX_GRID_FONT_SCALE } from '@/domain/grid/metrics';
import { listQuarterWeeks } from '@/domain/quarter';
import type { DayWindow, GridDay } from '@/types/grid';

const MIN_ONE_LINE_WEEK_WIDTH = 56;
const MARKER_SIZE = 6;
const TODAY_ICON_SIZE = 26;

interface DateRowProps {
  days: GridDay[];
  dayWindow: DayWindow;
  metrics: GridMetrics;
}

function DayHeadings({ days, dayWindow, metrics }: DateRowProps): ReactNode {
  return days.slice(dayWindow.startIndex, dayWindow.endIndex).map(({ date, isToday }) => (
    <Text
      key={date}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      className={clsx(
        'pt-1 text-center text-[11px] leading-[15px]',
        isToday ? 'bg-primary text-on-primary' : 'text-foreground',
      )}
      style={{ width: metrics.cellWidth, fontFamily: FONT_FAMILIES.regular }}
    >
      {`${WEEKDAY_NAMES[getWeekdayIndex(date)][0]}\n`}
      <Text className="text-[13px]" style={{ fontFamily: FONT_FAMILIES.bold }}>
        {getDayOfMonth(date)}
      </Text>
    </Text>
  ));
}

function WeekHeadings({ days, metrics }: DateRowProps): ReactNode {
  const isOneLine = 7 * metrics.cellWidth >= MIN_ONE_LINE_WEEK_WIDTH;
  return listQuarterWeeks(days[0].date).map(({ startIndex, dayCount }) => {
    const { label } = days[startIndex];
    const [dayOfMonth, month] = label.split(' ');
    return (
      <View
        key={startIndex}
        className={clsx(
          'border-border',
          isOneLine ? 'justify-center pl-1' : 'mt-auto h-3/5 pl-0.5',
          startIndex > 0 && 'border-l',
        )}
        style={{ width: dayCount * metrics.cellWidth }}
      >
        {!isOneLine && Number(dayOfMonth) <= 7 && (
          <GridText color="secondary" className="absolute bottom-full left-0.5 w-10 max-w-10">
            {month}
          </GridText>
        )}
        <GridText weight="semibold" allowFontScaling={isOneLine}>
          {isOneLine ? label : dayOfMonth}
        </GridText>
      </View>
    );
  });
}

export const DateRow = memo(function DateRow({
  days,
  dayWindow,
  metrics,
}: DateRowProps): ReactNode {
  const Headings = metrics.zoom === 'days' ? DayHeadings : WeekHeadings;
  const todayIndex = findTodayIndex(days);
  return (
    <View
      className="flex-row border-b border-border bg-surface"
      style={{
        height: metrics.dateRowHeight,
        paddingLeft: dayWindow.startIndex * metrics.cellWidth,
      }}
    >
      <Headings days={days} dayWindow={dayWindow} metrics={metrics} />
      {days.map(
        ({ date, label, holidayName }, dayIndex) =>
          holidayName !== undefined && (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${holidayName}, ${label}`}
              className="absolute bottom-0.5 rotate-45 bg-placeholder"
              style={{
                left: (dayIndex + 0.5) * metrics.cellWidth - MARKER_SIZE / 2,
                width: MARKER_SIZE,
                height: MARKER_SIZE,
              }}
            />
          ),
      )}
      {metrics.zoom === 'quarter' && todayIndex >= 0 && (
        <View
          className="absolute -bottom-2.5"
          style={{ left: (todayIndex + 0.5) * metrics.cellWidth - TODAY_ICON_SIZE / 2 }}
        >
          <Icon name="menu-down" size={TODAY_ICON_SIZE} color="primary" />
        </View>
      )}
    </View>
  );
});

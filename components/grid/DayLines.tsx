import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { findTodayIndex } from '@/domain/grid/days';
import { type GridMetrics, MIN_LEGIBLE_CELL_WIDTH } from '@/domain/grid/metrics';
import { useThemeColors } from '@/hooks/ui/useTheme';
import type { DayWindow, GridDay } from '@/types/grid';

interface DayLinesProps {
  days: GridDay[];
  dayWindow: DayWindow;
  metrics: GridMetrics;
}

/** The vertical lines of every row, drawn once. The quarter zoom also marks today with one. */
export const DayLines = memo(function DayLines({
  days,
  dayWindow,
  metrics,
}: DayLinesProps): ReactNode {
  const colors = useThemeColors();
  const { cellWidth, zoom } = metrics;
  const daysPerLine = cellWidth < MIN_LEGIBLE_CELL_WIDTH ? 7 : 1;
  const lineDayIndexes = [...days.keys()]
    .slice(dayWindow.startIndex + 1, dayWindow.endIndex)
    .filter((dayIndex) => dayIndex % daysPerLine === 0);
  const todayIndex = findTodayIndex(days);
  return (
    <View className="pointer-events-none absolute inset-0">
      {lineDayIndexes.map((dayIndex) => (
        <View
          key={dayIndex}
          className="absolute bottom-0 top-0 w-px"
          style={{
            left: dayIndex * cellWidth,
            backgroundColor: colors['grid-line'],
          }}
        />
      ))}
      {zoom === 'quarter' && todayIndex >= 0 && (
        <View
          testID="today-line"
          className="absolute bottom-0 top-0 w-px bg-placeholder"
          style={{ left: (todayIndex + 0.5) * cellWidth }}
        />
      )}
    </View>
  );
});

import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/theme';
import { type DayMask, getMaskRuns } from '@/domain/grid/days';
import { getRunBounds, type GridMetrics, MIN_LEGIBLE_CELL_WIDTH } from '@/domain/grid/metrics';
import type { DayWindow } from '@/types/grid';
import type { RosterHeadcounts } from '@/types/rosters';

const MAX_BAR_HEIGHT_RATIO = 0.7;

interface HeadcountCellProps {
  headcount: number;
  maxHeadcount: number;
  isShort: boolean;
  metrics: GridMetrics;
}

/** A number in the day zoom, and a bar in the quarter zoom. */
const HeadcountCell = memo(function HeadcountCell({
  headcount,
  maxHeadcount,
  isShort,
  metrics: { zoom, cellWidth, headcountRowHeight },
}: HeadcountCellProps): ReactNode {
  if (zoom === 'quarter') {
    const gap = cellWidth < MIN_LEGIBLE_CELL_WIDTH ? 0 : 1;
    const height = (headcount / maxHeadcount) * headcountRowHeight * MAX_BAR_HEIGHT_RATIO;
    return (
      <View
        className={isShort ? 'bg-danger' : 'bg-border'}
        style={{ width: cellWidth - 2 * gap, marginHorizontal: gap, height }}
      />
    );
  }
  return (
    <Text
      allowFontScaling={false}
      className={clsx(
        'text-center text-[11px]',
        isShort ? 'text-danger underline' : 'text-foreground',
      )}
      style={{
        width: cellWidth,
        lineHeight: headcountRowHeight - 1,
        fontFamily: FONT_FAMILIES.bold,
      }}
    >
      {headcount}
    </Text>
  );
});

interface HeadcountRowProps {
  headcounts: RosterHeadcounts;
  /** Marks the days that are below a minimum. */
  shortageMask: DayMask;
  dayWindow: DayWindow;
  metrics: GridMetrics;
}

export const HeadcountRow = memo(function HeadcountRow({
  headcounts,
  shortageMask,
  dayWindow: { startIndex, endIndex },
  metrics,
}: HeadcountRowProps): ReactNode {
  const totals = headcounts.day.map(
    (dayShiftCount, index) => dayShiftCount + headcounts.night[index],
  );
  const maxTotal = Math.max(...totals);
  return (
    <View
      accessible
      role="img"
      aria-label={`On site: ${Math.min(...totals)} to ${maxTotal} a day`}
      className="flex-row items-end border-b border-border bg-surface"
      style={{ height: metrics.headcountRowHeight, paddingLeft: startIndex * metrics.cellWidth }}
    >
      {getMaskRuns(shortageMask).map((run) => (
        <View
          key={run.startIndex}
          testID="shortage-mark"
          className="absolute bottom-0 top-0 bg-danger-container"
          style={getRunBounds(run, metrics)}
        />
      ))}
      {totals.slice(startIndex, endIndex).map((total, dayOffset) => (
        <HeadcountCell
          key={startIndex + dayOffset}
          headcount={total}
          maxHeadcount={Math.max(maxTotal, 1)}
          isShort={shortageMask[startIndex + dayOffset] === '1'}
          metrics={metrics}
        />
      ))}
    </View>
  );
});

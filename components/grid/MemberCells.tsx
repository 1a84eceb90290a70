import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import { FONT_FAMILIES } from '@/constants/theme';
import { type DayCodeRun, getDayCodeRuns } from '@/domain/dayCodeRuns';
import {
  createChangeMask,
  createSpanMask,
  type DayMask,
  describeRuns,
  getMaskRuns,
  limitMaskToOnDays,
  splitRun,
} from '@/domain/grid/days';
import { getRunBounds, type GridMetrics, MIN_LEGIBLE_CELL_WIDTH } from '@/domain/grid/metrics';
import type { DayCode } from '@/types/calendar';
import type { DayWindow, GridDay } from '@/types/grid';
import type { RosterRow } from '@/types/rosters';

// Leaves room for the change mark above a bar and the warning mark below it.
const BAR_MARGIN = 5;

interface MemberCellsProps {
  row: RosterRow;
  top: number;
  warningMask: DayMask;
  days: GridDay[];
  dayWindow: DayWindow;
  metrics: GridMetrics;
}

/** Draws a run as one view. Days off are blank, and days that are not rostered are a line. */
function renderRun(run: DayCodeRun, metrics: GridMetrics): ReactNode {
  if (run.dayCode === 'O') return null;
  const bounds = getRunBounds(run, metrics);
  if (run.dayCode === '-') {
    return (
      <View key={run.startIndex} className="absolute top-[47%] h-0.5 bg-border" style={bounds} />
    );
  }
  const { background, foreground } = DAY_CODE_STYLES[run.dayCode];
  const height = metrics.rowHeight - 2 * BAR_MARGIN - 1;
  return (
    <Text
      key={run.startIndex}
      allowFontScaling={false}
      className={`absolute text-center text-[11px] bg-${background} text-${foreground}`}
      style={{
        ...bounds,
        top: BAR_MARGIN,
        height,
        lineHeight: height,
        fontFamily: FONT_FAMILIES.bold,
      }}
    >
      {bounds.width >= MIN_LEGIBLE_CELL_WIDTH && run.dayCode}
    </Text>
  );
}

function renderMarks(
  mask: DayMask,
  testID: string,
  className: string,
  metrics: GridMetrics,
): ReactNode {
  return getMaskRuns(mask).map((run) => (
    <View
      key={run.startIndex}
      testID={testID}
      className={className}
      style={getRunBounds(run, metrics)}
    />
  ));
}

export const MemberCells = memo(function MemberCells({
  row,
  top,
  warningMask,
  days,
  dayWindow,
  metrics,
}: MemberCellsProps): ReactNode {
  const runs = getDayCodeRuns(row.dayCodes);
  // A run longer than a week and than the viewport is split, so that a letter stays in view.
  const maxBarLength = Math.max(7, Math.floor(metrics.viewportWidth / metrics.cellWidth));
  const bars = runs
    .flatMap((run) => splitRun(run, maxBarLength))
    .filter(
      (bar) =>
        bar.startIndex < dayWindow.endIndex && bar.startIndex + bar.length > dayWindow.startIndex,
    );
  return (
    <View
      accessible
      role="img"
      aria-label={`${row.name}: ${describeRuns(runs, days)}`}
      className="absolute left-0 right-0 border-b border-border bg-surface"
      style={{ top, height: metrics.rowHeight }}
    >
      {bars.map((bar) => renderRun(bar, metrics))}
      {getMaskRuns(createSpanMask(days, row.overrides)).map((run) => (
        <View
          key={run.startIndex}
          testID="override-mark"
          className="absolute top-[6px] overflow-hidden pl-px"
          style={getRunBounds(run, metrics)}
        >
          <Icon
            name="lock"
            size={9}
            color={DAY_CODE_STYLES[row.dayCodes[run.startIndex] as DayCode].foreground}
          />
        </View>
      ))}
      {renderMarks(
        createChangeMask(row),
        'change-mark',
        'absolute top-px h-[3px] bg-foreground',
        metrics,
      )}
      {renderMarks(
        limitMaskToOnDays(warningMask, row.dayCodes),
        'warning-mark',
        'absolute bottom-px h-[3px] bg-danger',
        metrics,
      )}
    </View>
  );
});

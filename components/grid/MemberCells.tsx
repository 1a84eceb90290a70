import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BAR_MARGIN, DayCodeBar } from '@/components/grid/DayCodeBar';
import { Icon } from '@/components/ui/Icon';
import { getDayCodeRuns } from '@/domain/dayCodes';
import {
  createChangeMask,
  createSpanMask,
  type DayMask,
  describeRuns,
  getMaskRuns,
  limitMaskToOnDays,
  splitRun,
} from '@/domain/grid/days';
import { getRunBounds, type GridMetrics } from '@/domain/grid/metrics';
import { useEditedRow } from '@/hooks/grid/usePendingEdits';
import type { DayWindow, GridDay } from '@/types/grid';
import type { RosterRow } from '@/types/rosters';

const LOCK_SIZE = 9;
// Half the height of a bar's letter, which is centred on the row.
const LETTER_HALF_HEIGHT = 5;

interface MemberCellsProps {
  savedRow: RosterRow;
  top: number;
  warningMask: DayMask;
  days: GridDay[];
  dayWindow: DayWindow;
  metrics: GridMetrics;
}

/** Sits in a notch above the letters, because a narrow cell has no room beside its letter. */
function renderLocks(mask: DayMask, metrics: GridMetrics): ReactNode {
  const letterTop = Math.floor(metrics.rowHeight / 2) - LETTER_HALF_HEIGHT;
  const top = Math.min(BAR_MARGIN, letterTop - LOCK_SIZE);
  return getMaskRuns(mask).map((run) => {
    const { left, width } = getRunBounds(run, metrics);
    return (
      <View
        key={run.startIndex}
        testID="override-mark"
        className="absolute items-center justify-center overflow-hidden bg-surface"
        style={{ top, left, width: Math.min(width, LOCK_SIZE), height: LOCK_SIZE }}
      >
        <Icon name="lock" size={LOCK_SIZE} />
      </View>
    );
  });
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
  savedRow,
  top,
  warningMask,
  days,
  dayWindow,
  metrics,
}: MemberCellsProps): ReactNode {
  const row = useEditedRow(savedRow);
  const runs = getDayCodeRuns(row.dayCodes);
  // Days off are blank. A run longer than a week and than the viewport is split, so that a letter
  // stays in view.
  const maxBarLength = Math.max(7, Math.floor(metrics.viewportWidth / metrics.cellWidth));
  const bars = runs
    .filter((run) => run.dayCode !== 'O')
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
      {bars.map((bar) => (
        <DayCodeBar key={bar.startIndex} {...bar} metrics={metrics} />
      ))}
      {renderMarks(
        createChangeMask(row),
        'change-mark',
        'absolute top-px h-[3px] bg-foreground',
        metrics,
      )}
      {renderLocks(createSpanMask(days, row.overrides), metrics)}
      {renderMarks(
        limitMaskToOnDays(warningMask, row.dayCodes),
        'warning-mark',
        'absolute bottom-px h-[3px] bg-danger',
        metrics,
      )}
    </View>
  );
});

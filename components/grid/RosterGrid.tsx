import { type ReactNode, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { CrewHeading } from '@/components/grid/CrewHeading';
import { DateRow } from '@/components/grid/DateRow';
import { DayLines } from '@/components/grid/DayLines';
import { GridCorner, type HeadcountLabel } from '@/components/grid/GridCorner';
import { GridScroller } from '@/components/grid/GridScroller';
import { HeadcountRow } from '@/components/grid/HeadcountRow';
import { MemberCells } from '@/components/grid/MemberCells';
import { MemberNameCell } from '@/components/grid/MemberNameCell';
import { SelectionOutline } from '@/components/grid/SelectionOutline';
import { createSpanMask } from '@/domain/grid/days';
import { buildGridLayout, getSelectionRectangle } from '@/domain/grid/layout';
import { countGroupRows } from '@/domain/grid/rows';
import type { GridCommands } from '@/hooks/grid/gridCommands';
import { useGridGestures } from '@/hooks/grid/useGridGestures';
import { useGridMetrics } from '@/hooks/grid/useGridMetrics';
import { type GridScrollerHandle, useGridScroll } from '@/hooks/grid/useGridScroll';
import type { GridView } from '@/hooks/grid/useGridView';
import { useMountedWindow } from '@/hooks/grid/useMountedWindow';
import type { RosterHeadcounts } from '@/types/rosters';

export interface RosterGridProps {
  view: GridView;
  /** Null makes the grid read-only. */
  commands: GridCommands | null;
  headcounts: RosterHeadcounts;
  headcountLabel?: HeadcountLabel;
}

/** Mounts only the rows near the viewport. An edit renders its row, and not this component. */
export function RosterGrid({
  view,
  commands,
  headcounts,
  headcountLabel,
}: RosterGridProps): ReactNode {
  const { days, groups, warningsByMemberId } = view;
  const scrollerRef = useRef<GridScrollerHandle>(null);
  const { metrics, viewportHeight, isMeasured, setGridSize } = useGridMetrics(
    view.zoom,
    days.length,
  );
  const layout = useMemo(
    () => buildGridLayout(groups, metrics, viewportHeight),
    [groups, metrics, viewportHeight],
  );
  const scroll = useGridScroll(scrollerRef, view, layout);
  const { drag, gestureHandlers } = useGridGestures(view, commands, scroll, layout);

  const mounted = useMountedWindow(layout, scroll, isMeasured);
  const { dayWindow } = mounted;
  const selection = drag?.selection ?? view.selection;
  const rectangle = selection && getSelectionRectangle(selection, layout);
  const getWarningMask = (memberId: string | null): string =>
    createSpanMask(days, warningsByMemberId.get(memberId) ?? []);

  const corner = (
    <GridCorner
      visibleMonthStart={scroll.visibleMonthStart}
      memberCount={countGroupRows(groups)}
      headcountLabel={headcountLabel}
      metrics={metrics}
      onZoom={view.setZoom}
    />
  );
  const frozenHeader = (
    <View>
      <DateRow days={days} dayWindow={dayWindow} metrics={metrics} />
      <HeadcountRow
        headcounts={headcounts}
        shortageMask={getWarningMask(null)}
        dayWindow={dayWindow}
        metrics={metrics}
      />
      {rectangle && (
        <View
          className="absolute h-[3px] bg-accent"
          style={{ top: metrics.dateRowHeight - 1, left: rectangle.left, width: rectangle.width }}
        />
      )}
    </View>
  );
  const frozenColumn = (
    <>
      {mounted.crews.map(({ group, top }) => (
        <CrewHeading
          key={group.crewName}
          crewName={group.crewName}
          memberCount={group.rows.length}
          isCollapsed={group.isCollapsed}
          top={top}
          metrics={metrics}
          onPress={view.toggleCrew}
        />
      ))}
      {mounted.rows.map(({ row, top }) => (
        <MemberNameCell
          key={row.memberId}
          memberId={row.memberId}
          name={row.name}
          role={row.role}
          top={top}
          hasWarning={warningsByMemberId.has(row.memberId)}
          metrics={metrics}
          onPress={view.selectRows}
        />
      ))}
    </>
  );
  const cells = (
    <>
      {mounted.rows.map(({ row, top }) => (
        <MemberCells
          key={row.memberId}
          savedRow={row}
          top={top}
          warningMask={getWarningMask(row.memberId)}
          days={days}
          dayWindow={dayWindow}
          metrics={metrics}
        />
      ))}
      <DayLines days={days} dayWindow={dayWindow} metrics={metrics} />
      {rectangle && <SelectionOutline rectangle={rectangle} hasFillHandle={commands !== null} />}
    </>
  );

  return (
    <View className="flex-1 border-t border-border">
      <GridScroller
        ref={scrollerRef}
        frozenColumnWidth={metrics.nameColumnWidth}
        cellsSize={{ width: isMeasured ? layout.width : 0, height: layout.height }}
        initialScrollX={scroll.initialScrollX}
        layers={isMeasured ? { corner, frozenHeader, frozenColumn, cells } : null}
        gestureHandlers={gestureHandlers}
        getOffset={scroll.getOffset}
        onResize={setGridSize}
        onScroll={scroll.handleScroll}
      />
    </View>
  );
}

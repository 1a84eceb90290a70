import { useCallback, useMemo, useState } from 'react';

import { listGridDays } from '@/domain/grid/days';
import {
  EMPTY_ROW_FILTER,
  filterRows,
  groupRowsByCrew,
  groupWarningsByMemberId,
  type RowFilter,
  type WarningsByMemberId,
} from '@/domain/grid/rows';
import { type SelectionSummary, summarizeSelection } from '@/domain/grid/summaries';
import { type GridSelectionState, useGridSelection } from '@/hooks/grid/useGridSelection';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import type { CalendarDate } from '@/types/calendar';
import type { CrewGroup, GridDay, GridZoom } from '@/types/grid';
import type { RosterRow, RosterWarning } from '@/types/rosters';
import { toggleItem } from '@/utils/toggleItem';

/**
 * What a grid shows of its rows: the zoom, the filter, the collapsed crews and the selection.
 * The rows are the server's; usePendingEdits.ts adds the unsaved edits.
 */
export interface GridView extends GridSelectionState {
  days: GridDay[];
  allRows: RosterRow[];
  groups: CrewGroup[];
  /** The rows that a GridCell's rowIndex refers to. */
  visibleRows: RosterRow[];
  warningsByMemberId: WarningsByMemberId;
  selectionSummary: SelectionSummary | null;
  zoom: GridZoom;
  filter: RowFilter;
  setZoom: (zoom: GridZoom) => void;
  updateFilter: (changes: Partial<RowFilter>) => void;
  toggleCrew: (crewName: string) => void;
  showWarning: (warning: RosterWarning) => void;
}

export function useGridView(
  quarterStart: CalendarDate,
  allRows: RosterRow[],
  warnings?: RosterWarning[],
): GridView {
  const { today, holidayRegion } = useCurrentSite();
  const isWide = useIsWideLayout();
  const [chosenZoom, setZoom] = useState<GridZoom | null>(null);
  const [filter, setFilter] = useState(EMPTY_ROW_FILTER);
  const [collapsedCrewNames, setCollapsedCrewNames] = useState<string[]>([]);

  const days = useMemo(
    () => listGridDays(quarterStart, today, holidayRegion),
    [quarterStart, today, holidayRegion],
  );
  const warningsByMemberId = useMemo(() => groupWarningsByMemberId(warnings ?? []), [warnings]);
  const groups = useMemo(
    () => groupRowsByCrew(filterRows(allRows, filter, warningsByMemberId), collapsedCrewNames),
    [allRows, filter, warningsByMemberId, collapsedCrewNames],
  );
  const visibleRows = useMemo(
    () => groups.flatMap((group) => (group.isCollapsed ? [] : group.rows)),
    [groups],
  );
  const selectionState = useGridSelection(visibleRows, days);
  const { selectedRange } = selectionState;

  const toggleCrew = useCallback((crewName: string) => {
    setCollapsedCrewNames((names) => toggleItem(names, crewName));
  }, []);

  function updateFilter(changes: Partial<RowFilter>): void {
    setFilter({ ...filter, ...changes });
    // A match must not be hidden in a collapsed crew.
    setCollapsedCrewNames([]);
    selectionState.clearSelection();
  }

  function showWarning({ memberId, startDate, endDate }: RosterWarning): void {
    if (memberId === null) {
      selectionState.revealAddress({ date: startDate });
      return;
    }
    if (!visibleRows.some((row) => row.memberId === memberId)) updateFilter(EMPTY_ROW_FILTER);
    selectionState.selectAddresses({ memberId, date: endDate }, { memberId, date: startDate });
  }

  return {
    ...selectionState,
    days,
    allRows,
    groups,
    visibleRows,
    warningsByMemberId,
    selectionSummary:
      selectedRange && summarizeSelection(selectedRange, visibleRows, days, warningsByMemberId),
    zoom: chosenZoom ?? (isWide ? 'quarter' : 'days'),
    filter,
    setZoom,
    updateFilter,
    toggleCrew,
    showWarning,
  };
}

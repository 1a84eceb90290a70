import { useCallback, useState } from 'react';

import { getCellRange } from '@/domain/grid/selection';
import type { CalendarDate } from '@/types/calendar';
import type { CellRange, GridCell, GridDay, GridSelection } from '@/types/grid';
import type { RosterRow } from '@/types/rosters';

/** Unlike a GridCell, an address still means the same cell after rows are added or filtered. */
interface CellAddress {
  memberId: string;
  date: CalendarDate;
}

export interface GridSelectionState {
  selection: GridSelection | null;
  selectedRange: CellRange | null;
  /** The grid scrolls to each new value. */
  revealTarget: Partial<CellAddress> | null;
  findCell: (address: Partial<CellAddress>) => Partial<GridCell>;
  revealAddress: (address: Partial<CellAddress>) => void;
  selectAddresses: (anchor: CellAddress, focus: CellAddress) => void;
  selectCells: (selection: GridSelection) => void;
  selectRows: (firstMemberId: string, lastMemberId?: string) => void;
  clearSelection: () => void;
}

function isCompleteCell(cell: Partial<GridCell> | undefined): cell is GridCell {
  return cell?.rowIndex !== undefined && cell.dayIndex !== undefined;
}

export function useGridSelection(rows: RosterRow[], days: GridDay[]): GridSelectionState {
  const [addresses, setAddresses] = useState<CellAddress[]>([]);
  const [revealTarget, setRevealTarget] = useState<Partial<CellAddress> | null>(null);

  function findCell({ memberId, date }: Partial<CellAddress>): Partial<GridCell> {
    const rowIndex = rows.findIndex((row) => row.memberId === memberId);
    const dayIndex = days.findIndex((day) => day.date === date);
    return { ...(rowIndex >= 0 && { rowIndex }), ...(dayIndex >= 0 && { dayIndex }) };
  }

  function getAddress({ rowIndex, dayIndex }: GridCell): CellAddress {
    return { memberId: rows[rowIndex].memberId, date: days[dayIndex].date };
  }

  function selectAddresses(anchor: CellAddress, focus: CellAddress): void {
    setAddresses([anchor, focus]);
    setRevealTarget(focus);
  }

  const selectRows = useCallback(
    (firstMemberId: string, lastMemberId = firstMemberId) => {
      setAddresses([
        { memberId: lastMemberId, date: days[days.length - 1].date },
        { memberId: firstMemberId, date: days[0].date },
      ]);
      setRevealTarget({ memberId: firstMemberId });
    },
    [days],
  );

  const clearSelection = useCallback(() => {
    setAddresses([]);
    setRevealTarget(null);
  }, []);

  const [anchor, focus] = addresses.map(findCell);
  const selection = isCompleteCell(anchor) && isCompleteCell(focus) ? { anchor, focus } : null;
  return {
    selection,
    selectedRange: selection && getCellRange(selection),
    revealTarget,
    findCell,
    revealAddress: setRevealTarget,
    selectAddresses,
    selectCells: (cells) => selectAddresses(getAddress(cells.anchor), getAddress(cells.focus)),
    selectRows,
    clearSelection,
  };
}

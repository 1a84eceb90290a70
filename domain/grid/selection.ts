import type { CellRange, GridCell, GridSelection } from '@/types/grid';
import { clampNumber } from '@/utils/clampNumber';

export interface GridExtent {
  rowCount: number;
  dayCount: number;
}

export function getCellRange({ anchor, focus }: GridSelection): CellRange {
  return {
    firstRowIndex: Math.min(anchor.rowIndex, focus.rowIndex),
    lastRowIndex: Math.max(anchor.rowIndex, focus.rowIndex),
    firstDayIndex: Math.min(anchor.dayIndex, focus.dayIndex),
    lastDayIndex: Math.max(anchor.dayIndex, focus.dayIndex),
  };
}

/** The focus is the first cell of range, so that the grid scrolls to where range starts. */
export function createRangeSelection(range: CellRange): GridSelection {
  return {
    anchor: { rowIndex: range.lastRowIndex, dayIndex: range.lastDayIndex },
    focus: { rowIndex: range.firstRowIndex, dayIndex: range.firstDayIndex },
  };
}

/** Returns the smallest selection that holds range and cell, with its focus on cell's side. */
function extendRangeToCell(range: CellRange, cell: GridCell): GridSelection {
  const isAbove = cell.rowIndex < range.firstRowIndex;
  const isBefore = cell.dayIndex < range.firstDayIndex;
  return {
    anchor: {
      rowIndex: isAbove ? range.lastRowIndex : range.firstRowIndex,
      dayIndex: isBefore ? range.lastDayIndex : range.firstDayIndex,
    },
    focus: {
      rowIndex: isAbove ? cell.rowIndex : Math.max(cell.rowIndex, range.lastRowIndex),
      dayIndex: isBefore ? cell.dayIndex : Math.max(cell.dayIndex, range.lastDayIndex),
    },
  };
}

/** Extends range on one axis only, so that a finger that drifts fills no neighbouring row. */
export function extendRangeAlongAxis(range: CellRange, cell: GridCell): GridSelection {
  const rowIndex = clampNumber(cell.rowIndex, range.firstRowIndex, range.lastRowIndex);
  const dayIndex = clampNumber(cell.dayIndex, range.firstDayIndex, range.lastDayIndex);
  const isVertical = Math.abs(cell.rowIndex - rowIndex) > Math.abs(cell.dayIndex - dayIndex);
  return extendRangeToCell(range, isVertical ? { ...cell, dayIndex } : { ...cell, rowIndex });
}

export function getRangeRows<Row>(rows: Row[], range: CellRange): Row[] {
  return rows.slice(range.firstRowIndex, range.lastRowIndex + 1);
}

export interface SelectionMove {
  rowOffset: number;
  dayOffset: number;
  /** Keeps the anchor, as Shift does in a spreadsheet. */
  isExtending: boolean;
}

export function moveSelection(
  selection: GridSelection,
  { rowOffset, dayOffset, isExtending }: SelectionMove,
  { rowCount, dayCount }: GridExtent,
): GridSelection {
  const focus = {
    rowIndex: clampNumber(selection.focus.rowIndex + rowOffset, 0, rowCount - 1),
    dayIndex: clampNumber(selection.focus.dayIndex + dayOffset, 0, dayCount - 1),
  };
  return { anchor: isExtending ? selection.anchor : focus, focus };
}

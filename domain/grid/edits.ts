import { createSpanMask } from '@/domain/grid/days';
import type { GridExtent } from '@/domain/grid/selection';
import type { CellRange, DayCodeBlock, GridDay, RowEdit } from '@/types/grid';
import type { RosterRow } from '@/types/rosters';
import { groupItems } from '@/utils/groupItems';

/** Returns the one edit that spans every day on which row differs from dayCodes, or no edit. */
export function diffRow(row: RosterRow, dayCodes: string): RowEdit[] {
  const differences = Array.from(dayCodes, (dayCode, index) => dayCode !== row.dayCodes[index]);
  const startIndex = differences.indexOf(true);
  if (startIndex === -1) return [];
  const endIndex = differences.lastIndexOf(true) + 1;
  return [
    {
      memberId: row.memberId,
      startIndex,
      previousDayCodes: row.dayCodes.slice(startIndex, endIndex),
      dayCodes: dayCodes.slice(startIndex, endIndex),
    },
  ];
}

export function diffRows(previousRows: RosterRow[], rows: RosterRow[]): RowEdit[] {
  const dayCodesByMemberId = new Map(rows.map((row) => [row.memberId, row.dayCodes]));
  return previousRows.flatMap((row) =>
    diffRow(row, dayCodesByMemberId.get(row.memberId) ?? row.dayCodes),
  );
}

function spliceEdit(rowDayCodes: string, { startIndex, dayCodes }: RowEdit): string {
  const endIndex = startIndex + dayCodes.length;
  return rowDayCodes.slice(0, startIndex) + dayCodes + rowDayCodes.slice(endIndex);
}

/** Ignores the edits to other members. */
export function getEditedDayCodes(row: RosterRow, edits: RowEdit[]): string {
  return edits.filter((edit) => edit.memberId === row.memberId).reduce(spliceEdit, row.dayCodes);
}

/** If isPublished, keeps the codes against which the new ones are marked as changed. */
export function replaceDayCodes(row: RosterRow, dayCodes: string, isPublished: boolean): RosterRow {
  if (dayCodes === row.dayCodes) return row;
  const publishedDayCodes = isPublished ? (row.publishedDayCodes ?? row.dayCodes) : null;
  return { ...row, dayCodes, publishedDayCodes };
}

/** A row without an edit keeps its identity. */
export function applyEdits(rows: RosterRow[], edits: RowEdit[], isPublished: boolean): RosterRow[] {
  if (edits.length === 0) return rows;
  const editsByMemberId = groupItems(edits, ({ memberId }) => memberId);
  return rows.map((row) => {
    const rowEdits = editsByMemberId.get(row.memberId);
    return rowEdits ? replaceDayCodes(row, getEditedDayCodes(row, rowEdits), isPublished) : row;
  });
}

/** rangeRows are the rows of range only. */
export function readBlock(rangeRows: RosterRow[], range: CellRange): DayCodeBlock {
  return rangeRows.map(({ dayCodes }) =>
    dayCodes.slice(range.firstDayIndex, range.lastDayIndex + 1),
  );
}

export interface Fill {
  block: DayCodeBlock;
  range: CellRange;
  /** block repeats in phase with the first cell of sourceRange, which defaults to range. */
  sourceRange?: CellRange;
}

/**
 * Returns the edits that repeat block across range. rangeRows are the rows of range only. Cells
 * under an override are skipped.
 */
export function createFillEdits(rangeRows: RosterRow[], days: GridDay[], fill: Fill): RowEdit[] {
  const { block, range, sourceRange = range } = fill;
  return rangeRows.flatMap((row, rowOffset) => {
    // Before sourceRange a remainder is negative, and at() counts it from the end.
    const blockRowIndex = range.firstRowIndex + rowOffset - sourceRange.firstRowIndex;
    const blockRow = block.at(blockRowIndex % block.length)!;
    const overrideMask = createSpanMask(days, row.overrides);
    const dayCodes = Array.from(row.dayCodes, (dayCode, dayIndex) => {
      const isInRange = dayIndex >= range.firstDayIndex && dayIndex <= range.lastDayIndex;
      if (!isInRange || overrideMask[dayIndex] === '1') return dayCode;
      return blockRow.at((dayIndex - sourceRange.firstDayIndex) % blockRow.length);
    });
    return diffRow(row, dayCodes.join(''));
  });
}

/** Grows selectedRange to hold block, as far as the last row and the last day. */
export function getPasteRange(
  selectedRange: CellRange,
  block: DayCodeBlock,
  { rowCount, dayCount }: GridExtent,
): { range: CellRange; isClipped: boolean } {
  const { firstRowIndex, firstDayIndex } = selectedRange;
  const lastRowIndex = Math.max(selectedRange.lastRowIndex, firstRowIndex + block.length - 1);
  const lastDayIndex = Math.max(selectedRange.lastDayIndex, firstDayIndex + block[0].length - 1);
  return {
    range: {
      ...selectedRange,
      lastRowIndex: Math.min(lastRowIndex, rowCount - 1),
      lastDayIndex: Math.min(lastDayIndex, dayCount - 1),
    },
    isClipped: lastRowIndex >= rowCount || lastDayIndex >= dayCount,
  };
}

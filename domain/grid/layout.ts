import type { GridMetrics } from '@/domain/grid/metrics';
import { getCellRange } from '@/domain/grid/selection';
import type { CrewGroup, GridCell, GridSelection, Point, Rectangle } from '@/types/grid';
import type { RosterRow } from '@/types/rosters';
import { clampNumber } from '@/utils/clampNumber';

const FILL_HANDLE_RADIUS = 6;

/** The vertical position of every crew heading and of every row of an expanded crew. */
export interface GridLayout {
  crews: { group: CrewGroup; top: number }[];
  rows: { row: RosterRow; top: number }[];
  width: number;
  height: number;
  /** The visible height of the cells, without the frozen dates. */
  viewportHeight: number;
  metrics: GridMetrics;
}

export function buildGridLayout(
  groups: CrewGroup[],
  metrics: GridMetrics,
  viewportHeight: number,
): GridLayout {
  const { rowHeight, crewRowHeight } = metrics;
  const width = metrics.dayCount * metrics.cellWidth;
  const layout: GridLayout = { crews: [], rows: [], width, height: 0, viewportHeight, metrics };
  for (const group of groups) {
    layout.crews.push({ group, top: layout.height });
    layout.height += crewRowHeight;
    if (group.isCollapsed) continue;
    for (const row of group.rows) {
      layout.rows.push({ row, top: layout.height });
      layout.height += rowHeight;
    }
  }
  return layout;
}

/** point is relative to the top left of the first crew heading's first day. */
export function findNearestCell(point: Point, { rows, metrics }: GridLayout): GridCell {
  const rowIndex = rows.findLastIndex(({ top }) => top <= point.y);
  return {
    rowIndex: Math.max(rowIndex, 0),
    dayIndex: clampNumber(Math.floor(point.x / metrics.cellWidth), 0, metrics.dayCount - 1),
  };
}

/** Returns null for a point on a crew heading or below the last row. */
export function findCellAtPoint(point: Point, layout: GridLayout): GridCell | null {
  const cell = findNearestCell(point, layout);
  const top = layout.rows.at(cell.rowIndex)?.top;
  return top !== undefined && point.y >= top && point.y < top + layout.metrics.rowHeight
    ? cell
    : null;
}

/** Returns null if selection reaches past the last row. */
export function getSelectionRectangle(
  selection: GridSelection,
  layout: GridLayout,
): Rectangle | null {
  const { cellWidth, rowHeight } = layout.metrics;
  const range = getCellRange(selection);
  if (range.lastRowIndex >= layout.rows.length) return null;
  const { top } = layout.rows[range.firstRowIndex];
  return {
    top,
    left: range.firstDayIndex * cellWidth,
    width: (range.lastDayIndex - range.firstDayIndex + 1) * cellWidth,
    height: layout.rows[range.lastRowIndex].top + rowHeight - top,
  };
}

/** The handle is on the bottom right corner of selection. For a finger it is that whole cell. */
export function isOnFillHandle(
  point: Point,
  isTouch: boolean,
  selection: GridSelection,
  layout: GridLayout,
): boolean {
  const rectangle = getSelectionRectangle(selection, layout);
  if (!rectangle) return false;
  const offsetX = point.x - (rectangle.left + rectangle.width);
  const offsetY = point.y - (rectangle.top + rectangle.height);
  const minOffsetX = isTouch ? -layout.metrics.cellWidth : -FILL_HANDLE_RADIUS;
  const minOffsetY = isTouch ? -layout.metrics.rowHeight : -FILL_HANDLE_RADIUS;
  return (
    offsetX >= minOffsetX &&
    offsetY >= minOffsetY &&
    Math.max(offsetX, offsetY) <= FILL_HANDLE_RADIUS
  );
}

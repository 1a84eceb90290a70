import type { GridLayout } from '@/domain/grid/layout';
import type { GridMetrics } from '@/domain/grid/metrics';
import type { DayWindow, GridCell, Point } from '@/types/grid';
import { clampNumber } from '@/utils/clampNumber';

const OVERSCAN_ROW_COUNT = 7;
const WINDOW_STEP_ROW_COUNT = 2;
// A finger cannot pass the right edge of the screen, so scrolling starts just inside it.
const RIGHT_EDGE_WIDTH = 20;

/** Rounds scrollY down, so that the mounted rows change once per step and not once per frame. */
export function getWindowTop(scrollY: number, { rowHeight }: GridMetrics): number {
  const stepHeight = WINDOW_STEP_ROW_COUNT * rowHeight;
  return Math.max(0, Math.floor(scrollY / stepHeight) * stepHeight);
}

export type RowWindow = Pick<GridLayout, 'crews' | 'rows'>;

/** Returns the viewport at windowTop, with overscanRowCount rows on both sides. */
export function getRowWindow(
  layout: GridLayout,
  windowTop: number,
  overscanRowCount = OVERSCAN_ROW_COUNT,
): RowWindow {
  const overscanHeight = overscanRowCount * layout.metrics.rowHeight;
  // After a filter shortens layout, windowTop is stale until the next scroll event.
  const viewportTop = clampNumber(windowTop, 0, layout.height - layout.viewportHeight);
  const minTop = viewportTop - overscanHeight;
  const maxTop = viewportTop + layout.viewportHeight + overscanHeight;
  const isMounted = ({ top }: { top: number }): boolean => top >= minTop && top < maxTop;
  return { crews: layout.crews.filter(isMounted), rows: layout.rows.filter(isMounted) };
}

export function getVisibleDayWindow(scrollX: number, metrics: GridMetrics): DayWindow {
  const { cellWidth, viewportWidth, dayCount } = metrics;
  return {
    startIndex: Math.floor(scrollX / cellWidth),
    endIndex: Math.min(dayCount, Math.ceil((scrollX + viewportWidth) / cellWidth)),
  };
}

function clampScrollOffset(offset: Point, layout: GridLayout): Point {
  return {
    x: clampNumber(offset.x, 0, layout.width - layout.metrics.viewportWidth),
    y: clampNumber(offset.y, 0, layout.height - layout.viewportHeight),
  };
}

/** Scrolls an adjacent cell just into view, and a distant one to a quarter of the viewport. */
function revealOnAxis(
  offset: number,
  viewportLength: number,
  cellStart: number,
  cellLength: number,
): number {
  const nearestOffset = clampNumber(offset, cellStart + cellLength - viewportLength, cellStart);
  const isDistant = Math.abs(nearestOffset - offset) > 3 * cellLength;
  if (!isDistant) return nearestOffset;
  return cellStart - Math.floor(viewportLength / 4 / cellLength) * cellLength;
}

/** Returns a scroll offset at which the row and the day are visible. Either may be omitted. */
export function getRevealOffset(
  { rowIndex, dayIndex }: Partial<GridCell>,
  offset: Point,
  layout: GridLayout,
): Point {
  const { viewportWidth, cellWidth, rowHeight } = layout.metrics;
  let { x, y } = offset;
  if (dayIndex !== undefined) {
    x = revealOnAxis(x, viewportWidth, dayIndex * cellWidth, cellWidth);
  }
  if (rowIndex !== undefined) {
    y = revealOnAxis(y, layout.viewportHeight, layout.rows[rowIndex].top, rowHeight);
  }
  return clampScrollOffset({ x, y }, layout);
}

/** Returns the horizontal offset that shows dayIndex after two earlier days. */
export function getDayScrollX(dayIndex: number, layout: GridLayout): number {
  return clampScrollOffset({ x: (dayIndex - 2) * layout.metrics.cellWidth, y: 0 }, layout).x;
}

function getOverflowDirection(position: number, length: number): number {
  return Math.sign(position - clampNumber(position, 0, length));
}

/** Moves offset by one cell towards a pointer that was dragged out of the cell viewport. */
export function getAutoScrollOffset(
  viewportPoint: Point,
  offset: Point,
  layout: GridLayout,
): Point {
  const { viewportWidth, cellWidth, rowHeight } = layout.metrics;
  const directionX = getOverflowDirection(viewportPoint.x, viewportWidth - RIGHT_EDGE_WIDTH);
  const directionY = getOverflowDirection(viewportPoint.y, layout.viewportHeight);
  const movedOffset = {
    x: offset.x + directionX * cellWidth,
    y: offset.y + directionY * rowHeight,
  };
  return clampScrollOffset(movedOffset, layout);
}

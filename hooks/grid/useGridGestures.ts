import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  findCellAtPoint,
  findNearestCell,
  type GridLayout,
  isOnFillHandle,
} from '@/domain/grid/layout';
import { MIN_LEGIBLE_CELL_WIDTH } from '@/domain/grid/metrics';
import { getAutoScrollOffset } from '@/domain/grid/scrolling';
import { extendRangeAlongAxis, getCellRange } from '@/domain/grid/selection';
import type { GridCommands } from '@/hooks/grid/gridCommands';
import type { GridScroll } from '@/hooks/grid/useGridScroll';
import type { GridView } from '@/hooks/grid/useGridView';
import { playPressHaptic, playSelectionHaptic } from '@/services/haptics';
import type { CellRange, GridSelection, Point } from '@/types/grid';

const AUTO_SCROLL_INTERVAL_MS = 100;

/** Each point is relative to the top left of the cells, including the part scrolled out of view. */
export interface GridGestureHandlers {
  onTap: (point: Point) => void;
  onDragStart: (point: Point, options: { isTouch: boolean; isExtending?: boolean }) => void;
  onDragMove: (point: Point) => void;
  /** isCompleted is false when the system cancels the gesture. */
  onDragEnd: (isCompleted: boolean) => void;
}

interface GridDrag {
  selection: GridSelection;
  /** The cells to repeat, when the drag started on the fill handle. */
  fillSourceRange: CellRange | null;
  isTouch: boolean;
}

/** Resolves taps and drags to cells. A drag reaches view and commands only when it ends. */
export function useGridGestures(
  view: GridView,
  commands: GridCommands | null,
  scroll: GridScroll,
  layout: GridLayout,
): { drag: GridDrag | null; gestureHandlers: GridGestureHandlers } {
  const [drag, setDrag] = useState<GridDrag | null>(null);
  // Several gesture events can arrive between two renders, so the handlers read these refs.
  const dragRef = useRef<GridDrag | null>(null);
  const viewportPointRef = useRef<Point | null>(null);

  function updateDrag(nextDrag: GridDrag | null): void {
    dragRef.current = nextDrag;
    setDrag(nextDrag);
  }

  function onTap(point: Point): void {
    const cell = findCellAtPoint(point, layout);
    if (!cell) return;
    playSelectionHaptic();
    view.selectCells({ anchor: cell, focus: cell });
    if (layout.metrics.cellWidth < MIN_LEGIBLE_CELL_WIDTH) view.setZoom('days');
  }

  const onDragStart: GridGestureHandlers['onDragStart'] = (point, { isTouch, isExtending }) => {
    const { selection, selectedRange } = view;
    const cell = findCellAtPoint(point, layout);
    viewportPointRef.current = null;
    if (isTouch) playPressHaptic();
    if (commands && selection && isOnFillHandle(point, isTouch, selection, layout)) {
      updateDrag({ selection, fillSourceRange: selectedRange, isTouch });
    } else if (cell) {
      const anchor = isExtending && selection ? selection.anchor : cell;
      updateDrag({ selection: { anchor, focus: cell }, fillSourceRange: null, isTouch });
    }
  };

  function extendDrag(point: Point): void {
    const currentDrag = dragRef.current;
    if (!currentDrag) return;
    const { anchor, focus } = currentDrag.selection;
    const cell = findNearestCell(point, layout);
    const selection = currentDrag.fillSourceRange
      ? extendRangeAlongAxis(currentDrag.fillSourceRange, cell)
      : { anchor, focus: cell };
    const { rowIndex, dayIndex } = selection.focus;
    if (rowIndex === focus.rowIndex && dayIndex === focus.dayIndex) return;
    if (currentDrag.isTouch) playSelectionHaptic();
    updateDrag({ ...currentDrag, selection });
  }

  function onDragMove(point: Point): void {
    const offset = scroll.getOffset();
    viewportPointRef.current = { x: point.x - offset.x, y: point.y - offset.y };
    extendDrag(point);
  }

  function onDragEnd(isCompleted: boolean): void {
    const endedDrag = dragRef.current;
    updateDrag(null);
    if (!endedDrag || !isCompleted) return;
    const range = getCellRange(endedDrag.selection);
    // Another editor can remove a member during the drag.
    if (range.lastRowIndex >= layout.rows.length) return;
    if (endedDrag.fillSourceRange) commands?.repeatRange(endedDrag.fillSourceRange, range);
    view.selectCells(endedDrag.selection);
  }

  const scrollTowardsPointer = useEffectEvent(() => {
    const viewportPoint = viewportPointRef.current;
    if (!viewportPoint) return;
    const offset = getAutoScrollOffset(viewportPoint, scroll.getOffset(), layout);
    scroll.scrollTo(offset);
    extendDrag({ x: viewportPoint.x + offset.x, y: viewportPoint.y + offset.y });
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    const intervalId = setInterval(scrollTowardsPointer, AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isDragging]);

  return { drag, gestureHandlers: { onTap, onDragStart, onDragMove, onDragEnd } };
}

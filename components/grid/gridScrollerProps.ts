import type { ReactNode, Ref } from 'react';

import type { GridGestureHandlers } from '@/hooks/grid/useGridGestures';
import type { GridScrollerHandle } from '@/hooks/grid/useGridScroll';
import type { Point, Size } from '@/types/grid';

/** A finger that rests this long starts a drag. One that moves sooner scrolls. */
export const LONG_PRESS_DURATION_MS = 250;

export interface GridScrollerProps {
  ref: Ref<GridScrollerHandle>;
  frozenColumnWidth: number;
  cellsSize: Size;
  /** Applied whenever cellsSize.width changes. */
  initialScrollX: number;
  /** Null until onResize has reported a size. */
  layers: {
    corner: ReactNode;
    frozenHeader: ReactNode;
    /** Drawn above the cells, so its crew headings can span the viewport. */
    frozenColumn: ReactNode;
    cells: ReactNode;
  } | null;
  gestureHandlers: GridGestureHandlers;
  /** Returns the offset that onScroll has reported. */
  getOffset: () => Point;
  onResize: (size: Size) => void;
  onScroll: (offset: Partial<Point>) => void;
}

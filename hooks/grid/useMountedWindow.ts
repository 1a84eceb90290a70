import { useDeferredValue, useMemo } from 'react';

import type { GridLayout } from '@/domain/grid/layout';
import { getRowWindow, getVisibleDayWindow, type RowWindow } from '@/domain/grid/scrolling';
import type { GridScroll } from '@/hooks/grid/useGridScroll';
import type { DayWindow } from '@/types/grid';

/**
 * Returns the rows and days to mount. The first frame has only the visible ones. A background
 * render then adds nearby rows and every day, so that a fling never shows blank days.
 */
export function useMountedWindow(
  layout: GridLayout,
  { windowTop, initialScrollX }: GridScroll,
  isMeasured: boolean,
): RowWindow & { dayWindow: DayWindow } {
  const isFirstFrame = !useDeferredValue(isMeasured);
  const { startIndex, endIndex } = isFirstFrame
    ? getVisibleDayWindow(initialScrollX, layout.metrics)
    : { startIndex: 0, endIndex: layout.metrics.dayCount };
  const dayWindow = useMemo(() => ({ startIndex, endIndex }), [startIndex, endIndex]);
  return { ...getRowWindow(layout, windowTop, isFirstFrame ? 0 : undefined), dayWindow };
}

import {
  type ReactNode,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';

import {
  type GridScrollerProps,
  LONG_PRESS_DURATION_MS,
} from '@/components/grid/gridScrollerProps';
import { usePointerGestures } from '@/hooks/grid/usePointerGestures';
import type { Point } from '@/types/grid';

/** A browser scrolls one element on both axes, and sticky positioning freezes names and dates. */
export function GridScroller({
  ref,
  frozenColumnWidth,
  cellsSize,
  initialScrollX,
  layers,
  gestureHandlers,
  onResize,
  onScroll,
}: GridScrollerProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  const pointerProps = usePointerGestures(gestureHandlers, LONG_PRESS_DURATION_MS);

  function reportOffset(): void {
    const { scrollLeft, scrollTop } = elementRef.current!;
    onScroll({ x: scrollLeft, y: scrollTop });
  }

  // The scroll event follows a frame later, by when a pointer event may have used the old offset.
  function scrollTo({ x, y }: Partial<Point>): void {
    elementRef.current!.scrollTo({ left: x, top: y });
    reportOffset();
  }

  useImperativeHandle(ref, () => ({ scrollTo }));

  useLayoutEffect(() => {
    const element = elementRef.current!;
    function reportSize(): void {
      // The client size excludes the scroll bars, and is 0 while another screen covers the grid.
      const { clientWidth, clientHeight } = element;
      if (clientWidth > 0) onResize({ width: clientWidth, height: clientHeight });
    }
    reportSize();
    const observer = new ResizeObserver(reportSize);
    observer.observe(element);
    return () => observer.disconnect();
  }, [onResize]);

  const scrollToInitialX = useEffectEvent(() => {
    if (layers) scrollTo({ x: initialScrollX });
  });
  useLayoutEffect(() => scrollToInitialX(), [cellsSize.width]);

  return (
    <div
      ref={elementRef}
      role="group"
      aria-label="Roster grid"
      tabIndex={0}
      className="absolute inset-0 select-none overflow-x-auto overflow-y-scroll overscroll-none -outline-offset-2 [overflow-anchor:none]"
      onScroll={reportOffset}
    >
      {layers && (
        <div className="overflow-clip" style={{ width: frozenColumnWidth + cellsSize.width }}>
          <div className="sticky top-0 z-20 flex">
            <div className="sticky left-0 z-10">{layers.corner}</div>
            <div style={{ width: cellsSize.width }}>{layers.frozenHeader}</div>
          </div>
          <div className="flex">
            <div className="sticky left-0 z-10" style={{ width: frozenColumnWidth }}>
              {layers.frozenColumn}
            </div>
            <div {...pointerProps} className="relative cursor-cell" style={cellsSize}>
              {layers.cells}
            </div>
          </div>
        </div>
      )}
    </div>
  );
}

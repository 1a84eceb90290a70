import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { GridLayout } from '@/domain/grid/layout';
import { getDayScrollX, getRevealOffset, getWindowTop } from '@/domain/grid/scrolling';
import type { GridView } from '@/hooks/grid/useGridView';
import type { CalendarDate } from '@/types/calendar';
import type { Point } from '@/types/grid';

export interface GridScrollerHandle {
  scrollTo: (offset: Point) => void;
}

export interface GridScroll {
  windowTop: number;
  /** Shows the selection, or else today. */
  initialScrollX: number;
  /** The first day of the month at the left edge of the viewport. */
  visibleMonthStart: CalendarDate;
  getOffset: () => Point;
  scrollTo: (offset: Point) => void;
  handleScroll: (offset: Partial<Point>) => void;
}

/** Tracks the scroll offset without rendering on each frame, and scrolls to view.revealTarget. */
export function useGridScroll(
  scrollerRef: RefObject<GridScrollerHandle | null>,
  view: GridView,
  layout: GridLayout,
): GridScroll {
  const { metrics, viewportHeight } = layout;
  const { days, filter, revealTarget, selection } = view;
  const offsetRef = useRef<Point>({ x: 0, y: 0 });
  const [windowTop, setWindowTop] = useState(0);
  const [scrolledMonthStart, setScrolledMonthStart] = useState<CalendarDate | null>(null);
  const initialDayIndex = selection?.focus.dayIndex ?? days.findIndex((day) => day.isToday);
  const initialScrollX = getDayScrollX(initialDayIndex, layout);

  function getMonthStart(scrollX: number): CalendarDate {
    const { date } = days[Math.round(scrollX / metrics.cellWidth)] ?? days[0];
    return `${date.slice(0, 7)}-01`;
  }

  function handleScroll(offset: Partial<Point>): void {
    offsetRef.current = { ...offsetRef.current, ...offset };
    if (offset.x !== undefined) setScrolledMonthStart(getMonthStart(offset.x));
    if (offset.y !== undefined) setWindowTop(getWindowTop(offset.y, metrics));
  }

  function scrollTo(offset: Point): void {
    if (offset.x === offsetRef.current.x && offset.y === offsetRef.current.y) return;
    scrollerRef.current?.scrollTo(offset);
    handleScroll(offset);
  }

  const scrollToTop = useEffectEvent(() => scrollTo({ ...offsetRef.current, y: 0 }));
  useEffect(() => scrollToTop(), [filter]);

  const scrollToTarget = useEffectEvent(() => {
    if (!revealTarget) return;
    scrollTo(getRevealOffset(view.findCell(revealTarget), offsetRef.current, layout));
  });
  // The selection bar shortens the viewport when it opens, which can cover the target.
  useEffect(() => scrollToTarget(), [revealTarget, viewportHeight]);

  return {
    windowTop,
    initialScrollX,
    visibleMonthStart: scrolledMonthStart ?? getMonthStart(initialScrollX),
    getOffset: () => offsetRef.current,
    scrollTo,
    handleScroll,
  };
}

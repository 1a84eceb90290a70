import {
  type RefObject,
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import { getMonthStartDate } from '@/domain/calendarMonth';
import { findTodayIndex } from '@/domain/grid/days';
import type { GridLayout } from '@/domain/grid/layout';
import type { GridMetrics } from '@/domain/grid/metrics';
import { getDayScrollX, getRevealOffset, getWindowTop } from '@/domain/grid/scrolling';
import type { GridView } from '@/hooks/grid/useGridView';
import type { CalendarDate } from '@/types/calendar';
import type { GridDay, Point } from '@/types/grid';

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

function getMonthStartAtX(x: number, days: GridDay[], { cellWidth }: GridMetrics): CalendarDate {
  const { date } = days[Math.round(x / cellWidth)] ?? days[0];
  return getMonthStartDate(date);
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
  const monthStartRef = useRef<CalendarDate | null>(null);
  const [windowTop, setWindowTop] = useState(0);
  const [scrolledMonthStart, setScrolledMonthStart] = useState<CalendarDate | null>(null);
  const initialDayIndex = selection?.focus.dayIndex ?? findTodayIndex(days);
  const initialScrollX = getDayScrollX(initialDayIndex, layout);

  const handleScroll = useCallback(
    (offset: Partial<Point>) => {
      offsetRef.current = { ...offsetRef.current, ...offset };
      const { x, y } = offset;
      if (y !== undefined) setWindowTop(getWindowTop(y, metrics));
      if (x === undefined) return;
      const monthStart = getMonthStartAtX(x, days, metrics);
      // React can render for a transition that changes nothing, and a browser always reports x.
      if (monthStart === monthStartRef.current) return;
      monthStartRef.current = monthStart;
      // The scroll to initialScrollX would otherwise render the grid again before its first paint.
      startTransition(() => setScrolledMonthStart(monthStart));
    },
    [days, metrics],
  );

  function scrollTo(offset: Point): void {
    if (offset.x === offsetRef.current.x && offset.y === offsetRef.current.y) return;
    scrollerRef.current?.scrollTo(offset);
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
    visibleMonthStart: scrolledMonthStart ?? getMonthStartAtX(initialScrollX, days, metrics),
    getOffset: () => offsetRef.current,
    scrollTo,
    handleScroll,
  };
}

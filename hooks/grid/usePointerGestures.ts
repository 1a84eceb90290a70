import {
  type DOMAttributes,
  type PointerEvent,
  type RefCallback,
  useCallback,
  useRef,
} from 'react';

import type { GridGestureHandlers } from '@/hooks/grid/useGridGestures';
import type { Point } from '@/types/grid';

type PointerProps = DOMAttributes<HTMLElement> & { ref: RefCallback<HTMLElement> };

function getPoint({ currentTarget, clientX, clientY }: PointerEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Returns the props of a DOM element. A mouse drags at once, and a finger after a long press. */
export function usePointerGestures(
  handlers: GridGestureHandlers,
  longPressDurationMs: number,
): PointerProps {
  const phaseRef = useRef<'idle' | 'pressing' | 'dragging'>('idle');
  const longPressTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  // React's touch listeners are passive, so they cannot stop the browser from scrolling.
  const attachTouchListener = useCallback((element: HTMLElement) => {
    function preventScroll(event: TouchEvent): void {
      if (phaseRef.current === 'dragging') event.preventDefault();
    }
    element.addEventListener('touchmove', preventScroll, { passive: false });
    return () => element.removeEventListener('touchmove', preventScroll);
  }, []);

  function handlePointerDown(event: PointerEvent): void {
    if (event.button !== 0 || !event.isPrimary) return;
    const point = getPoint(event);
    const options = { isTouch: event.pointerType !== 'mouse', isExtending: event.shiftKey };
    function startDrag(): void {
      phaseRef.current = 'dragging';
      handlers.onDragStart(point, options);
    }
    event.currentTarget.setPointerCapture(event.pointerId);
    phaseRef.current = 'pressing';
    if (options.isTouch) longPressTimeoutRef.current = setTimeout(startDrag, longPressDurationMs);
    else startDrag();
  }

  function handlePointerEnd(event: PointerEvent): void {
    const isCompleted = event.type === 'pointerup';
    clearTimeout(longPressTimeoutRef.current);
    if (phaseRef.current === 'dragging') handlers.onDragEnd(isCompleted);
    if (phaseRef.current === 'pressing' && isCompleted) handlers.onTap(getPoint(event));
    phaseRef.current = 'idle';
  }

  return {
    ref: attachTouchListener,
    onPointerDown: handlePointerDown,
    onPointerMove: (event) => {
      if (phaseRef.current === 'dragging') handlers.onDragMove(getPoint(event));
    },
    onPointerUp: handlePointerEnd,
    onPointerCancel: handlePointerEnd,
    onContextMenu: (event) => {
      if (phaseRef.current !== 'idle') event.preventDefault();
    },
  };
}

import { type ReactNode, useImperativeHandle, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';

import {
  type GridScrollerProps,
  LONG_PRESS_DURATION_MS,
} from '@/components/grid/gridScrollerProps';
import { type DateSwipeHandlers, useDateSwipe } from '@/hooks/grid/useDateSwipe';
import type { GridGestureHandlers } from '@/hooks/grid/useGridGestures';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import type { Point } from '@/types/grid';

const MAX_TAP_DISTANCE = 10;

/** The drag fails if the finger moves before the long press, which leaves it to the scroll views. */
function createCellGesture(handlers: GridGestureHandlers): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('grid-drag')
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart((event) => handlers.onDragStart(event, { isTouch: true }))
    .onUpdate((event) => handlers.onDragMove(event))
    .onEnd((_event, isCompleted) => handlers.onDragEnd(isCompleted));
  const tap = Gesture.Tap()
    .withTestId('grid-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => handlers.onTap(event));
  return Gesture.Race(drag, tap);
}

function createDateGesture(handlers: DateSwipeHandlers): PanGesture {
  return Gesture.Pan()
    .withTestId('grid-date-swipe')
    .runOnJS(true)
    .activeOffsetX([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE])
    .onStart(handlers.onStart)
    .onUpdate(handlers.onMove)
    .onEnd(handlers.onEnd);
}

/**
 * Scrolls the cells on both axes. The names share the cells' vertical scroll view and the native
 * driver translates the dates, so both follow the scroll on the UI thread.
 */
export function GridScroller({
  ref,
  frozenColumnWidth,
  cellsSize,
  initialScrollX,
  layers,
  gestureHandlers,
  getOffset,
  onResize,
  onScroll,
}: GridScrollerProps): ReactNode {
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [translateX] = useState(() => Animated.multiply(scrollX, -1));
  const dateSwipeHandlers = useDateSwipe(horizontalRef, getOffset);
  const refreshControl = usePullToRefresh(invalidateSiteQueries);

  // Android runs a scroll command before the layout changes of the same frame, such as new rows.
  function scrollTo({ x, y }: Partial<Point>): void {
    requestAnimationFrame(() => {
      if (x !== undefined) horizontalRef.current?.scrollTo({ x, animated: false });
      if (y !== undefined) verticalRef.current?.scrollTo({ y, animated: false });
    });
  }

  useImperativeHandle(ref, () => ({ scrollTo }));

  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          onScroll({ x: nativeEvent.contentOffset.x }),
      }),
    [scrollX, onScroll],
  );

  return (
    <View
      testID="roster-grid"
      className="flex-1"
      onLayout={({ nativeEvent }) => onResize(nativeEvent.layout)}
    >
      {layers && (
        <>
          <View className="flex-row">
            {layers.corner}
            <GestureDetector gesture={createDateGesture(dateSwipeHandlers)}>
              <View collapsable={false} className="flex-1 overflow-hidden">
                <Animated.View
                  style={{ width: cellsSize.width, transform: [{ translateX }] }}
                  onLayout={() => scrollTo({ x: initialScrollX })}
                >
                  {layers.frozenHeader}
                </Animated.View>
              </View>
            </GestureDetector>
          </View>
          <ScrollView
            ref={verticalRef}
            testID="grid-rows"
            keyboardDismissMode="on-drag"
            refreshControl={refreshControl}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
          >
            <Animated.ScrollView
              ref={horizontalRef}
              testID="grid-days"
              horizontal
              bounces={false}
              overScrollMode="never"
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={16}
              style={{ marginLeft: frozenColumnWidth }}
              onScroll={handleHorizontalScroll}
            >
              <GestureDetector gesture={createCellGesture(gestureHandlers)}>
                <View testID="grid-cells" collapsable={false} style={cellsSize}>
                  {layers.cells}
                </View>
              </GestureDetector>
            </Animated.ScrollView>
            <View pointerEvents="box-none" className="absolute inset-0">
              {layers.frozenColumn}
            </View>
          </ScrollView>
        </>
      )}
    </View>
  );
}

import { type RefObject, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { Point } from '@/types/grid';

// After a release, the days scroll as far as the finger would have moved in this time.
const FLING_DURATION_SECONDS = 0.25;

export interface DateSwipeHandlers {
  onStart: () => void;
  onMove: (event: { translationX: number }) => void;
  onEnd: (event: { translationX: number; velocityX: number }) => void;
}

/** On a phone the dates are outside the days' scroll view, so a swipe on them is passed to it. */
export function useDateSwipe(
  scrollViewRef: RefObject<ScrollView | null>,
  getOffset: () => Point,
): DateSwipeHandlers {
  const startXRef = useRef(0);

  function scrollByTranslation(translationX: number, animated: boolean): void {
    scrollViewRef.current?.scrollTo({ x: startXRef.current - translationX, animated });
  }

  return {
    onStart: () => {
      startXRef.current = getOffset().x;
    },
    onMove: ({ translationX }) => scrollByTranslation(translationX, false),
    onEnd: ({ translationX, velocityX }) =>
      scrollByTranslation(translationX + velocityX * FLING_DURATION_SECONDS, true),
  };
}

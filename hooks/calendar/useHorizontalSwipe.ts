import { useMemo } from 'react';
import { type GestureResponderHandlers, PanResponder } from 'react-native';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 32;

/** Returns a View's props. onSwipe gets 1 for a swipe to the left and -1 for one to the right. */
export function useHorizontalSwipe(onSwipe: (step: number) => void): GestureResponderHandlers {
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          Math.abs(dx) > ACTIVATION_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_event, { dx }) => {
          if (Math.abs(dx) >= MIN_SWIPE_DISTANCE) onSwipe(-Math.sign(dx));
        },
      }).panHandlers,
    [onSwipe],
  );
}

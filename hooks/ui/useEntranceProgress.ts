import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

import { MOTION_DURATION_MS } from '@/constants/theme';

/** Animates from 0 to 1 on mount, or jumps to 1 if the user prefers reduced motion. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : MOTION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [progress]);

  return progress;
}

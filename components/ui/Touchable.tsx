import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { playPressHaptic } from '@/services/haptics';

const PRESSED_STYLE: ViewStyle = { opacity: 0.8, transform: [{ scale: 0.98 }] };
const DISABLED_STYLE: ViewStyle = { opacity: 0.45 };

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button that scales and plays a light haptic when pressed. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={[style, isPressed && PRESSED_STYLE, pressableProps.disabled && DISABLED_STYLE]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        playPressHaptic();
        onPress();
      }}
    />
  );
}

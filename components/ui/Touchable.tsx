import { type KeyboardEvent, type ReactNode, useState } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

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

/** react-native-web presses only a button with Space, and not a radio, checkbox or tab. */
function getSpaceKeyProps({ role = 'button', disabled, onPress }: TouchableProps): object {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      // The browser would scroll the page.
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** The base of every control: a button that scales and plays a light haptic when pressed. */
export function Touchable(props: TouchableProps): ReactNode {
  const { style, onPress, ...pressableProps } = props;
  const [isPressed, setIsPressed] = useState(false);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      {...getSpaceKeyProps(props)}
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

import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppModal } from '@/components/ui/AppModal';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ThemeScope } from '@/components/ui/ThemeScope';

const MAX_SCALE = 5;
const BUTTON_ZOOM_FACTOR = 1.5;
const FILL_STYLE = { flex: 1 };

interface PhotoViewerProps {
  uri: string;
  title: string;
  onClose: () => void;
}

/** A full-screen photo that zooms and pans. It is open while mounted. */
export function PhotoViewer({ uri, title, onClose }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveViewport(scaleFactor: number, deltaX: number, deltaY: number): void {
    'worklet';
    const previous = viewport.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    viewport.set({
      scale,
      x: clamp(previous.x + deltaX, -maxX, maxX),
      y: clamp(previous.y + deltaY, -maxY, maxY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => moveViewport(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveViewport(1, changeX, changeY)),
  );
  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <AppModal aria-label={title} onRequestClose={onClose}>
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeScope themeName="dark" className="flex-1 bg-background">
          <StatusBar style="light" />
          <View
            style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
          >
            <View className="flex-row items-center py-2 pl-4 pr-1.5">
              <AppText role="heading" variant="heading" numberOfLines={1} className="flex-1">
                {title}
              </AppText>
              <IconButton
                icon="magnify-minus-outline"
                label="Zoom out"
                onPress={() => moveViewport(1 / BUTTON_ZOOM_FACTOR, 0, 0)}
              />
              <IconButton
                icon="magnify-plus-outline"
                label="Zoom in"
                onPress={() => moveViewport(BUTTON_ZOOM_FACTOR, 0, 0)}
              />
              <IconButton icon="close" label="Close photo" onPress={onClose} />
            </View>
          </View>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} className="flex-1 overflow-hidden">
              <Animated.View style={[FILL_STYLE, photoStyle]}>
                <Image
                  source={uri}
                  accessibilityLabel={`${title}, full size`}
                  contentFit="contain"
                  cachePolicy="none"
                  draggable={false}
                  style={FILL_STYLE}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </ThemeScope>
      </GestureHandlerRootView>
    </AppModal>
  );
}

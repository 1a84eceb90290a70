import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useLayoutEffect } from 'react';
import { Keyboard, Modal, type ModalProps, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const IsInModalContext = createContext(false);

/**
 * Replaces a nested Modal on iOS. When two view controllers unmount together, UIKit dismisses only
 * the upper one, and the lower one blocks every touch. An overlay is a plain view, so it can unmount
 * at any time, but it also covers the camera and the share sheet.
 */
function NestedModal({ children }: { children: ReactNode }): ReactNode {
  return (
    <FullWindowOverlay>
      {/* Like a Modal, it keeps touches from reaching the components that render it. */}
      <View collapsable={false} className="flex-1" onStartShouldSetResponder={() => true}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** An edge-to-edge native modal. It is open while it is mounted and its screen is focused. */
export function AppModal({ children, ...modalProps }: Omit<ModalProps, 'visible'>): ReactNode {
  const isNested = use(IsInModalContext);
  const isScreenFocused = useIsFocused();

  // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // A link or a notification can cover the screen. Android would then close the modal for good
  // without telling React, and iOS would leave it over the new screen.
  if (!isScreenFocused) return null;
  if (isNested && Platform.OS === 'ios') return <NestedModal>{children}</NestedModal>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...modalProps}
    >
      <IsInModalContext value>{children}</IsInModalContext>
    </Modal>
  );
}

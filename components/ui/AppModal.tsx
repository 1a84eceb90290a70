import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, type ModalProps, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type AppModalProps = Omit<ModalProps, 'visible' | 'onShow'>;

const ParentModalContext = createContext<'none' | 'opening' | 'shown'>('none');

/**
 * Replaces a nested Modal on iOS. When two view controllers unmount together, UIKit dismisses only
 * the upper one, and the lower one blocks every touch. An overlay is a plain view, so it can unmount
 * at any time, but it also covers the camera and the share sheet.
 */
function NestedModal({ onShow, children }: { onShow: () => void; children: ReactNode }): ReactNode {
  useEffect(() => onShow(), [onShow]);
  return (
    <FullWindowOverlay>
      {/* Like a Modal, it keeps touches from reaching the components that render it. */}
      <View collapsable={false} className="flex-1" onStartShouldSetResponder={() => true}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function OpenModal({ children, ...modalProps }: AppModalProps): ReactNode {
  const isNested = use(ParentModalContext) !== 'none';
  const [status, setStatus] = useState<'opening' | 'shown'>('opening');
  const content = <ParentModalContext value={status}>{children}</ParentModalContext>;

  function handleShow(): void {
    setStatus('shown');
  }

  if (isNested && Platform.OS === 'ios') {
    return <NestedModal onShow={handleShow}>{content}</NestedModal>;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...modalProps}
      onShow={handleShow}
    >
      {content}
    </Modal>
  );
}

/** An edge-to-edge native modal. It is open while it is mounted and its screen is focused. */
export function AppModal(props: AppModalProps): ReactNode {
  const parentStatus = use(ParentModalContext);
  const isScreenFocused = useIsFocused();

  // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // A link or a notification can cover the screen. Android would then close the modal for good
  // without telling React, and iOS would leave it over the new screen.
  if (!isScreenFocused) return null;
  // A modal that mounts in the same commit as its parent is stacked under the parent.
  if (parentStatus === 'opening') return null;
  return <OpenModal {...props} />;
}

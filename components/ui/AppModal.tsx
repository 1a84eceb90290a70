import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, Modal, type ModalProps, Platform } from 'react-native';

import { registerModal } from '@/store/modalStack';

type VisibilityProps = Pick<ModalProps, 'visible' | 'onDismiss'>;

/** Lets modalStack hide an iOS modal and wait for UIKit to finish dismissing it. */
function useModalRegistration(): VisibilityProps {
  const [isVisible, setIsVisible] = useState(true);
  const resolveDismissalRef = useRef<() => void>(null);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const dismissal = new Promise<void>((resolve) => {
      resolveDismissalRef.current = resolve;
    });
    const unregisterModal = registerModal(() => {
      setIsVisible(false);
      return dismissal;
    });
    return () => {
      unregisterModal();
      resolveDismissalRef.current?.();
    };
  }, []);

  return { visible: isVisible, onDismiss: () => resolveDismissalRef.current?.() };
}

/** An edge-to-edge native modal. It is open while mounted. */
export function AppModal(modalProps: Omit<ModalProps, keyof VisibilityProps>): ReactNode {
  const visibilityProps = useModalRegistration();

  // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...modalProps}
      {...visibilityProps}
    />
  );
}

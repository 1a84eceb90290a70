/** Replaces Modal, and records the two sequences that leave an iOS app unresponsive. */
import { setImmediate } from 'node:timers';

import { createContext, type ElementType, use, useEffect, useEffectEvent, useState } from 'react';
import type { ModalProps, NativeSyntheticEvent } from 'react-native';

export const modalViolations: string[] = [];

function recordViolation(message: string) {
  // Testing Library detaches screen before it unmounts whatever a test left open.
  const { screen } = jest.requireActual('@testing-library/react-native');
  if (process.env.EXPO_OS === 'ios' && !screen.isDetached) modalViolations.push(message);
}

/** Presents one modal at a time, and finishes dismissing it in a later task, as UIKit does. */
class ViewController {
  private presentedLabel: string | null = null;
  private dismissingLabel: string | null = null;

  presentModal(label: string) {
    if (this.presentedLabel) recordViolation(`"${label}" opened beside "${this.presentedLabel}"`);
    this.presentedLabel = label;
  }

  startDismissal(modalController: ViewController) {
    const upperLabel = modalController.presentedLabel ?? modalController.dismissingLabel;
    if (upperLabel) recordViolation(`"${this.presentedLabel}" closed under "${upperLabel}"`);
    this.dismissingLabel = this.presentedLabel;
    this.presentedLabel = null;
    setImmediate(() => (this.dismissingLabel = null));
  }
}

const HostModal = 'Modal' as ElementType;
const ParentControllerContext = createContext(new ViewController());

export default function FakeModal(modalProps: ModalProps) {
  const parentController = use(ParentControllerContext);
  const [controller] = useState(() => new ViewController());
  const [label] = useState(modalProps['aria-label'] ?? 'Modal');
  const emitShow = useEffectEvent(() => modalProps.onShow?.({} as NativeSyntheticEvent<null>));

  useEffect(() => {
    parentController.presentModal(label);
    emitShow();
    return () => parentController.startDismissal(controller);
  }, [label, parentController, controller]);

  return (
    <ParentControllerContext value={controller}>
      <HostModal {...modalProps} />
    </ParentControllerContext>
  );
}

import { type ReactNode, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { Toast, type ToastPosition } from '@/components/ui/Toast';
import { useOverlayStore } from '@/store/useOverlayStore';
import { useTabBarStore } from '@/store/useTabBarStore';

interface OverlayHostProps {
  hostId: string;
  toastPosition: ToastPosition;
}

/**
 * Shows the current toast and confirmation. A modal covers everything outside it, so the root and
 * each sheet mount a host, and only the topmost one renders.
 */
export function OverlayHost({ hostId, toastPosition }: OverlayHostProps): ReactNode {
  const { toast, confirmation, hostIds } = useOverlayStore();
  // The tab bar is hidden only for a taller bar, which a toast would cover.
  const hasTallBar = useTabBarStore((state) => state.isHidden);
  const isBottomOccupied = hasTallBar || Keyboard.isVisible();

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      useOverlayStore.setState((state) => ({
        hostIds: state.hostIds.filter((id) => id !== hostId),
      }));
  }, [hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      {toast && <Toast toast={toast} position={isBottomOccupied ? 'top' : toastPosition} />}
      {confirmation && <ConfirmationDialog key={confirmation.title} confirmation={confirmation} />}
    </>
  );
}

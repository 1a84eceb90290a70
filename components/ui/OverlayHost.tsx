import { type ReactNode, useEffect, useId } from 'react';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { Toast, type ToastPosition } from '@/components/ui/Toast';
import { useOverlayStore } from '@/store/useOverlayStore';

/**
 * Shows the current toast and confirmation. A modal covers everything outside it, so the root and
 * each sheet mount a host, and only the topmost one renders.
 */
export function OverlayHost({ toastPosition }: { toastPosition: ToastPosition }): ReactNode {
  const hostId = useId();
  const { toast, confirmation, hostIds } = useOverlayStore();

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
      {toast && <Toast toast={toast} position={toastPosition} />}
      {confirmation && <ConfirmationDialog confirmation={confirmation} />}
    </>
  );
}

import { onlineManager, useMutation } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { usePhotoTransferQuery } from '@/hooks/tickets/useTicketPhotos';
import { apiClient } from '@/services/api/client';
import { removeUserFromDevice } from '@/store/removeUserFromDevice';
import { hasPendingRosterEdits } from '@/store/rosterEditStore';
import { useMembershipStore } from '@/store/useMembershipStore';
import { requestConfirmation, showErrorToast } from '@/store/useOverlayStore';
import { usePlannerStore } from '@/store/usePlannerStore';
import type { ApiMutation } from '@/types/schemas';
import { formatCount } from '@/utils/formatCount';

async function getSignOutWarning(
  userId: string,
  hasUnfinishedPhotoTransfer: boolean,
): Promise<string | null> {
  const { pendingCount } = usePlannerStore.getState();
  if (pendingCount > 0) {
    return `You'll lose ${formatCount(pendingCount, 'edit')} still waiting to sync.`;
  }
  if (useMembershipStore.getState().queuedAbsences.length > 0) {
    return "You'll lose the leave request or sick report that hasn't been sent.";
  }
  if (await hasPendingRosterEdits(userId)) {
    return "You'll lose the roster edits that haven't saved yet.";
  }
  if (hasUnfinishedPhotoTransfer) return "You'll lose any ticket photo that hasn't uploaded yet.";
  return onlineManager.isOnline() ? null : "You'll need signal to sign back in.";
}

/** Signs out, after asking if that could lose something. */
export function useSignOutMutation(): ApiMutation<void> {
  const userId = useCurrentUser().id;
  const photoTransfer = usePhotoTransferQuery();

  async function signOut(): Promise<void> {
    const isTransferPending = photoTransfer.isEnabled && !photoTransfer.isSuccess;
    const hasRefusedPhoto = Object.keys(photoTransfer.data?.refusalsByPhotoId ?? {}).length > 0;
    const message = await getSignOutWarning(userId, isTransferPending || hasRefusedPhoto);
    const isConfirmed =
      message === null ||
      (await requestConfirmation({
        title: 'Sign out now?',
        message,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    // Not awaited, so that sign-out is immediate on a weak signal. If the request fails, the
    // session expires unused, because the device deletes its token.
    void Promise.allSettled([apiClient.POST('/auth/logout')]);
    await removeUserFromDevice(userId);
  }

  return useMutation<void>({ mutationFn: signOut, onError: showErrorToast });
}

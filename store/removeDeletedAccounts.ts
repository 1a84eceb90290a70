import { apiClient, getResponseData } from '@/services/api/client';
import { deleteSavedFiles } from '@/services/files/deleteSavedFiles';
import { deleteStoredPhotosExcept } from '@/services/photos/photoTransfer';
import { cancelTicketReminders } from '@/services/reminders/reminderScheduling';
import { listRevokedTokens } from '@/services/storage/revokedTokenStorage';
import { clearUserStorage } from '@/services/storage/userStorage';
import { isUserSignedIn, useAuthStore } from '@/store/useAuthStore';
import { showToast } from '@/store/useOverlayStore';

async function removeAccountData(userId: string): Promise<void> {
  const isSignedOut = useAuthStore.getState().session === null;
  // A user who has signed in since has replaced the scheduled reminders with their own.
  if (isSignedOut) await cancelTicketReminders();
  await Promise.all([deleteStoredPhotosExcept(userId, []), deleteSavedFiles()]);
  // Last, because it deletes the revoked token, without which a failure is not retried.
  await clearUserStorage(userId);
  if (isSignedOut) showToast({ message: 'Your account has been deleted' });
}

/** Deletes the local copy of each account that lost its session here and has been deleted. */
export async function removeDeletedAccounts(): Promise<void> {
  for (const { userId, token } of await listRevokedTokens()) {
    if (isUserSignedIn(userId)) continue;
    const { isDeleted } = await getResponseData(
      apiClient.POST('/auth/deletion-status', { body: { token } }),
    );
    if (isDeleted) await removeAccountData(userId);
  }
}

import { apiClient, getResponseData } from '@/services/api/client';
import { deleteRevokedToken, listRevokedTokens } from '@/services/storage/revokedTokenStorage';
import { deleteUserData } from '@/store/removeUserFromDevice';
import { isUserSignedIn, useAuthStore } from '@/store/useAuthStore';
import { showToast } from '@/store/useOverlayStore';

/** Deletes the local copy of each account that lost its session here and has been deleted. */
export async function removeDeletedAccounts(): Promise<void> {
  for (const { userId, token } of await listRevokedTokens()) {
    if (isUserSignedIn(userId)) continue;
    const { isDeleted } = await getResponseData(
      apiClient.POST('/auth/deletion-status', { body: { token } }),
    );
    if (!isDeleted) continue;
    await deleteUserData(userId);
    // Last, because a failure is retried only while the token is stored.
    await deleteRevokedToken(userId);
    if (!useAuthStore.getState().session) showToast({ message: 'Your account has been deleted' });
  }
}

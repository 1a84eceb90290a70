import { deleteSavedFiles } from '@/services/files/deleteSavedFiles';
import { deleteStoredPhotosExcept } from '@/services/photos/photoTransfer';
import { clearUserStorage } from '@/services/storage/userStorage';
import { clearTicketData } from '@/services/tickets/clearTicketData';
import { endSession, useAuthStore } from '@/store/useAuthStore';
import { useDeviceStore } from '@/store/useDeviceStore';
import { closePlanner } from '@/store/usePlannerStore';

/** Deletes the records, edits, photos, exports and reminders of a user who is not signed in. */
export async function deleteUserData(userId: string): Promise<void> {
  // Reminders, exports and selectedSiteId are stored per device, so a signed-in user owns them.
  if (useAuthStore.getState().session) {
    await Promise.all([clearUserStorage(userId), deleteStoredPhotosExcept(userId, [])]);
    return;
  }
  useDeviceStore.setState({ selectedSiteId: null });
  await Promise.all([clearUserStorage(userId), clearTicketData(userId), deleteSavedFiles()]);
}

/** Returns to Sign-in, and deletes the user's data. */
export async function removeUserFromDevice(userId: string): Promise<void> {
  await closePlanner();
  endSession();
  await deleteUserData(userId);
}

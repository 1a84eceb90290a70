import { deleteSavedFiles } from '@/services/files/deleteSavedFiles';
import { clearUserStorage } from '@/services/storage/userStorage';
import { clearTicketData } from '@/services/tickets/clearTicketData';
import { endSession } from '@/store/useAuthStore';
import { useDeviceStore } from '@/store/useDeviceStore';
import { closePlanner } from '@/store/usePlannerStore';

/** Returns to Sign-in, and deletes the user's records, edits, photos, exports and reminders. */
export async function removeUserFromDevice(userId: string): Promise<void> {
  await closePlanner();
  endSession();
  useDeviceStore.setState({ selectedSiteId: null });
  await Promise.all([clearUserStorage(userId), clearTicketData(userId), deleteSavedFiles()]);
}

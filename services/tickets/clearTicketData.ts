import { deleteStoredPhotosExcept } from '@/services/photos/photoTransfer';
import { cancelTicketReminders } from '@/services/reminders/reminderScheduling';

/** Removes the user's ticket photos and reminders from this device. */
export async function clearTicketData(userId: string): Promise<void> {
  await Promise.all([deleteStoredPhotosExcept(userId, []), cancelTicketReminders()]);
}

import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';
import { usePhotoTransferQuery, useUnusedPhotoCleanup } from '@/hooks/tickets/useTicketPhotos';
import { useTicketReminders } from '@/hooks/tickets/useTicketReminders';

/**
 * Runs reminders and photo transfers on every screen. Mount it only after the planner records have
 * loaded, because it deletes the photos that no ticket refers to.
 */
export function TicketServices(): null {
  useTicketReminders();
  useNotificationTaps();
  usePhotoTransferQuery();
  useUnusedPhotoCleanup();
  return null;
}

/** A browser cannot schedule notifications, so its user gets the server's reminders. */
import type { NotificationPermission } from '@/types/localNotifications';

export async function getSystemPermission(): Promise<NotificationPermission> {
  return 'unsupported';
}

export const requestSystemPermission = getSystemPermission;

export async function replaceScheduledNotifications(): Promise<void> {}

export function subscribeToNotificationTaps(): () => void {
  return () => {};
}

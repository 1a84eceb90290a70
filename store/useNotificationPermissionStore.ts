import { create } from 'zustand';

import {
  getSystemPermission,
  requestSystemPermission,
} from '@/services/reminders/localNotifications';
import type { NotificationPermission } from '@/types/localNotifications';

/** permission is null until the system has answered. */
export const useNotificationPermissionStore = create<{
  permission: NotificationPermission | null;
}>()(() => ({ permission: null }));

export async function refreshNotificationPermission(): Promise<void> {
  useNotificationPermissionStore.setState({ permission: await getSystemPermission() });
}

/** Shows the system's prompt, unless the user has already answered it. */
export async function requestNotificationPermission(): Promise<void> {
  if (useNotificationPermissionStore.getState().permission !== 'undetermined') return;
  useNotificationPermissionStore.setState({ permission: await requestSystemPermission() });
}

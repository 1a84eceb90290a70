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
  const systemPermission = await getSystemPermission();
  const { permission } = useNotificationPermissionStore.getState();
  // Android reports a first refusal as undetermined, because it allows one more prompt.
  if (permission === 'denied' && systemPermission === 'undetermined') return;
  useNotificationPermissionStore.setState({ permission: systemPermission });
}

/** Shows the system's prompt, unless the user has already answered it. */
export async function requestNotificationPermission(): Promise<void> {
  if (useNotificationPermissionStore.getState().permission !== 'undetermined') return;
  useNotificationPermissionStore.setState({ permission: await requestSystemPermission() });
}

import { useNotificationPermissionStore } from '@/store/useNotificationPermissionStore';
import type { NotificationPermission } from '@/types/localNotifications';

export function useNotificationPermission(): NotificationPermission | null {
  return useNotificationPermissionStore((state) => state.permission);
}

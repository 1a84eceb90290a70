import { useQuery } from '@tanstack/react-query';

import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { apiClient } from '@/services/api/client';
import { registerPushDevice } from '@/services/push/registerPushDevice';

async function updateRegistration(isPermitted: boolean): Promise<boolean> {
  if (isPermitted) return registerPushDevice();
  // The server e-mails a user who has no registered device.
  await apiClient.DELETE('/me/push-device');
  return false;
}

/**
 * Updates this device's registration at launch and on foreground, because its push token and
 * permission can change. Returns whether it receives push notifications.
 */
export function usePushRegistration(): boolean {
  const permission = useNotificationPermission();
  const { data: isRegistered = false } = useQuery({
    queryKey: ['push-registration', permission],
    queryFn: () => updateRegistration(permission === 'granted'),
    enabled: permission === 'granted' || permission === 'denied',
    staleTime: 0,
  });
  return isRegistered;
}

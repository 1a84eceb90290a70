import { useQuery } from '@tanstack/react-query';

import { useNotificationPermission } from '@/hooks/tickets/useNotificationPermission';
import { registerPushDevice } from '@/services/push/registerPushDevice';

/**
 * Registers this device at launch and on foreground, because its push token can change. Returns
 * whether it receives push notifications.
 */
export function usePushRegistration(): boolean {
  const isPermitted = useNotificationPermission() === 'granted';
  const { data: isRegistered = false } = useQuery({
    queryKey: ['push-registration'],
    queryFn: registerPushDevice,
    enabled: isPermitted,
    staleTime: 0,
  });
  return isPermitted && isRegistered;
}

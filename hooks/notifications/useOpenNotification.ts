import { router } from 'expo-router';
import { useCallback } from 'react';

import { useMarkReadMutation } from '@/hooks/notifications/useNotifications';
import { queryClient } from '@/services/api/queryClient';
import { selectSite } from '@/store/useDeviceStore';
import { syncMemberships } from '@/store/useMembershipStore';
import type { UserNotification } from '@/types/notifications';

/** Returns a function that marks a notification as read, selects its site and opens its path. */
export function useOpenNotification(): (notification: UserNotification) => void {
  const { mutate: markRead } = useMarkReadMutation();
  return useCallback(
    ({ id, siteId, path, readAt }) => {
      if (!readAt) markRead({ notificationIds: [id] });
      if (siteId) selectSite(siteId);
      // The notification reports a change that cached responses may not include yet.
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[1] !== '/notifications',
      });
      void syncMemberships();
      router.navigate(path);
    },
    [markRead],
  );
}

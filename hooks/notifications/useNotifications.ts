import { useMutation } from '@tanstack/react-query';

import { apiClient, apiQueries, getResponseData } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import type { NotificationList, NotificationReadRequest } from '@/types/notifications';
import type { ApiMutation, ApiQuery } from '@/types/schemas';

const POLL_INTERVAL_MS = 60_000;

export function useNotificationsQuery(): ApiQuery<NotificationList> {
  return apiQueries.useQuery('get', '/notifications', undefined, { staleTime: 0 });
}

export function useUnreadNotificationCount(): number {
  const { data: unreadCount = 0 } = apiQueries.useQuery('get', '/notifications', undefined, {
    refetchInterval: POLL_INTERVAL_MS,
    select: (list) => list.unreadCount,
  });
  return unreadCount;
}

export function useMarkReadMutation(): ApiMutation<NotificationList, NotificationReadRequest> {
  const { queryKey } = apiQueries.queryOptions('get', '/notifications');
  return useMutation({
    mutationFn: (body) => getResponseData(apiClient.POST('/notifications/read', { body })),
    onSuccess: (list) => queryClient.setQueryData(queryKey, list),
  });
}

import { useMutation } from '@tanstack/react-query';

import { apiClient, apiQueries, getResponseData } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';
import { showErrorToast } from '@/store/useOverlayStore';
import type { ApiMutation, ApiQuery } from '@/types/schemas';
import type { ShareLinkAction, ShareSettings } from '@/types/sharing';

const { queryKey } = apiQueries.queryOptions('get', '/share');

async function cacheShareSettings(settings: ShareSettings): Promise<void> {
  // A read that started before the change would otherwise overwrite it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, settings);
}

export function useShareSettingsQuery(): ApiQuery<ShareSettings> {
  return apiQueries.useQuery('get', '/share');
}

export function useShareVisibilityMutation(): ApiMutation<ShareSettings, boolean> {
  return useMutation({
    mutationFn: (isPublic) => getResponseData(apiClient.PATCH('/share', { body: { isPublic } })),
    onSuccess: cacheShareSettings,
    onError: (error) => showErrorToast(error),
  });
}

export function useShareLinkMutation(): ApiMutation<ShareSettings, ShareLinkAction> {
  return useMutation({
    mutationFn: (action) => getResponseData(apiClient.POST('/share', { body: { action } })),
    onSuccess: cacheShareSettings,
    onError: (error) => showErrorToast(error),
  });
}

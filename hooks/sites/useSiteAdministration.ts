import { useMutation } from '@tanstack/react-query';

import { useSiteMutation } from '@/hooks/sites/useSiteMutation';
import { apiClient, getResponseData } from '@/services/api/client';
import { reloadSiteList } from '@/services/api/siteQueries';
import { selectSite } from '@/store/useDeviceStore';
import type { ApiMutation } from '@/types/schemas';
import type { Site, SiteCreationRequest, SiteSettingsRequest } from '@/types/sites';

/** Creates a site and makes it the current one. */
export function useCreateSiteMutation(): ApiMutation<Site, SiteCreationRequest> {
  return useMutation({
    mutationFn: (body) => getResponseData(apiClient.POST('/sites', { body })),
    onSuccess: async (site) => {
      await reloadSiteList();
      selectSite(site.id);
    },
  });
}

export function useUpdateSiteMutation(): ApiMutation<Site, SiteSettingsRequest> {
  return useSiteMutation((siteId, body) =>
    apiClient.PATCH('/sites/{siteId}', { params: { path: { siteId } }, body }),
  );
}

export function useTransferSiteMutation(): ApiMutation<unknown, string> {
  return useSiteMutation((siteId, memberId) =>
    apiClient.POST('/sites/{siteId}/transfer', {
      params: { path: { siteId } },
      body: { memberId },
    }),
  );
}

export function useDeleteSiteMutation(): ApiMutation<unknown> {
  return useSiteMutation((siteId) =>
    apiClient.DELETE('/sites/{siteId}', { params: { path: { siteId } } }),
  );
}

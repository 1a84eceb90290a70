import { useMutation } from '@tanstack/react-query';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSiteMutation } from '@/hooks/sites/useSiteMutation';
import { apiClient, apiQueries, getResponseData } from '@/services/api/client';
import { invalidateSiteQueries, queryClient } from '@/services/api/queryClient';
import { saveFile } from '@/services/files/saveFile';
import { syncMemberships } from '@/store/useMembershipStore';
import type { ApiMutation, ApiQuery } from '@/types/schemas';
import type { Invitation, InvitationDetails } from '@/types/sites';

export function useCreateInvitationMutation(memberId: string): ApiMutation<Invitation> {
  return useSiteMutation((siteId) =>
    apiClient.POST('/sites/{siteId}/members/{memberId}/invitations', {
      params: { path: { siteId, memberId } },
    }),
  );
}

export function useCancelInvitationMutation(memberId: string): ApiMutation<unknown> {
  return useSiteMutation((siteId) =>
    apiClient.DELETE('/sites/{siteId}/members/{memberId}/invitations', {
      params: { path: { siteId, memberId } },
    }),
  );
}

export function useDownloadInvitationsMutation(): ApiMutation<void> {
  const site = useCurrentSite();
  return useMutation({
    mutationFn: async () => {
      const content = await getResponseData(
        apiClient.POST('/sites/{siteId}/invitations', {
          params: { path: { siteId: site.id } },
          parseAs: 'arrayBuffer',
        }),
      );
      await saveFile({ baseName: `${site.name} invitations`, extension: 'csv', content });
    },
    onSuccess: invalidateSiteQueries,
  });
}

/** The query is disabled while token is null. */
export function useInvitationQuery(token: string | null): ApiQuery<InvitationDetails> {
  // A cached response could offer an invitation that has since been used.
  return apiQueries.useQuery(
    'get',
    '/invitations/{token}',
    { params: { path: { token: token ?? '' } } },
    { gcTime: 0, enabled: token !== null },
  );
}

export function useAcceptInvitationMutation(token: string): ApiMutation<InvitationDetails> {
  return useMutation({
    mutationFn: () =>
      getResponseData(
        apiClient.POST('/invitations/{token}/accept', { params: { path: { token } } }),
      ),
    onSuccess: async () => {
      await queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[1] !== '/invitations/{token}',
      });
      await Promise.all([
        queryClient.prefetchQuery(apiQueries.queryOptions('get', '/sites')),
        syncMemberships(),
      ]);
    },
  });
}

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSiteMutation } from '@/hooks/sites/useSiteMutation';
import { apiClient, apiQueries } from '@/services/api/client';
import type { ApiMutation, ApiQuery } from '@/types/schemas';
import type { CrewTicketMatrix, CrewTicketRequest, RoleTicketsRequest } from '@/types/sites';

export function useCrewTicketsQuery(): ApiQuery<CrewTicketMatrix> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/tickets', { params: { path: { siteId } } });
}

export function useSaveCrewTicketMutation(
  memberId: string,
  ticketTypeId: string,
): ApiMutation<unknown, CrewTicketRequest> {
  return useSiteMutation((siteId, body) =>
    apiClient.PUT('/sites/{siteId}/members/{memberId}/tickets/{ticketTypeId}', {
      params: { path: { siteId, memberId, ticketTypeId } },
      body,
    }),
  );
}

export function useSaveRoleTicketsMutation(): ApiMutation<unknown, RoleTicketsRequest> {
  return useSiteMutation((siteId, body) =>
    apiClient.POST('/sites/{siteId}/role-tickets', { params: { path: { siteId } }, body }),
  );
}

/** Renames ticketTypeId, or adds a type if it is undefined. */
export function useSaveTicketTypeMutation(ticketTypeId?: string): ApiMutation<unknown, string> {
  return useSiteMutation((siteId, name) =>
    ticketTypeId
      ? apiClient.PUT('/sites/{siteId}/ticket-types/{ticketTypeId}', {
          params: { path: { siteId, ticketTypeId } },
          body: { name },
        })
      : apiClient.POST('/sites/{siteId}/ticket-types', {
          params: { path: { siteId } },
          body: { name },
        }),
  );
}

export function useDeleteTicketTypeMutation(): ApiMutation<unknown, string> {
  return useSiteMutation((siteId, ticketTypeId) =>
    apiClient.DELETE('/sites/{siteId}/ticket-types/{ticketTypeId}', {
      params: { path: { siteId, ticketTypeId } },
    }),
  );
}

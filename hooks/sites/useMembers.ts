import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSiteMutation } from '@/hooks/sites/useSiteMutation';
import { apiClient, apiQueries } from '@/services/api/client';
import type { ApiMutation, ApiQuery } from '@/types/schemas';
import type { Member, MemberList, MemberRequest } from '@/types/sites';

/** The current site's active members that the user can see, sorted by name. */
export function useMembersQuery(): ApiQuery<MemberList> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/members', { params: { path: { siteId } } });
}

/** Updates memberId, or adds a member if it is undefined. */
export function useSaveMemberMutation(memberId?: string): ApiMutation<Member, MemberRequest> {
  return useSiteMutation((siteId, body) =>
    memberId
      ? apiClient.PUT('/sites/{siteId}/members/{memberId}', {
          params: { path: { siteId, memberId } },
          body,
        })
      : apiClient.POST('/sites/{siteId}/members', { params: { path: { siteId } }, body }),
  );
}

export function useArchiveMemberMutation(memberId: string): ApiMutation<unknown> {
  return useSiteMutation((siteId) =>
    apiClient.DELETE('/sites/{siteId}/members/{memberId}', {
      params: { path: { siteId, memberId } },
    }),
  );
}

export function useUnlinkMemberMutation(memberId: string): ApiMutation<unknown> {
  return useSiteMutation((siteId) =>
    apiClient.DELETE('/sites/{siteId}/members/{memberId}/link', {
      params: { path: { siteId, memberId } },
    }),
  );
}

export function useRenameCrewMutation(crewName: string): ApiMutation<unknown, string> {
  return useSiteMutation((siteId, newName) =>
    apiClient.POST('/sites/{siteId}/crews/rename', {
      params: { path: { siteId } },
      body: { crewName, newName },
    }),
  );
}

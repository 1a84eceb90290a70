import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useSiteMutation } from '@/hooks/sites/useSiteMutation';
import { apiClient, apiQueries } from '@/services/api/client';
import type { Backfill, Gap, GapList } from '@/types/backfill';
import type { ApiMutation, ApiQuery } from '@/types/schemas';

export function useGapsQuery(): ApiQuery<GapList> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/backfill/gaps', {
    params: { path: { siteId } },
  });
}

/** Returns the member's open gaps that have no offers out, soonest first. */
export function useUnofferedGaps(memberId: string): Gap[] {
  const gaps = useGapsQuery().data?.gaps ?? [];
  return gaps.filter(
    (gap) => gap.memberId === memberId && gap.status === 'open' && !gap.isOffering,
  );
}

export function useBackfillQuery(gapId: string): ApiQuery<Backfill> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/backfill/gaps/{gapId}', {
    params: { path: { siteId, gapId } },
  });
}

export function useSendOffersMutation(gapId: string): ApiMutation<Backfill, string[]> {
  return useSiteMutation((siteId, skippedMemberIds) =>
    apiClient.POST('/sites/{siteId}/backfill/offers', {
      params: { path: { siteId } },
      body: { gapId, skippedMemberIds },
    }),
  );
}

export function useWithdrawOffersMutation(gapId: string): ApiMutation<Backfill> {
  return useSiteMutation((siteId) =>
    apiClient.DELETE('/sites/{siteId}/backfill/gaps/{gapId}/offers', {
      params: { path: { siteId, gapId } },
    }),
  );
}

export function useAssignCoverMutation(gapId: string): ApiMutation<Backfill, string> {
  return useSiteMutation((siteId, memberId) =>
    apiClient.PUT('/sites/{siteId}/backfill/gaps/{gapId}/cover', {
      params: { path: { siteId, gapId } },
      body: { memberId },
    }),
  );
}

export function useCancelCoverMutation(gapId: string): ApiMutation<Backfill> {
  return useSiteMutation((siteId) =>
    apiClient.DELETE('/sites/{siteId}/backfill/gaps/{gapId}/cover', {
      params: { path: { siteId, gapId } },
    }),
  );
}

export function useDismissGapMutation(gapId: string): ApiMutation<Backfill> {
  return useSiteMutation((siteId) =>
    apiClient.POST('/sites/{siteId}/backfill/gaps/{gapId}/dismissal', {
      params: { path: { siteId, gapId } },
    }),
  );
}

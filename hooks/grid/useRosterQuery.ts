import { useMutation } from '@tanstack/react-query';

import { useSiteMutation } from '@/hooks/sites/useSiteMutation';
import { apiClient, apiQueries, getResponseData } from '@/services/api/client';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import { cacheRoster, ROSTER_PATH } from '@/services/api/rosters';
import type { RosterKey } from '@/types/grid';
import type { Roster, RosterMinimum, RosterPreset, RosterVersion } from '@/types/rosters';
import type { ApiMutation, ApiQuery } from '@/types/schemas';

export function useRosterQuery(path: RosterKey): ApiQuery<Roster> {
  return apiQueries.useQuery('get', ROSTER_PATH, { params: { path } });
}

export function useApplyPresetMutation(path: RosterKey): ApiMutation<Roster, RosterPreset> {
  return useMutation({
    mutationFn: (body) =>
      getResponseData(apiClient.POST(`${ROSTER_PATH}/presets`, { params: { path }, body })),
    onSuccess: (roster) => cacheRoster(path, roster),
  });
}

/** Takes the revision of the draft on screen. */
export function usePublishRosterMutation(path: RosterKey): ApiMutation<RosterVersion, number> {
  return useMutation({
    mutationFn: (revision) =>
      getResponseData(
        apiClient.POST(`${ROSTER_PATH}/publish`, { params: { path }, body: { revision } }),
      ),
    onSuccess: invalidateSiteQueries,
    onError: () => void invalidateSiteQueries(),
  });
}

export function useDiscardDraftMutation(path: RosterKey): ApiMutation<Roster> {
  return useMutation({
    mutationFn: () =>
      getResponseData(apiClient.DELETE(`${ROSTER_PATH}/draft`, { params: { path } })),
    onSuccess: (roster) => cacheRoster(path, roster),
  });
}

export function useSaveMinimumsMutation(): ApiMutation<unknown, RosterMinimum[]> {
  return useSiteMutation((siteId, minimums) =>
    apiClient.PUT('/sites/{siteId}/roster-minimums', {
      params: { path: { siteId } },
      body: { minimums },
    }),
  );
}

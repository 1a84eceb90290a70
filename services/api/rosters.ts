import { addDays } from '@/domain/calendarDate';
import { apiClient, apiQueries, getResponseData } from '@/services/api/client';
import { isSiteQuery, queryClient } from '@/services/api/queryClient';
import type { RosterKey, RowEdit } from '@/types/grid';
import type { Roster } from '@/types/rosters';

export const ROSTER_PATH = '/sites/{siteId}/rosters/{quarterStart}';

/** Stores the roster that a write returned, and marks the site's other queries as stale. */
export function cacheRoster(rosterKey: RosterKey, roster: Roster): void {
  const { queryKey } = apiQueries.queryOptions('get', ROSTER_PATH, { params: { path: rosterKey } });
  void queryClient.invalidateQueries({ predicate: isSiteQuery, refetchType: 'none' });
  queryClient.setQueryData(queryKey, roster);
  // A read in flight may have started before the write, so it is restarted.
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}

export async function sendRosterEdits(rosterKey: RosterKey, rowEdits: RowEdit[]): Promise<void> {
  const edits = rowEdits.map(({ memberId, startIndex, dayCodes }) => ({
    memberId,
    startDate: addDays(rosterKey.quarterStart, startIndex),
    dayCodes,
  }));
  const roster = await getResponseData(
    apiClient.POST(`${ROSTER_PATH}/edits`, { params: { path: rosterKey }, body: { edits } }),
  );
  cacheRoster(rosterKey, roster);
}

import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';

import { addDays } from '@/domain/calendarDate';
import { apiClient, apiQueries, getResponseData } from '@/services/api/client';
import { isSiteQuery, queryClient } from '@/services/api/queryClient';
import type { RosterKey, RowEdit } from '@/types/grid';
import type { Roster, RosterEdit, RosterEditResponse } from '@/types/rosters';
import type { SiteEvent } from '@/types/sites';

export const ROSTER_PATH = '/sites/{siteId}/rosters/{quarterStart}';

const editRequests = new Set<Promise<void>>();

function getRosterQueryKey(rosterKey: RosterKey): QueryKey {
  return apiQueries.queryOptions('get', ROSTER_PATH, { params: { path: rosterKey } }).queryKey;
}

function getCachedRoster(rosterKey: RosterKey): Roster | undefined {
  return queryClient.getQueryData(getRosterQueryKey(rosterKey));
}

/** Stores the roster that a write returned, and marks the site's other queries as stale. */
export function cacheRoster(rosterKey: RosterKey, roster: Roster): void {
  const queryKey = getRosterQueryKey(rosterKey);
  void queryClient.invalidateQueries({ predicate: isSiteQuery, refetchType: 'none' });
  queryClient.setQueryData(queryKey, roster);
  // A read in flight may have started before the write, so it is restarted.
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}

/** Leave and crew changes invalidate the cached rows without changing the revision. */
function getBaseRevision(rosterKey: RosterKey): number | undefined {
  const state = queryClient.getQueryState<Roster>(getRosterQueryKey(rosterKey));
  return state?.isInvalidated ? undefined : state?.data?.draft?.revision;
}

/** Returns null if response has only the edited rows and the cache is no longer at baseRevision. */
function mergeEditResponse(
  rosterKey: RosterKey,
  { hasAllRows, ...roster }: RosterEditResponse,
  baseRevision: number | undefined,
): Roster | null {
  if (hasAllRows) return roster;
  const cachedRoster = getCachedRoster(rosterKey);
  if (!cachedRoster || getBaseRevision(rosterKey) !== baseRevision) return null;
  const editedRows = new Map(roster.rows.map((row) => [row.memberId, row]));
  return { ...roster, rows: cachedRoster.rows.map((row) => editedRows.get(row.memberId) ?? row) };
}

async function postRosterEdits(rosterKey: RosterKey, edits: RosterEdit[]): Promise<void> {
  const params = { path: rosterKey };
  const baseRevision = getBaseRevision(rosterKey);
  const response = await getResponseData(
    apiClient.POST(`${ROSTER_PATH}/edits`, { params, body: { edits, baseRevision } }),
  );
  const roster =
    mergeEditResponse(rosterKey, response, baseRevision) ??
    (await getResponseData(apiClient.GET(ROSTER_PATH, { params })));
  cacheRoster(rosterKey, roster);
}

export function sendRosterEdits(rosterKey: RosterKey, rowEdits: RowEdit[]): Promise<void> {
  const edits = rowEdits.map(({ memberId, startIndex, dayCodes }) => ({
    memberId,
    startDate: addDays(rosterKey.quarterStart, startIndex),
    dayCodes,
  }));
  const request = postRosterEdits(rosterKey, edits).finally(() => editRequests.delete(request));
  editRequests.add(request);
  return request;
}

/** Resolves to whether query is the roster that event changed, and already holds that change. */
export async function isEventCached(query: Query, event: SiteEvent): Promise<boolean> {
  const { siteId, quarterStart, revision } = event;
  if (!quarterStart || !revision) return false;
  const rosterKey = { siteId, quarterStart };
  if (query.queryHash !== hashKey(getRosterQueryKey(rosterKey))) return false;
  // The event of this device's own edit usually arrives before the edit's response.
  await Promise.allSettled(editRequests);
  return (getCachedRoster(rosterKey)?.draft?.revision ?? 0) >= revision;
}

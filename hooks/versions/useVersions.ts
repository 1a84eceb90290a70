import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { apiQueries } from '@/services/api/client';
import type { CalendarDate } from '@/types/calendar';
import type { PagedQuery } from '@/types/pagedQuery';
import type { RosterDiff, RosterVersionList } from '@/types/rosters';
import type { ApiQuery } from '@/types/schemas';

const DIFF_PAGING = {
  pageParamName: 'offset',
  initialPageParam: 0,
  getNextPageParam: (lastPage: RosterDiff) => lastPage.nextOffset,
};

export function useVersionListQuery(quarterStart: CalendarDate): ApiQuery<RosterVersionList> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/roster-versions', {
    params: { path: { siteId }, query: { quarterStart } },
  });
}

export function useVersionDiffQuery(
  fromVersionId: string,
  toVersionId: string,
): PagedQuery<RosterDiff> {
  const siteId = useCurrentSite().id;
  return apiQueries.useInfiniteQuery(
    'get',
    '/sites/{siteId}/roster-diff',
    { params: { path: { siteId }, query: { fromVersionId, toVersionId } } },
    DIFF_PAGING,
  );
}

/** Keeps no cache, so that nobody publishes after reading the changes of an older revision. */
export function useDraftChangesQuery(quarterStart: CalendarDate): PagedQuery<RosterDiff> {
  const siteId = useCurrentSite().id;
  return apiQueries.useInfiniteQuery(
    'get',
    '/sites/{siteId}/rosters/{quarterStart}/changes',
    { params: { path: { siteId, quarterStart } } },
    { ...DIFF_PAGING, staleTime: 0, gcTime: 0 },
  );
}

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { apiQueries } from '@/services/api/client';
import type { CalendarDate } from '@/types/calendar';
import type { PagedQuery } from '@/types/pagedQuery';
import type { AuditFeed, AuditKind, AuditPeople, AuditPerson } from '@/types/reports';
import type { ApiQuery } from '@/types/schemas';

export interface AuditDateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface AuditFilter {
  kind?: AuditKind;
  person?: AuditPerson;
  dateRange?: AuditDateRange;
}

export function useAuditFeedQuery({ kind, person, dateRange }: AuditFilter): PagedQuery<AuditFeed> {
  const siteId = useCurrentSite().id;
  return apiQueries.useInfiniteQuery(
    'get',
    '/sites/{siteId}/audit',
    { params: { path: { siteId }, query: { kind, personId: person?.id, ...dateRange } } },
    { initialPageParam: 0, getNextPageParam: (lastPage) => lastPage.nextCursor },
  );
}

export function useAuditPeopleQuery(): ApiQuery<AuditPeople> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/audit/people', {
    params: { path: { siteId } },
  });
}

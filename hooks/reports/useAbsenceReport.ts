import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { apiQueries } from '@/services/api/client';
import type { AbsenceReport } from '@/types/absences';
import type { ApiQuery } from '@/types/schemas';

export function useAbsenceReportQuery(monthCount: number): ApiQuery<AbsenceReport> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/absence-report', {
    params: { path: { siteId }, query: { monthCount } },
  });
}

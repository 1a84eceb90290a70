import { apiQueries } from '@/services/api/client';
import type { RosterVersionDetail } from '@/types/rosters';
import type { ApiQuery } from '@/types/schemas';

export function useVersionDetailQuery(
  siteId: string,
  versionId: string,
): ApiQuery<RosterVersionDetail> {
  return apiQueries.useQuery('get', '/sites/{siteId}/roster-versions/{versionId}', {
    params: { path: { siteId, versionId } },
  });
}

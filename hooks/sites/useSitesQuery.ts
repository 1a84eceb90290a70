import { apiQueries } from '@/services/api/client';
import type { ApiQuery } from '@/types/schemas';
import type { SiteList } from '@/types/sites';

export function useSitesQuery(isEnabled = true): ApiQuery<SiteList> {
  return apiQueries.useQuery('get', '/sites', undefined, { enabled: isEnabled });
}

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { apiQueries } from '@/services/api/client';
import type { ImportLink } from '@/types/imports';
import type { ApiQuery } from '@/types/schemas';

export function useImportLinkQuery(): ApiQuery<ImportLink> {
  const siteId = useCurrentSite().id;
  return apiQueries.useQuery('get', '/sites/{siteId}/import/link', {
    params: { path: { siteId } },
  });
}

import { useEffect } from 'react';

import { apiQueries } from '@/services/api/client';
import { removeInaccessibleSiteQueries } from '@/services/api/siteQueries';

/** Drops the cached copy of a site once the user's access to it ends, on either side of the app. */
export function useSiteCacheEviction(): void {
  const { data } = apiQueries.useQuery('get', '/sites', undefined, {
    enabled: (query) => Boolean(query.state.data?.sites.length),
  });
  useEffect(() => {
    if (data) removeInaccessibleSiteQueries(data.sites.map((site) => site.id));
  }, [data]);
}

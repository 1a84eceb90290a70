import { useMemo, useSyncExternalStore } from 'react';

import { getSiteToday } from '@/domain/siteDate';
import { subscribeToClock } from '@/services/clock';
import type { Site } from '@/types/sites';

/** Returns site with a today that rolls over at the site's midnight, offline too. */
export function useSiteWithToday(site: Site, fetchTimeMs: number): Site {
  const today = useSyncExternalStore(subscribeToClock, () =>
    getSiteToday(site, fetchTimeMs, Date.now()),
  );
  return useMemo(() => ({ ...site, today }), [site, today]);
}

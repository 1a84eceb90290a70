import type { ReactNode } from 'react';

import { CurrentSiteContext } from '@/hooks/sites/useCurrentSite';
import { IsSocketConnectedContext, useSiteRealtime } from '@/hooks/sites/useSiteRealtime';
import { useSiteWithToday } from '@/hooks/sites/useSiteWithToday';
import type { Site } from '@/types/sites';

interface SiteScopeProps {
  site: Site;
  fetchTimeMs: number;
  children: ReactNode;
}

/** Provides site and keeps its socket open. Give it site.id as its key. */
export function SiteScope({ site, fetchTimeMs, children }: SiteScopeProps): ReactNode {
  const currentSite = useSiteWithToday(site, fetchTimeMs);
  const isSocketConnected = useSiteRealtime(site.id);
  return (
    <CurrentSiteContext value={currentSite}>
      <IsSocketConnectedContext value={isSocketConnected}>{children}</IsSocketConnectedContext>
    </CurrentSiteContext>
  );
}

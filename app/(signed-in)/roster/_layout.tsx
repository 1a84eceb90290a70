import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenStack } from '@/components/navigation/ScreenStack';
import { SideScreen } from '@/components/navigation/SideScreen';
import { SiteScope } from '@/components/sites/SiteScope';
import { QueryFallback } from '@/components/ui/QueryContent';
import { useSitesQuery } from '@/hooks/sites/useSitesQuery';
import { useDeviceStore } from '@/store/useDeviceStore';

export default function RosterLayout(): ReactNode {
  const sitesQuery = useSitesQuery();
  const selectedSiteId = useDeviceStore((state) => state.selectedSiteId);
  const sites = sitesQuery.data?.sites;
  const site = sites?.find(({ id }) => id === selectedSiteId) ?? sites?.at(0);

  if (site) {
    return (
      <SiteScope key={site.id} site={site} fetchTimeMs={sitesQuery.dataUpdatedAt}>
        <ScreenStack />
      </SiteScope>
    );
  }
  // An empty list from the cache may be about to be replaced.
  if (sites && !sitesQuery.isFetching) return <Redirect href="/create-site" />;
  return (
    <SideScreen side="roster" banner={null} overline="Flyday" title="Roster">
      <QueryFallback query={sitesQuery} />
    </SideScreen>
  );
}

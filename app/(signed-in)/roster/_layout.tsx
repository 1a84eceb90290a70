import type { ReactNode } from 'react';
import { Redirect, Stack } from 'expo-router';

import { SideScreen } from '@/components/navigation/SideScreen';
import { QueryFallback } from '@/components/ui/QueryContent';
import { CurrentSiteContext } from '@/hooks/sites/useCurrentSite';
import { useSitesQuery } from '@/hooks/sites/useSitesQuery';
import { useDeviceStore } from '@/store/useDeviceStore';

export default function RosterLayout(): ReactNode {
  const sitesQuery = useSitesQuery();
  const selectedSiteId = useDeviceStore((state) => state.selectedSiteId);

  if (!sitesQuery.data) {
    return (
      <SideScreen side="roster" banner={null} overline="Flyday" title="Roster">
        <QueryFallback query={sitesQuery} />
      </SideScreen>
    );
  }

  const { sites } = sitesQuery.data;
  const site = sites.find(({ id }) => id === selectedSiteId) ?? sites.at(0);
  if (!site) return <Redirect href="/create-site" />;
  return (
    <CurrentSiteContext value={site}>
      <Stack screenOptions={{ headerShown: false }} />
    </CurrentSiteContext>
  );
}

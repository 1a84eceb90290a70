import type { ReactNode } from 'react';

import { SideScreen, type SideScreenProps } from '@/components/navigation/SideScreen';
import { SiteSwitcher } from '@/components/sites/SiteSwitcher';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsOnline } from '@/hooks/useIsOnline';
import { invalidateSiteQueries } from '@/services/api/queryClient';

interface RosterScreenProps extends Omit<SideScreenProps, 'overline'> {
  /** Defaults to the site's name, which switches sites on a tab screen. */
  overline?: ReactNode;
}

export function RosterScreen({ overline, ...screenProps }: RosterScreenProps): ReactNode {
  const site = useCurrentSite();
  const isOnline = useIsOnline();
  return (
    <SideScreen
      onRefresh={invalidateSiteQueries}
      {...screenProps}
      side="roster"
      overline={overline ?? (screenProps.backPath ? site.name : <SiteSwitcher />)}
      banner={!isOnline && <OfflineBanner message="Offline – roster is read-only" />}
    />
  );
}

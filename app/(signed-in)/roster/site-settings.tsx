import type { ReactNode } from 'react';

import { PlanPanel } from '@/components/billing/PlanPanel';
import { RosterScreen } from '@/components/navigation/RosterScreen';
import { OwnershipActions } from '@/components/sites/OwnershipActions';
import { SiteSettingsList } from '@/components/sites/SiteSettingsList';
import { Banner } from '@/components/ui/Banner';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export default function SiteSettingsRoute(): ReactNode {
  const site = useCurrentSite();
  return (
    <RosterScreen title="Site settings" backPath="/roster/more">
      {site.accessLevel === 'superintendent' ? (
        <PlanPanel />
      ) : (
        <Banner icon="lock-outline" message="Only a superintendent can change these." />
      )}
      <SiteSettingsList />
      {site.isOwner && <OwnershipActions />}
    </RosterScreen>
  );
}

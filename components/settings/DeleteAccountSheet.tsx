import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteAccountMutation } from '@/hooks/auth/useDeleteAccountMutation';
import { useSitesQuery } from '@/hooks/sites/useSitesQuery';
import { selectSite } from '@/store/useDeviceStore';
import type { Site } from '@/types/sites';

function OwnedSiteList({ sites, onClose }: { sites: Site[]; onClose: () => void }): ReactNode {
  function openSiteSettings(site: Site): void {
    onClose();
    selectSite(site.id);
    router.push('/roster/site-settings');
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="alert-outline"
        message="First transfer each site you own to someone on its crew, or delete it."
      />
      <ListCard>
        {sites.map((site) => (
          <ListRow
            key={site.id}
            icon="office-building-cog-outline"
            title={site.name}
            subtitle="Transfer or delete"
            onPress={() => openSiteSettings(site)}
          />
        ))}
      </ListCard>
    </>
  );
}

function DeletionEffects(): ReactNode {
  return (
    <ListCard>
      <ListRow
        icon="calendar-remove-outline"
        title="Your planner is erased"
        subtitle="Swings, pay, tickets, photos and wellness. Export them first if you want a copy."
      />
      <ListRow icon="link-off" title="Your share link stops working" />
      <ListRow
        icon="account-group-outline"
        title="You're unlinked from your crews"
        subtitle="Each site keeps its own crew record and rosters."
      />
    </ListCard>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sitesQuery = useSitesQuery();
  const deletionMutation = useDeleteAccountMutation();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const ownedSites = sitesQuery.data?.sites.filter((site) => site.isOwner);
  const sheetProps = { overline: 'Your account', title: 'Delete account', onClose };

  if (!ownedSites || ownedSites.length > 0) {
    return (
      <Sheet {...sheetProps}>
        {ownedSites ? (
          <OwnedSiteList sites={ownedSites} onClose={onClose} />
        ) : (
          <QueryFallback query={sitesQuery} />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          disabled={!isAcknowledged}
          isLoading={deletionMutation.isPending}
          onPress={deletionMutation.mutate}
        />
      }
    >
      <DeletionEffects />
      <ChoiceRow
        role="checkbox"
        title="I understand this can't be undone"
        isChecked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </Sheet>
  );
}

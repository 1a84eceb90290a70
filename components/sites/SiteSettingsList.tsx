import { type ReactNode, useState } from 'react';

import { AutomationSettings } from '@/components/sites/AutomationSettings';
import { SiteDetailsSheet } from '@/components/sites/SiteDetailsSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HOLIDAY_REGION_OPTIONS } from '@/constants/holidayRegions';
import { describeSiteLocation } from '@/domain/siteLocation';
import { useCanManageSite } from '@/hooks/sites/useCanManageSite';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useUpdateSiteMutation } from '@/hooks/sites/useSiteAdministration';
import { showErrorToast } from '@/store/useOverlayStore';
import { formatCount } from '@/utils/formatCount';

export function SiteSettingsList(): ReactNode {
  const site = useCurrentSite();
  const canManageSite = useCanManageSite();
  const [isEditing, setIsEditing] = useState(false);
  const { mutate: updateSite, isPending, variables: pendingChanges } = useUpdateSiteMutation();
  const startEditing = canManageSite ? () => setIsEditing(true) : undefined;
  const holidayRegion = HOLIDAY_REGION_OPTIONS.find(({ value }) => value === site.holidayRegion);

  return (
    <>
      <SectionHeader title="Details" />
      <ListCard>
        <ListRow
          icon="office-building-marker-outline"
          title={site.name}
          subtitle={describeSiteLocation(site)}
          onPress={startEditing}
        />
        <ListRow
          icon="sleep"
          title="Fatigue limit"
          subtitle={`${formatCount(site.fatigueLimitDays, 'day')} on in a row`}
          onPress={startEditing}
        />
        <ListRow
          icon="calendar-star"
          title="Public holidays"
          subtitle={holidayRegion?.label ?? 'None'}
          onPress={startEditing}
        />
      </ListCard>
      <AutomationSettings
        value={isPending ? { ...site, ...pendingChanges } : site}
        disabled={!canManageSite}
        onChange={(changes) => updateSite(changes, { onError: showErrorToast })}
      />
      {isEditing && <SiteDetailsSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

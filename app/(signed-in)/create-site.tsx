import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SideScreen } from '@/components/navigation/SideScreen';
import { CreateSiteForm } from '@/components/sites/CreateSiteForm';
import { JoinSiteForm } from '@/components/sites/JoinSiteForm';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SIDE_HOME_PATHS } from '@/constants/navigation';
import { useSitesQuery } from '@/hooks/sites/useSitesQuery';
import { useIsOnline } from '@/hooks/useIsOnline';

const MODE_OPTIONS = [
  { value: 'create', label: 'Create a site' },
  { value: 'join', label: 'Join a site' },
];

export default function CreateSiteRoute(): ReactNode {
  const mode = useLocalSearchParams().mode === 'join' ? 'join' : 'create';
  const hasSite = Boolean(useSitesQuery().data?.sites.length);
  const isOnline = useIsOnline();
  return (
    <SideScreen
      side="roster"
      overline="Roster"
      title="Your site"
      backPath={hasSite ? SIDE_HOME_PATHS.roster : undefined}
      trailing={
        !hasSite && (
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        )
      }
      banner={!isOnline && <OfflineBanner message="Offline – this needs signal" />}
    >
      <SegmentedControl
        label="Create or join"
        optionRole="tab"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(selectedMode) => router.setParams({ mode: selectedMode })}
      />
      {mode === 'create' ? <CreateSiteForm /> : <JoinSiteForm />}
    </SideScreen>
  );
}

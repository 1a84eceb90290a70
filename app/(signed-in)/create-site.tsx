import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SideScreen } from '@/components/navigation/SideScreen';
import { CreateSiteForm } from '@/components/sites/CreateSiteForm';
import { JoinSiteForm } from '@/components/sites/JoinSiteForm';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SIDE_HOME_PATHS } from '@/constants/navigation';
import { useMemberships } from '@/hooks/memberships/useMemberships';
import { useSitesQuery } from '@/hooks/sites/useSitesQuery';
import { useIsOnline } from '@/hooks/useIsOnline';

const MODE_OPTIONS = [
  { value: 'create', label: 'Create a site' },
  { value: 'join', label: 'Join a site' },
];

/** A worker on a crew has no site on the Roster side, but may look here for their own shifts. */
function OwnRosterBanner(): ReactNode {
  const membership = useMemberships()?.at(0);
  if (!membership) return null;
  return (
    <Banner
      message={`This side is for running a crew. Your own roster at ${membership.siteName} is in the Planner.`}
      action={{ label: 'Open My crew', onPress: () => router.push('/planner/my-crew') }}
    />
  );
}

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
      {!hasSite && <OwnRosterBanner />}
      <SegmentedControl
        label="Create or join"
        optionRole="tab"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(selectedMode) => router.setParams({ mode: selectedMode })}
      />
      {/* Both stay mounted, so that each keeps its text. */}
      <View className="gap-3" style={{ display: mode === 'create' ? 'flex' : 'none' }}>
        <CreateSiteForm isVisible={mode === 'create'} />
      </View>
      <View className="gap-3" style={{ display: mode === 'join' ? 'flex' : 'none' }}>
        <JoinSiteForm isVisible={mode === 'join'} />
      </View>
    </SideScreen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RosterScreen } from '@/components/navigation/RosterScreen';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { VersionList } from '@/components/versions/VersionList';
import { addQuarters, formatQuarter } from '@/domain/quarter';
import { useQuarterParam } from '@/hooks/versions/useQuarterParam';

export default function VersionsScreen(): ReactNode {
  const quarterStart = useQuarterParam();

  function moveQuarter(quarterCount: number): void {
    router.setParams({ quarter: addQuarters(quarterStart, quarterCount) });
  }

  return (
    <RosterScreen
      title="Versions"
      backPath="/roster/more"
      hasOwnScroll
      toolbar={
        <View className="flex-row items-center border border-border bg-surface">
          <IconButton
            icon="chevron-left"
            label="Previous quarter"
            onPress={() => moveQuarter(-1)}
          />
          <AppText aria-live="polite" weight="bold" className="flex-1 text-center">
            {formatQuarter(quarterStart)}
          </AppText>
          <IconButton icon="chevron-right" label="Next quarter" onPress={() => moveQuarter(1)} />
        </View>
      }
    >
      <VersionList key={quarterStart} quarterStart={quarterStart} />
    </RosterScreen>
  );
}

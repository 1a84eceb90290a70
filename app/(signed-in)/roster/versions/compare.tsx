import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RosterScreen } from '@/components/navigation/RosterScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { VersionDiff } from '@/components/versions/VersionDiff';
import { VersionPicker } from '@/components/versions/VersionPicker';
import { formatQuarter, getGridPath } from '@/domain/quarter';
import { useQuarterParam } from '@/hooks/versions/useQuarterParam';
import { useVersionListQuery } from '@/hooks/versions/useVersions';
import { navigateToTab } from '@/services/navigation';

export default function CompareVersionsRoute(): ReactNode {
  const quarterStart = useQuarterParam();
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  const query = useVersionListQuery(quarterStart);
  const versions = query.data?.versions ?? [];
  const screenProps = {
    title: 'Compare versions',
    overline: formatQuarter(quarterStart),
    backPath: `/roster/versions?quarter=${quarterStart}`,
  };

  if (versions.length < 2) {
    return (
      <RosterScreen {...screenProps}>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="compare-horizontal"
              title="Nothing to compare yet"
              message="You can compare once this quarter has two published versions."
            >
              <Button
                label="Open the roster grid"
                variant="accent"
                onPress={() => navigateToTab(getGridPath(quarterStart))}
              />
            </EmptyState>
          )}
        </QueryContent>
      </RosterScreen>
    );
  }

  const fromVersion = versions.find(({ number }) => number === Number(from)) ?? versions[1];
  const toVersion = versions.find(({ number }) => number === Number(to)) ?? versions[0];
  return (
    <RosterScreen
      {...screenProps}
      hasOwnScroll
      toolbar={
        <View className="flex-row items-center gap-1.5">
          <VersionPicker
            label="Compare from"
            versions={versions}
            value={fromVersion}
            onChange={({ number }) => router.setParams({ from: number })}
          />
          <Icon name="arrow-right" size={20} />
          <VersionPicker
            label="Compare to"
            versions={versions}
            value={toVersion}
            onChange={({ number }) => router.setParams({ to: number })}
          />
        </View>
      }
    >
      <VersionDiff
        key={fromVersion.id + toVersion.id}
        fromVersion={fromVersion}
        toVersion={toVersion}
      />
    </RosterScreen>
  );
}

import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { fetchNextPageIfIdle, NextPageButton } from '@/components/ui/NextPageButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { ChangeListItem } from '@/components/versions/ChangeListItem';
import { DiffCounters } from '@/components/versions/DiffCounters';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useVersionDiffQuery } from '@/hooks/versions/useVersions';
import type { RosterVersion } from '@/types/rosters';

interface VersionDiffProps {
  fromVersion: RosterVersion;
  toVersion: RosterVersion;
}

export function VersionDiff({ fromVersion, toVersion }: VersionDiffProps): ReactNode {
  const contentStyle = useContentStyle();
  const query = useVersionDiffQuery(fromVersion.id, toVersion.id);
  const changes = query.data?.pages.flatMap((page) => page.changes) ?? [];
  const emptyMessage =
    fromVersion.id === toVersion.id
      ? 'Pick two different versions to see what changed.'
      : `Versions ${fromVersion.number} and ${toVersion.number} roster everyone the same.`;
  return (
    <FlashList
      tabIndex={0}
      data={changes}
      keyExtractor={(change) => change.memberId + change.startDate}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => fetchNextPageIfIdle(query)}
      ListHeaderComponent={query.data && <DiffCounters diff={query.data.pages[0]} />}
      renderItem={({ index }) => <ChangeListItem changes={changes} index={index} />}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => <EmptyState icon="equal" title="No differences" message={emptyMessage} />}
        </QueryContent>
      }
      ListFooterComponent={
        <View className="gap-3 pb-4 pt-3">
          <NextPageButton query={query} />
          {changes.length > 0 && (
            <Banner icon="lock-outline" message="Published versions can't be changed." />
          )}
        </View>
      }
    />
  );
}

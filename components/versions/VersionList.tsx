import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VersionCard } from '@/components/versions/VersionCard';
import { formatQuarterMonths, getGridPath } from '@/domain/quarter';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useVersionListQuery } from '@/hooks/versions/useVersions';
import { navigateToTab } from '@/services/navigation';
import type { CalendarDate } from '@/types/calendar';

export function VersionList({ quarterStart }: { quarterStart: CalendarDate }): ReactNode {
  const contentStyle = useContentStyle();
  const query = useVersionListQuery(quarterStart);
  const refreshControl = usePullToRefresh(query.refetch);
  const draftNumber = query.data?.draftNumber;
  const openGrid = (): void => navigateToTab(getGridPath(quarterStart));
  return (
    <FlashList
      tabIndex={0}
      data={query.data?.versions ?? []}
      keyExtractor={(version) => version.id}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ListHeaderComponent={
        draftNumber ? (
          <View className="pb-3">
            <Banner
              tone="warning"
              icon="pencil-outline"
              message={`Draft ${draftNumber} isn't published yet.`}
              action={{ label: 'Open draft', onPress: openGrid }}
            />
          </View>
        ) : null
      }
      renderItem={({ item: version, index }) => (
        <View className="gap-3 pb-3">
          {index === 1 && <SectionHeader title="Earlier versions" />}
          <VersionCard version={version} isLatest={index === 0} />
        </View>
      )}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="history"
              title="Nothing published yet"
              message={`Each time the ${formatQuarterMonths(quarterStart)} roster is published, a locked copy is kept here.`}
            >
              <Button label="Open the roster grid" variant="accent" onPress={openGrid} />
            </EmptyState>
          )}
        </QueryContent>
      }
    />
  );
}

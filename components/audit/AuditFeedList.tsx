import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AuditEventRow, AuditGroupRow } from '@/components/audit/AuditFeedRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardItem } from '@/components/ui/ListCard';
import { fetchNextPageIfIdle, NextPageButton } from '@/components/ui/NextPageButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { buildAuditFeedItems } from '@/domain/auditFeed';
import { addDays } from '@/domain/calendarDate';
import { type AuditFilter, useAuditFeedQuery } from '@/hooks/reports/useAuditFeed';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { navigateToTab } from '@/services/navigation';
import type { CalendarDate } from '@/types/calendar';
import { formatDate } from '@/utils/formatDate';

function formatDateHeading(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date, 'weekdayDayMonthYear');
}

interface AuditFeedListProps {
  filter: AuditFilter;
  onClearFilter: () => void;
}

function EmptyFeed({ filter, onClearFilter }: AuditFeedListProps): ReactNode {
  if (Object.values(filter).some(Boolean)) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title="Nothing matches"
        message="Try another kind of activity, person or date."
      >
        <Button label="Show all activity" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="text-box-outline"
      title="No activity yet"
      message="Every roster edit, publish, message and cover offer is written down here."
    >
      <Button
        label="Open the roster grid"
        variant="accent"
        onPress={() => navigateToTab('/roster/grid')}
      />
    </EmptyState>
  );
}

export function AuditFeedList({ filter, onClearFilter }: AuditFeedListProps): ReactNode {
  const contentStyle = useContentStyle();
  const { today, accessLevel } = useCurrentSite();
  const query = useAuditFeedQuery(filter);
  const refreshControl = usePullToRefresh(query.refetch);
  const [expandedEventIds, setExpandedEventIds] = useState<number[]>([]);
  const items = buildAuditFeedItems(
    query.data?.pages.flatMap((page) => page.events) ?? [],
    (event) => Boolean(filter.kind ?? filter.person) || expandedEventIds.includes(event.id),
  );
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => fetchNextPageIfIdle(query)}
      renderItem={({ item, index }) =>
        item.type === 'date' ? (
          <View className={index === 0 ? 'pb-3' : 'py-3'}>
            <SectionHeader title={formatDateHeading(item.date, today)} />
          </View>
        ) : (
          <ListCardItem isLast={index === items.length - 1 || items[index + 1].type === 'date'}>
            {item.type === 'event' ? (
              <AuditEventRow event={item.event} />
            ) : (
              <AuditGroupRow
                events={item.events}
                onExpand={() => setExpandedEventIds([...expandedEventIds, item.events[0].id])}
              />
            )}
          </ListCardItem>
        )
      }
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => <EmptyFeed filter={filter} onClearFilter={onClearFilter} />}
        </QueryContent>
      }
      ListFooterComponent={
        <View className="gap-3 pb-4 pt-3">
          <NextPageButton query={query} />
          {accessLevel === 'supervisor' && (
            <Banner message="You see your own changes and activity about your crew." />
          )}
        </View>
      }
    />
  );
}

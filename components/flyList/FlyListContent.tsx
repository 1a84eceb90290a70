import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FlightWeek } from '@/components/flyList/FlightWeek';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { CounterRow } from '@/components/ui/CounterRow';
import { DayCodeTile } from '@/components/ui/DayCodeTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardItem } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryContent';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { matchesMemberSearch, MIN_SEARCHABLE_MEMBER_COUNT } from '@/domain/memberSearch';
import { formatQuarterMonths, getGridPath } from '@/domain/quarter';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { navigateToTab } from '@/services/navigation';
import type { CalendarDate } from '@/types/calendar';
import type { FlyList } from '@/types/reports';
import type { ApiQuery } from '@/types/schemas';

const SECTIONS = [
  { key: 'fliesIn', label: 'Flying in' },
  { key: 'fliesOut', label: 'Flying out' },
  { key: 'onSite', label: 'On site' },
] as const;

type Section = (typeof SECTIONS)[number];

function EmptyFlyList({
  flyList,
  section,
  isSearching,
}: {
  flyList: FlyList;
  section: Section | null;
  isSearching: boolean;
}): ReactNode {
  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title="Nobody matches"
        message="Clear the search to see everyone, or pick another day."
      />
    );
  }
  if (flyList.isPublished) {
    return (
      <EmptyState
        icon="airplane-off"
        title={`Nobody is ${section?.label.toLowerCase() ?? 'flying or on site'}`}
        message="Pick another day. Days with flights show a plane."
      />
    );
  }
  return (
    <EmptyState
      icon="airplane"
      title="No published roster"
      message={`The fly list fills in once the ${formatQuarterMonths(flyList.date)} roster is published.`}
    >
      <Button
        label="Open the roster grid"
        variant="accent"
        onPress={() => navigateToTab(getGridPath(flyList.date))}
      />
    </EmptyState>
  );
}

interface FlyListContentProps {
  query: ApiQuery<FlyList>;
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
}

export function FlyListContent({ query, date, onDateChange }: FlyListContentProps): ReactNode {
  const contentStyle = useContentStyle();
  const [selectedSection, setSelectedSection] = useState<Section | null>(null);
  const [searchText, setSearchText] = useState('');
  const refreshControl = usePullToRefresh(query.refetch);
  const flyList = query.isPlaceholderData ? undefined : query.data;
  const sectionRows = (selectedSection ? [selectedSection] : SECTIONS).flatMap((section) =>
    (flyList?.[section.key] ?? []).map((member) => ({ section, member })),
  );
  const rows = sectionRows.filter(({ member }) => matchesMemberSearch(member, searchText));
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      keyExtractor={({ section, member }) => section.key + member.memberId}
      contentContainerStyle={{ ...contentStyle, paddingBottom: 16 }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View className="gap-3">
          <FlightWeek selectedDate={date} days={query.data?.week ?? []} onSelect={onDateChange} />
          {flyList?.isPublished && (
            <CounterRow
              counters={SECTIONS.map((section) => ({
                label: section.label,
                value: flyList[section.key].length,
                isSelected: section === selectedSection,
                onPress: () => setSelectedSection(section === selectedSection ? null : section),
              }))}
            />
          )}
          {(sectionRows.length >= MIN_SEARCHABLE_MEMBER_COUNT || searchText !== '') && (
            <SearchField
              placeholder="Name, role or crew"
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          {!flyList && <QueryFallback query={query} />}
        </View>
      }
      renderItem={({ item: { section, member }, index }) => (
        <>
          {section !== rows[index - 1]?.section && (
            <View className="py-3">
              <SectionHeader title={section.label} />
            </View>
          )}
          <ListCardItem isLast={section !== rows[index + 1]?.section}>
            <ListRow
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={`${member.role} · ${member.crewName}`}
              trailing={<DayCodeTile dayCode={member.dayCode} />}
            />
          </ListCardItem>
        </>
      )}
      ListEmptyComponent={
        flyList && (
          <EmptyFlyList
            flyList={flyList}
            section={selectedSection}
            isSearching={sectionRows.length > 0}
          />
        )
      }
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { BulkCrewActions } from '@/components/crew/BulkCrewActions';
import { CrewRow, MemberRow } from '@/components/crew/CrewTreeRows';
import { MemberSheet } from '@/components/crew/MemberSheet';
import { RenameCrewSheet } from '@/components/crew/RenameCrewSheet';
import { SiteSummary } from '@/components/crew/SiteSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardItem } from '@/components/ui/ListCard';
import { SidePanelLayout } from '@/components/ui/SidePanelLayout';
import { buildCrewTree, type CrewTreeRow, getLinkStatus, type LinkStatus } from '@/domain/crewTree';
import { matchesMemberSearch } from '@/domain/memberSearch';
import { useCanManageSite } from '@/hooks/sites/useCanManageSite';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';
import { useListScrollReset } from '@/hooks/ui/useListScrollReset';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { invalidateSiteQueries } from '@/services/api/queryClient';
import type { MemberList } from '@/types/sites';
import { toggleItem } from '@/utils/toggleItem';

interface CrewTreeProps {
  memberList: MemberList;
  searchText: string;
}

export function CrewTree({ memberList, searchText }: CrewTreeProps): ReactNode {
  const contentStyle = useContentStyle();
  const { members } = memberList;
  const isWide = useIsWideLayout();
  const site = useCurrentSite();
  const canManageSite = useCanManageSite();
  const listRef = useListScrollReset<CrewTreeRow>(searchText);
  const refreshControl = usePullToRefresh(invalidateSiteQueries);
  const [statusFilter, setStatusFilter] = useState<LinkStatus | null>(null);
  const [collapsedCrewNames, setCollapsedCrewNames] = useState<string[]>([]);
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);
  const [renamedCrewName, setRenamedCrewName] = useState<string | null>(null);
  const openMember = members.find(({ id }) => id === openMemberId);
  const isSearching = searchText.trim() !== '';

  const rows = useMemo(() => {
    // A search covers everyone, including collapsed crews and members that the counters hide.
    const matchingMembers = members.filter((member) =>
      isSearching
        ? matchesMemberSearch(member, searchText)
        : statusFilter === null || getLinkStatus(member) === statusFilter,
    );
    return buildCrewTree(matchingMembers, isSearching ? [] : collapsedCrewNames);
  }, [members, isSearching, searchText, statusFilter, collapsedCrewNames]);

  function renderRow(row: CrewTreeRow): ReactNode {
    return row.kind === 'member' ? (
      <MemberRow member={row.member} depth={row.depth} onPress={() => setOpenMemberId(row.key)} />
    ) : (
      <CrewRow
        crewName={row.crewName}
        memberCount={row.memberCount}
        isCollapsed={row.isCollapsed}
        onPress={() => setCollapsedCrewNames((names) => toggleItem(names, row.crewName))}
        onRename={canManageSite ? () => setRenamedCrewName(row.crewName) : undefined}
      />
    );
  }

  const summary = (
    <>
      <SiteSummary members={members} statusFilter={statusFilter} onFilterChange={setStatusFilter} />
      {site.accessLevel === 'superintendent' && <BulkCrewActions />}
    </>
  );

  const list = (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: 16 }}
      ListHeaderComponent={
        isSearching || isWide ? null : <View style={contentStyle}>{summary}</View>
      }
      ListEmptyComponent={
        <View style={contentStyle}>
          <EmptyState
            icon="account-search-outline"
            title="Nobody found"
            message={
              isSearching
                ? 'Try another name, role, crew or mobile.'
                : 'Tap the counter again to see everyone.'
            }
          />
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={contentStyle}>
          <ListCardItem isLast={index === rows.length - 1}>{renderRow(item)}</ListCardItem>
        </View>
      )}
    />
  );

  return (
    <>
      {isWide ? <SidePanelLayout panel={summary}>{list}</SidePanelLayout> : list}
      {renamedCrewName !== null && (
        <RenameCrewSheet crewName={renamedCrewName} onClose={() => setRenamedCrewName(null)} />
      )}
      {openMember && (
        <MemberSheet
          member={openMember}
          memberList={memberList}
          onClose={() => setOpenMemberId(null)}
        />
      )}
    </>
  );
}

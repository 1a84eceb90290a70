import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { GridSearch } from '@/components/grid/GridSearch';
import { GridText } from '@/components/grid/GridText';
import { PublishButton } from '@/components/grid/PublishButton';
import { WarningsButton } from '@/components/grid/WarningsButton';
import { IconButton } from '@/components/ui/IconButton';
import { countActiveFilters, EMPTY_ROW_FILTER } from '@/domain/grid/rows';
import { getRosterStatus } from '@/domain/grid/summaries';
import { useSaveStatus } from '@/hooks/grid/usePendingEdits';
import type { RosterWorkspace } from '@/hooks/grid/useRosterWorkspace';
import type { Roster } from '@/types/rosters';

function StatusText({ roster }: { roster: Roster }): ReactNode {
  const { title, caption } = getRosterStatus(roster, useSaveStatus());
  return (
    <>
      <GridText variant="body" weight="bold" adjustsFontSizeToFit>
        {title}
      </GridText>
      <GridText color="secondary" numberOfLines={2}>
        {caption}
      </GridText>
    </>
  );
}

export function PhoneGridToolbar({ workspace }: { workspace: RosterWorkspace }): ReactNode {
  const { rosterQuery, view, openSheet } = workspace;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const roster = rosterQuery.data;
  const isFiltered = view.filter.searchText !== '' || countActiveFilters(view.filter) > 0;

  function closeSearch(): void {
    setIsSearchOpen(false);
    view.updateFilter(EMPTY_ROW_FILTER);
  }

  if (isSearchOpen || isFiltered) {
    return (
      <View className="flex-row items-center gap-1.5">
        <IconButton
          icon="arrow-left"
          label="Close search"
          className="-ml-2"
          onPress={closeSearch}
        />
        <GridSearch view={view} autoFocus />
      </View>
    );
  }
  return (
    <View className="min-h-[46px] flex-row items-center gap-1.5">
      <View aria-live="polite" className="flex-1">
        {roster && <StatusText roster={roster} />}
      </View>
      <WarningsButton count={roster?.warnings.length ?? 0} onPress={() => openSheet('warnings')} />
      <IconButton
        icon="magnify"
        label="Search and filter"
        isOutlined
        disabled={view.allRows.length === 0}
        onPress={() => setIsSearchOpen(true)}
      />
      <IconButton
        icon="dots-horizontal"
        label="Roster options"
        isOutlined
        onPress={() => openSheet('options')}
      />
      <PublishButton workspace={workspace} />
    </View>
  );
}

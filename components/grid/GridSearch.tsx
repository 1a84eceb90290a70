import { type ReactNode, useState } from 'react';

import { FilterSheet } from '@/components/grid/sheets/FilterSheet';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { countActiveFilters } from '@/domain/grid/rows';
import type { GridView } from '@/hooks/grid/useGridView';

/** The search field and the filter button, for a toolbar row. */
export function GridSearch({
  view,
  autoFocus,
}: {
  view: GridView;
  autoFocus?: boolean;
}): ReactNode {
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterCount = countActiveFilters(view.filter);
  return (
    <>
      <SearchField
        placeholder="Name, role, crew"
        value={view.filter.searchText}
        onChangeText={(searchText) => view.updateFilter({ searchText })}
        autoFocus={autoFocus}
        className="max-w-[320px] flex-1"
      />
      <Button
        label={filterCount > 0 ? `Filter · ${filterCount}` : 'Filter'}
        variant={filterCount > 0 ? 'primary' : 'secondary'}
        isCompact
        onPress={() => setIsFilterOpen(true)}
      />
      {isFilterOpen && <FilterSheet view={view} onClose={() => setIsFilterOpen(false)} />}
    </>
  );
}

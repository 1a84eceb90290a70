import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  countActiveFilters,
  countGroupRows,
  EMPTY_ROW_FILTER,
  listFieldOptions,
} from '@/domain/grid/rows';
import type { GridView } from '@/hooks/grid/useGridView';
import { formatPeopleCount } from '@/utils/formatCount';

export function FilterSheet({ view, onClose }: { view: GridView; onClose: () => void }): ReactNode {
  const { allRows, groups, filter, updateFilter } = view;
  const matchCountText = formatPeopleCount(countGroupRows(groups));
  return (
    <Sheet
      title="Filter"
      onClose={onClose}
      footer={<Button label={`Show ${matchCountText}`} onPress={onClose} />}
    >
      <SelectField
        label="Crew"
        options={listFieldOptions(
          allRows.map((row) => row.crewName),
          'All crews',
        )}
        value={filter.crewName}
        onChange={(crewName) => updateFilter({ crewName })}
      />
      <SelectField
        label="Role"
        options={listFieldOptions(
          allRows.map((row) => row.role),
          'All roles',
        )}
        value={filter.role}
        onChange={(role) => updateFilter({ role })}
      />
      <ListCard>
        <SwitchRow
          title="Has a warning"
          value={filter.needsWarning}
          onChange={(needsWarning) => updateFilter({ needsWarning })}
        />
        <SwitchRow
          title="Changed since the last publish"
          value={filter.needsChange}
          onChange={(needsChange) => updateFilter({ needsChange })}
        />
      </ListCard>
      <Button
        label="Clear filters"
        variant="plain"
        isCompact
        disabled={countActiveFilters(filter) === 0}
        onPress={() => updateFilter({ ...EMPTY_ROW_FILTER, searchText: filter.searchText })}
      />
    </Sheet>
  );
}

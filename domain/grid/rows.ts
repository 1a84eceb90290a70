import { listDistinctNames } from '@/domain/crewTree';
import { matchesMemberSearch } from '@/domain/memberSearch';
import type { CrewGroup } from '@/types/grid';
import type { RosterRow, RosterWarning } from '@/types/rosters';
import { groupItems } from '@/utils/groupItems';

export interface RowFilter {
  searchText: string;
  /** An empty crewName or role matches every row. */
  crewName: string;
  role: string;
  needsWarning: boolean;
  needsChange: boolean;
}

export const EMPTY_ROW_FILTER: RowFilter = {
  searchText: '',
  crewName: '',
  role: '',
  needsWarning: false,
  needsChange: false,
};

/** Headcount warnings are under the key null. */
export type WarningsByMemberId = Map<string | null, RosterWarning[]>;

export function groupWarningsByMemberId(warnings: RosterWarning[]): WarningsByMemberId {
  return groupItems(warnings, ({ memberId }) => memberId);
}

export function groupRowsByCrew(rows: RosterRow[], collapsedCrewNames: string[]): CrewGroup[] {
  const rowsByCrewName = groupItems(rows, ({ crewName }) => crewName);
  return Array.from(rowsByCrewName, ([crewName, crewRows]) => ({
    crewName,
    rows: crewRows,
    isCollapsed: collapsedCrewNames.includes(crewName),
  }));
}

/** Counts the filters other than searchText. */
export function countActiveFilters(filter: RowFilter): number {
  const { crewName, role, needsWarning, needsChange } = filter;
  return [crewName, role, needsWarning, needsChange].filter(Boolean).length;
}

function isRowChanged({ dayCodes, publishedDayCodes }: RosterRow): boolean {
  return publishedDayCodes !== null && publishedDayCodes !== dayCodes;
}

export function filterRows(
  rows: RosterRow[],
  filter: RowFilter,
  warningsByMemberId: WarningsByMemberId,
): RosterRow[] {
  return rows.filter(
    (row) =>
      (!filter.crewName || row.crewName === filter.crewName) &&
      (!filter.role || row.role === filter.role) &&
      (!filter.needsWarning || warningsByMemberId.has(row.memberId)) &&
      (!filter.needsChange || isRowChanged(row)) &&
      (!filter.searchText || matchesMemberSearch(row, filter.searchText)),
  );
}

export function isRowEmpty({ dayCodes }: RosterRow): boolean {
  return !/[^-]/.test(dayCodes);
}

export function hasUnrosteredCrew(rows: RosterRow[]): boolean {
  return groupRowsByCrew(rows, []).some((group) => group.rows.every(isRowEmpty));
}

export function countGroupRows(groups: CrewGroup[]): number {
  return groups.reduce((rowCount, group) => rowCount + group.rows.length, 0);
}

/** Returns an option with an empty value and anyLabel, then one for each distinct name. */
export function listFieldOptions(
  names: string[],
  anyLabel: string,
): { value: string; label: string }[] {
  const nameOptions = listDistinctNames(names).map((name) => ({ value: name, label: name }));
  return [{ value: '', label: anyLabel }, ...nameOptions];
}

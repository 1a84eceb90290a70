import { groupRowsByCrew, isRowEmpty } from '@/domain/grid/rows';
import type { RosterRow } from '@/types/rosters';

interface PresetTarget {
  value: string;
  label: string;
  rows: RosterRow[];
}

function createTarget(value: string, name: string, rows: RosterRow[]): PresetTarget {
  return { value, label: `${name} (${rows.length})`, rows };
}

/** Lists who a preset can apply to. The first is the default, so empty rows precede filled ones. */
export function listPresetTargets(allRows: RosterRow[], selectedRows: RosterRow[]): PresetTarget[] {
  const selectionTarget = createTarget('selection', 'Selected people', selectedRows);
  if (selectedRows.length === 1) selectionTarget.label = selectedRows[0].name;
  const crewTargets = groupRowsByCrew(allRows, []).map(({ crewName, rows }) =>
    createTarget(`crew:${crewName}`, crewName, rows),
  );
  const isUnrostered = ({ rows }: PresetTarget): boolean => rows.every(isRowEmpty);
  return [
    selectionTarget,
    ...crewTargets.filter(isUnrostered),
    createTarget('unrostered', 'People with no roster', allRows.filter(isRowEmpty)),
    ...crewTargets.filter((target) => !isUnrostered(target)),
    createTarget('everyone', 'Everyone', allRows),
  ].filter(({ rows }) => rows.length > 0);
}

import { listGridDays } from '@/domain/grid/days';
import { buildGridLayout } from '@/domain/grid/layout';
import { getGridMetrics } from '@/domain/grid/metrics';
import { groupRowsByCrew } from '@/domain/grid/rows';
import { TODAY } from '@/test/support/factories';
import type { CellRange } from '@/types/grid';
import type {
  Roster,
  RosterEditResponse,
  RosterRow,
  RosterVersion,
  RosterWarning,
} from '@/types/rosters';

export const QUARTER_START = '2027-01-01';
export const GRID_DAYS = listGridDays(QUARTER_START, TODAY, 'AU-WA');
export const EMPTY_DAY_CODES = '-'.repeat(GRID_DAYS.length);

/** memberId is the name in lower case, and dayCodes is padded to the quarter with days off. */
export function createRow(name: string, dayCodes = '', fields: Partial<RosterRow> = {}): RosterRow {
  return {
    memberId: name.toLowerCase(),
    name,
    role: 'Fitter',
    crewName: 'A crew',
    dayCodes: dayCodes.padEnd(GRID_DAYS.length, 'O'),
    publishedDayCodes: null,
    overrides: [],
    ...fields,
  };
}

/** Returns rowCount members on a 2/1 swing, in crews of 50. */
export function createRows(rowCount: number) {
  const dayCodes = ''.padEnd(GRID_DAYS.length, 'DDDDDDDNNNNNNNTOOOOOO');
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    createRow(`Member ${rowIndex + 1}`, dayCodes, {
      crewName: `Crew ${Math.floor(rowIndex / 50) + 1}`,
    }),
  );
}

export function createWarning(fields: Partial<RosterWarning> = {}): RosterWarning {
  return {
    kind: 'fatigue',
    memberId: 'gus',
    startDate: '2027-01-18',
    endDate: '2027-02-08',
    message: 'Gus is on for 22 days straight.',
    ...fields,
  };
}

export const FIRST_VERSION: RosterVersion = {
  id: 'version-1',
  quarterStart: QUARTER_START,
  number: 1,
  publishedAt: '2027-02-02T01:30:00Z',
  publishedByName: 'Sam Carter',
  changedCellCount: 270,
};

export function createRoster(fields: Partial<Roster> = {}): Roster {
  return {
    quarterStart: QUARTER_START,
    draft: { number: 2, revision: 7, changedCellCount: 3, canDiscard: true },
    publishedVersion: FIRST_VERSION,
    publishedUntilDate: '2027-03-31',
    rows: [
      createRow('Alex', 'DDN', { role: 'Supervisor' }),
      createRow('Bree'),
      createRow('Gus', '', { crewName: 'B crew' }),
    ],
    headcounts: { day: GRID_DAYS.map(() => 40), night: GRID_DAYS.map(() => 2) },
    minimums: [],
    warnings: [],
    ...fields,
  };
}

type IndexSpan = [firstIndex: number, lastIndex: number];

export function createRange({ rows, days }: { rows: IndexSpan; days: IndexSpan }): CellRange {
  return {
    firstRowIndex: rows[0],
    lastRowIndex: rows[1],
    firstDayIndex: days[0],
    lastDayIndex: days[1],
  };
}

/** Cells are 32 × 44, crew headings are 32 high, and the cell viewport is 278 × 440. */
export function createPhoneLayout(rows: RosterRow[], collapsedCrewNames: string[] = []) {
  const metrics = getGridMetrics({
    gridWidth: 390,
    isWide: false,
    zoom: 'days',
    dayCount: 90,
    fontScale: 1,
  });
  return buildGridLayout(groupRowsByCrew(rows, collapsedCrewNames), metrics, 440);
}

export function createEditResponse(fields: Partial<RosterEditResponse> = {}): RosterEditResponse {
  return { ...createRoster(), hasAllRows: true, ...fields };
}

import { DAY_CODE_STYLES } from '@/constants/dayCodes';
import type { DateSpan } from '@/domain/grid/days';
import type { WarningsByMemberId } from '@/domain/grid/rows';
import { getRangeRows } from '@/domain/grid/selection';
import type { DayCode } from '@/types/calendar';
import type { CellRange, GridDay } from '@/types/grid';
import type { Roster, RosterRow } from '@/types/rosters';
import { formatCount, formatPeopleCount } from '@/utils/formatCount';
import { formatDate, formatDateRange } from '@/utils/formatDate';

const OVERRIDE_NOTES = {
  cover: 'Accepted cover is locked. Cancel the cover to change it.',
  leave: 'Approved leave is locked. Cancel the leave to change it.',
  sick: 'A sick report is locked. Cancel the report to change it.',
};

export interface SelectedCell {
  row: RosterRow;
  dayIndex: number;
}

export interface SelectionSummary {
  title: string;
  caption: string;
  warningMessage: string | undefined;
  overrideNote: string | undefined;
  /** holidayName and cell are set only when exactly one cell is selected. */
  holidayName: string | undefined;
  cell: SelectedCell | undefined;
}

/** Returns "was Nights" for a cell that differs from the published version. */
export function describeCellChange({ row, dayIndex }: SelectedCell): string | undefined {
  const publishedDayCode = row.publishedDayCodes?.[dayIndex] ?? row.dayCodes[dayIndex];
  if (publishedDayCode === row.dayCodes[dayIndex]) return undefined;
  return `was ${DAY_CODE_STYLES[publishedDayCode as DayCode].label}`;
}

export function summarizeSelection(
  range: CellRange,
  rows: RosterRow[],
  days: GridDay[],
  warningsByMemberId: WarningsByMemberId,
): SelectionSummary {
  const selectedRows = getRangeRows(rows, range);
  const firstDay = days[range.firstDayIndex];
  const lastDay = days[range.lastDayIndex];
  const dayCount = range.lastDayIndex - range.firstDayIndex + 1;
  const isSelected = ({ startDate, endDate }: DateSpan): boolean =>
    startDate <= lastDay.date && endDate >= firstDay.date;

  const override = selectedRows.flatMap((row) => row.overrides).find(isSelected);
  const warnings = [...selectedRows.map((row) => row.memberId), null]
    .flatMap((memberId) => warningsByMemberId.get(memberId) ?? [])
    .filter(isSelected);
  // The warnings list selects exactly the days of the warning that was pressed.
  const exactWarning = warnings.find(
    ({ startDate, endDate }) => startDate === firstDay.date && endDate === lastDay.date,
  );
  const isOneRow = selectedRows.length === 1;
  const isOneCell = isOneRow && dayCount === 1;
  return {
    title: isOneRow ? selectedRows[0].name : formatPeopleCount(selectedRows.length),
    caption:
      dayCount === 1
        ? formatDate(firstDay.date)
        : `${formatDateRange(firstDay.date, lastDay.date)} · ${dayCount} days`,
    warningMessage: (exactWarning ?? warnings.at(0))?.message,
    overrideNote: override && OVERRIDE_NOTES[override.kind],
    holidayName: isOneCell ? firstDay.holidayName : undefined,
    cell: isOneCell ? { row: selectedRows[0], dayIndex: range.firstDayIndex } : undefined,
  };
}

interface RosterStatus {
  title: string;
  caption: string;
  isDraft: boolean;
}

export type SaveStatus = 'saved' | 'saving' | 'failed';

export function getRosterStatus(roster: Roster, saveStatus: SaveStatus): RosterStatus {
  const { draft, publishedVersion } = roster;
  if (saveStatus !== 'saved') {
    const draftNumber = draft?.number ?? (publishedVersion?.number ?? 0) + 1;
    const caption = saveStatus === 'saving' ? 'Saving…' : 'Not saved yet';
    return { title: `Draft ${draftNumber}`, caption, isDraft: true };
  }
  if (draft) {
    const caption = publishedVersion
      ? `${formatCount(draft.changedCellCount, 'cell')} changed`
      : 'Not published';
    return { title: `Draft ${draft.number}`, caption, isDraft: true };
  }
  if (publishedVersion) {
    return { title: `Version ${publishedVersion.number}`, caption: 'Published', isDraft: false };
  }
  return { title: 'No roster', caption: 'Not started', isDraft: false };
}

export function describeMinimums({ minimums }: Roster): string {
  if (minimums.length === 0) return 'Set minimum';
  const overall = minimums.find(({ role, shiftType }) => role === null && shiftType === null);
  return overall ? `Need ${overall.count}` : formatCount(minimums.length, 'minimum');
}

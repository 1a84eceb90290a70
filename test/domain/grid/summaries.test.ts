import { groupWarningsByMemberId } from '@/domain/grid/rows';
import { describeCellChange, getRosterStatus, summarizeSelection } from '@/domain/grid/summaries';
import {
  createRange,
  createRoster,
  createRow,
  createWarning,
  GRID_DAYS,
} from '@/test/support/gridFactories';

test('of two overlapping warnings, the one that matches the selected days is shown', () => {
  const warnings = groupWarningsByMemberId([
    createWarning({ startDate: '2027-01-01', endDate: '2027-03-31', message: 'Ticket' }),
    createWarning({ startDate: '2027-01-02', endDate: '2027-01-03', message: 'Night then day' }),
  ]);
  const range = createRange({ rows: [0, 0], days: [1, 2] });

  const summary = summarizeSelection(range, [createRow('Gus')], GRID_DAYS, warnings);

  expect(summary.warningMessage).toBe('Night then day');
});

test('a single cell names its holiday and its published day type', () => {
  const row = createRow('Gus', 'L', { publishedDayCodes: 'N'.repeat(90) });
  const range = createRange({ rows: [0, 0], days: [0, 0] });

  const summary = summarizeSelection(range, [row], GRID_DAYS, new Map());

  expect(summary.holidayName).toBe("New Year's Day");
  expect(describeCellChange(summary.cell!)).toBe('was Nights');
});

test('the first unsaved edit after publishing already shows the next draft number', () => {
  expect(getRosterStatus(createRoster({ draft: null }), 'saving')).toEqual({
    title: 'Draft 2',
    caption: 'Saving…',
    isDraft: true,
  });
});

import { applyEdits, createFillEdits, getPasteRange } from '@/domain/grid/edits';
import { createRange, createRow, GRID_DAYS } from '@/test/support/gridFactories';

const rows = [createRow('Alex', 'DDN'), createRow('Bree')];
const LEAVE_EDIT = { memberId: 'alex', startIndex: 1, previousDayCodes: 'DN', dayCodes: 'LL' };

test('a fill makes one edit for each row', () => {
  const range = createRange({ rows: [0, 1], days: [1, 2] });

  expect(createFillEdits(rows, GRID_DAYS, { block: ['L'], range })).toEqual([
    LEAVE_EDIT,
    { memberId: 'bree', startIndex: 1, previousDayCodes: 'OO', dayCodes: 'LL' },
  ]);
});

test('a fill that changes nothing makes no edit', () => {
  const range = createRange({ rows: [0, 0], days: [0, 1] });

  expect(createFillEdits([rows[0]], GRID_DAYS, { block: ['D'], range })).toEqual([]);
});

test('a fill skips the cells under an override', () => {
  const row = createRow('Alex', 'OLO', {
    overrides: [{ kind: 'leave', startDate: '2027-01-02', endDate: '2027-01-02' }],
  });
  const range = createRange({ rows: [0, 0], days: [0, 2] });

  expect(createFillEdits([row], GRID_DAYS, { block: ['D'], range })).toMatchObject([
    { dayCodes: 'DLD' },
  ]);
});

test('a block repeats in phase on both sides of its source', () => {
  const fill = {
    block: ['DNT'],
    range: createRange({ rows: [1, 1], days: [0, 7] }),
    sourceRange: createRange({ rows: [1, 1], days: [4, 6] }),
  };

  expect(createFillEdits([rows[1]], GRID_DAYS, fill)).toMatchObject([{ dayCodes: 'TDNTDNTD' }]);
});

test('a later edit wins a cell', () => {
  const [row] = applyEdits(rows, [LEAVE_EDIT, { ...LEAVE_EDIT, dayCodes: 'S' }], true);

  expect(row.dayCodes).toMatch(/^DSLO+$/);
});

test('an edited row remembers its published codes', () => {
  expect(applyEdits(rows, [LEAVE_EDIT], true)[0].publishedDayCodes).toMatch(/^DDNO+$/);
});

test('a row without an edit keeps its identity', () => {
  expect(applyEdits(rows, [LEAVE_EDIT], true)[1]).toBe(rows[1]);
});

test('an edit for a removed member is ignored', () => {
  expect(applyEdits(rows, [{ ...LEAVE_EDIT, memberId: 'removed' }], true)).toEqual(rows);
});

test('a paste is clipped at the last row and the last day', () => {
  const selectedRange = createRange({ rows: [1, 1], days: [88, 88] });

  expect(getPasteRange(selectedRange, ['DDD', 'NNN'], { rowCount: 2, dayCount: 90 })).toEqual({
    range: createRange({ rows: [1, 1], days: [88, 89] }),
    isClipped: true,
  });
});

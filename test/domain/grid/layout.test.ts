import {
  findCellAtPoint,
  findNearestCell,
  getSelectionRectangle,
  isOnFillHandle,
} from '@/domain/grid/layout';
import { getGridMetrics } from '@/domain/grid/metrics';
import { createPhoneLayout, createRoster } from '@/test/support/gridFactories';

const { rows } = createRoster();
const layout = createPhoneLayout(rows);
const selection = { anchor: { rowIndex: 2, dayIndex: 3 }, focus: { rowIndex: 1, dayIndex: 1 } };
const phoneInput = {
  gridWidth: 390,
  isWide: false,
  zoom: 'days',
  dayCount: 92,
  fontScale: 1,
} as const;

test('each crew heading sits above its rows', () => {
  expect(layout.crews.map(({ top }) => top)).toEqual([0, 120]);
  expect(layout.rows.map(({ top }) => top)).toEqual([32, 76, 152]);
});

test('a collapsed crew keeps only its heading', () => {
  expect(createPhoneLayout(rows, ['A crew']).rows).toEqual([{ row: rows[2], top: 64 }]);
});

test('the quarter zoom fits every day in the viewport', () => {
  expect(getGridMetrics({ ...phoneInput, zoom: 'quarter' }).cellWidth * 92).toBeCloseTo(278);
});

test('rows grow with large text up to a limit', () => {
  expect(getGridMetrics({ ...phoneInput, fontScale: 2 }).rowHeight).toBe(57);
});

test('a point resolves to the cell under it', () => {
  expect(findCellAtPoint({ x: 64, y: 76 }, layout)).toEqual({ rowIndex: 1, dayIndex: 2 });
});

test.each([10, 130, 196])('y=%i is on a heading or below the rows, and has no cell', (y) => {
  expect(findCellAtPoint({ x: 0, y }, layout)).toBeNull();
});

test('a point outside the grid is nearest to an edge cell', () => {
  expect(findNearestCell({ x: 9000, y: -50 }, layout)).toEqual({ rowIndex: 0, dayIndex: 89 });
});

test('a selection across crews includes the heading between them', () => {
  expect(getSelectionRectangle(selection, layout)).toEqual({
    top: 76,
    left: 32,
    width: 96,
    height: 120,
  });
});

test('the middle of the last selected cell is the fill handle for a finger only', () => {
  const point = { x: 112, y: 174 };

  expect(isOnFillHandle(point, true, selection, layout)).toBe(true);
  expect(isOnFillHandle(point, false, selection, layout)).toBe(false);
});

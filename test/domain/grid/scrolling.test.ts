import {
  getAutoScrollOffset,
  getDayScrollX,
  getRowWindow,
  getRevealOffset,
  getVisibleDayWindow,
} from '@/domain/grid/scrolling';
import { createPhoneLayout, createRows } from '@/test/support/gridFactories';

const layout = createPhoneLayout(createRows(2000));
const ORIGIN = { x: 0, y: 0 };

test.each([200, 2000])('%i members mount the same 17 rows', (rowCount) => {
  expect(getRowWindow(createPhoneLayout(createRows(rowCount)), 0).rows).toHaveLength(17);
});

test('the visible days include those that are partly in view', () => {
  expect(getVisibleDayWindow(48, layout.metrics)).toEqual({ startIndex: 1, endIndex: 11 });
});

test('a window past the end shows the last rows', () => {
  expect(getRowWindow(layout, 500_000).rows.at(-1)?.row.name).toBe('Member 2000');
});

test('revealing a visible cell does not scroll', () => {
  expect(getRevealOffset({ rowIndex: 3, dayIndex: 3 }, ORIGIN, layout)).toEqual(ORIGIN);
});

test('revealing an adjacent cell scrolls just far enough', () => {
  expect(getRevealOffset({ rowIndex: 9, dayIndex: 8 }, ORIGIN, layout)).toEqual({ x: 10, y: 32 });
});

test('revealing a distant day leaves two days before it and keeps the row', () => {
  expect(getRevealOffset({ dayIndex: 50 }, { x: 0, y: 900 }, layout)).toEqual({ x: 1536, y: 900 });
});

test('scrolling to the last day stops at the end of the quarter', () => {
  expect(getDayScrollX(89, layout)).toBe(2602);
});

test.each([
  ['inside the viewport', { x: 100, y: 100 }, { x: 320, y: 440 }],
  ['at the right edge', { x: 270, y: 100 }, { x: 352, y: 440 }],
  ['over the names', { x: -5, y: 100 }, { x: 288, y: 440 }],
  ['below the rows', { x: 100, y: 450 }, { x: 320, y: 484 }],
])('a drag %s scrolls towards the pointer', (_position, viewportPoint, expectedOffset) => {
  expect(getAutoScrollOffset(viewportPoint, { x: 320, y: 440 }, layout)).toEqual(expectedOffset);
});

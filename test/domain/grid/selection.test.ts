import { getKeyCommand } from '@/domain/grid/keyboard';
import { extendRangeAlongAxis, getCellRange, moveSelection } from '@/domain/grid/selection';
import { createRange } from '@/test/support/gridFactories';

const EXTENT = { rowCount: 3, dayCount: 90 };
const CELL = { rowIndex: 1, dayIndex: 5 };
const SELECTION = { anchor: CELL, focus: CELL };
const NO_MODIFIERS = { shiftKey: false, ctrlKey: false, metaKey: false, altKey: false };

test('a move stops at the edges of the grid', () => {
  const move = { rowOffset: -10, dayOffset: Infinity, isExtending: false };

  expect(getCellRange(moveSelection(SELECTION, move, EXTENT))).toEqual(
    createRange({ rows: [0, 0], days: [89, 89] }),
  );
});

test('an extending move keeps the anchor', () => {
  const move = { rowOffset: 1, dayOffset: -1, isExtending: true };

  expect(getCellRange(moveSelection(SELECTION, move, EXTENT))).toEqual(
    createRange({ rows: [1, 2], days: [4, 5] }),
  );
});

test.each([
  ['right', { rowIndex: 2, dayIndex: 9 }, createRange({ rows: [1, 1], days: [5, 9] })],
  ['left', { rowIndex: 0, dayIndex: 1 }, createRange({ rows: [1, 1], days: [1, 5] })],
  ['down', { rowIndex: 4, dayIndex: 6 }, createRange({ rows: [1, 4], days: [5, 5] })],
])('a fill dragged %s ignores drift on the other axis', (_direction, cell, expectedRange) => {
  expect(getCellRange(extendRangeAlongAxis(getCellRange(SELECTION), cell))).toEqual(expectedRange);
});

test.each([
  [{ key: 'n' }, { type: 'fill', dayCode: 'N' }],
  [{ key: 'Delete' }, { type: 'fill', dayCode: '-' }],
  [{ key: 'z', ctrlKey: true }, { type: 'undo' }],
  [{ key: 'z', metaKey: true, shiftKey: true }, { type: 'redo' }],
  [{ key: 'l', ctrlKey: true }, null],
  [{ key: 'ArrowLeft', altKey: true }, null],
  [{ key: 'Tab' }, null],
])('the key %j gives the command %j', (keyPress, expectedCommand) => {
  expect(getKeyCommand({ ...NO_MODIFIERS, ...keyPress })).toEqual(expectedCommand);
});

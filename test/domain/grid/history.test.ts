import { EMPTY_EDIT_HISTORY, recordStep, revertStep } from '@/domain/grid/history';
import { createRow } from '@/test/support/gridFactories';

const EDIT = { memberId: 'alex', startIndex: 0, previousDayCodes: 'DDN', dayCodes: 'LLL' };
const history = recordStep(EMPTY_EDIT_HISTORY, [EDIT]);
const editedRows = [createRow('Alex', 'LLL')];

test('undo restores the previous codes', () => {
  expect(revertStep(history, 'undo', editedRows).edits).toMatchObject([{ dayCodes: 'DDN' }]);
});

test('undo keeps a cell that another editor has changed since', () => {
  const { edits } = revertStep(history, 'undo', [createRow('Alex', 'LSL')]);

  expect(edits).toMatchObject([{ dayCodes: 'DSN' }]);
});

test('redo repeats the undone step', () => {
  const undoneHistory = revertStep(history, 'undo', editedRows).history;

  expect(revertStep(undoneHistory, 'redo', [createRow('Alex', 'DDN')])).toEqual({
    edits: [EDIT],
    history,
  });
});

test('a new step clears the redo stack', () => {
  const undoneHistory = revertStep(history, 'undo', editedRows).history;

  expect(recordStep(undoneHistory, [EDIT]).redo).toEqual([]);
});

test('undo with an empty history does nothing', () => {
  expect(revertStep(EMPTY_EDIT_HISTORY, 'undo', editedRows)).toEqual({
    edits: [],
    history: EMPTY_EDIT_HISTORY,
  });
});

test('the history keeps 100 steps', () => {
  const fullHistory = { undo: Array(100).fill([EDIT]), redo: [] };

  expect(recordStep(fullHistory, [EDIT]).undo).toHaveLength(100);
});

import { diffRow } from '@/domain/grid/edits';
import type { RowEdit } from '@/types/grid';
import type { RosterRow } from '@/types/rosters';

const MAX_UNDO_STEP_COUNT = 100;

export type HistoryDirection = 'undo' | 'redo';

/** Each direction is a stack of steps to revert, with the next one last. */
export type EditHistory = Record<HistoryDirection, RowEdit[][]>;

export const EMPTY_EDIT_HISTORY: EditHistory = { undo: [], redo: [] };

export function recordStep(history: EditHistory, edits: RowEdit[]): EditHistory {
  if (edits.length === 0) return history;
  return { undo: [...history.undo, edits].slice(-MAX_UNDO_STEP_COUNT), redo: [] };
}

/** A cell that no longer holds the code of edit was changed by another editor, and is kept. */
function revertEdit(row: RosterRow, edit: RowEdit): RowEdit[] {
  const dayCodes = Array.from(row.dayCodes, (dayCode, dayIndex) => {
    const editIndex = dayIndex - edit.startIndex;
    return dayCode === edit.dayCodes[editIndex] ? edit.previousDayCodes[editIndex] : dayCode;
  });
  return diffRow(row, dayCodes.join(''));
}

/** Returns the edits that undo or redo one step on rows, and the history after them. */
export function revertStep(
  history: EditHistory,
  direction: HistoryDirection,
  rows: RosterRow[],
): { edits: RowEdit[]; history: EditHistory } {
  const step = history[direction].at(-1) ?? [];
  const editsByMemberId = new Map(step.map((edit) => [edit.memberId, edit]));
  const edits = rows.flatMap((row) => {
    const edit = editsByMemberId.get(row.memberId);
    return edit ? revertEdit(row, edit) : [];
  });

  const nextHistory = { ...history, [direction]: history[direction].slice(0, -1) };
  const oppositeDirection = direction === 'undo' ? 'redo' : 'undo';
  if (edits.length > 0) nextHistory[oppositeDirection] = [...history[oppositeDirection], edits];
  return { edits, history: nextHistory };
}

import { parseClipboardText } from '@/domain/grid/clipboard';
import { createFillEdits, type Fill, getPasteRange, readBlock } from '@/domain/grid/edits';
import type { HistoryDirection } from '@/domain/grid/history';
import { createRangeSelection, getRangeRows } from '@/domain/grid/selection';
import type { GridView } from '@/hooks/grid/useGridView';
import { applyPendingEdits } from '@/hooks/grid/usePendingEdits';
import type { RosterEditor } from '@/hooks/grid/useRosterEditor';
import { showToast } from '@/store/useOverlayStore';
import type { DayCode } from '@/types/calendar';
import type { CellRange } from '@/types/grid';
import type { RosterRow } from '@/types/rosters';

const MAX_QUOTED_TEXT_LENGTH = 30;

/** The edits that buttons, keys and gestures make to the selection. */
export interface GridCommands {
  fillSelection: (dayCode: DayCode) => void;
  /** Repeats the cells of sourceRange across range, as a spreadsheet's fill handle does. */
  repeatRange: (sourceRange: CellRange, range: CellRange) => void;
  pasteText: (text: string) => void;
  revertEdits: (direction: HistoryDirection) => void;
}

/** Returns null while the roster is read-only. */
export function createGridCommands(view: GridView, editor: RosterEditor): GridCommands | null {
  const { visibleRows, days, selectedRange } = view;

  function readRows(range: CellRange): RosterRow[] {
    return applyPendingEdits(getRangeRows(visibleRows, range), editor.editSource);
  }

  function submitFill(fill: Fill): void {
    editor.submitEdits(createFillEdits(readRows(fill.range), days, fill));
  }

  function fillSelection(dayCode: DayCode): void {
    if (selectedRange) submitFill({ block: [dayCode], range: selectedRange });
    else showToast({ message: 'Select some days on the grid first.' });
  }

  function repeatRange(sourceRange: CellRange, range: CellRange): void {
    submitFill({ block: readBlock(readRows(sourceRange), sourceRange), range, sourceRange });
  }

  function pasteText(text: string): void {
    if (!selectedRange || text === '') return;
    const clipboard = parseClipboardText(text);
    if ('unknownText' in clipboard) {
      const quotedText = clipboard.unknownText.slice(0, MAX_QUOTED_TEXT_LENGTH);
      showToast({
        message: `Nothing was pasted. “${quotedText}” isn't a day type: use D, N, O, T, L or S.`,
        isError: true,
      });
      return;
    }
    const extent = { rowCount: visibleRows.length, dayCount: days.length };
    const { range, isClipped } = getPasteRange(selectedRange, clipboard.block, extent);
    submitFill({ block: clipboard.block, range });
    view.selectCells(createRangeSelection(range));
    if (isClipped) showToast({ message: 'Pasted. Cells past the last row or day were left out.' });
  }

  function revertEdits(direction: HistoryDirection): void {
    const firstEdit = editor.revertEdits(direction).at(0);
    if (!firstEdit) return;
    view.revealAddress({ memberId: firstEdit.memberId, date: days[firstEdit.startIndex].date });
  }

  if (!editor.canEdit) return null;
  return { fillSelection, repeatRange, pasteText, revertEdits };
}

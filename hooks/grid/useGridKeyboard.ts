import { useIsFocused } from 'expo-router';
import { use, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { formatClipboardText } from '@/domain/grid/clipboard';
import { findTodayIndex } from '@/domain/grid/days';
import { readBlock } from '@/domain/grid/edits';
import { getKeyCommand, type KeyCommand } from '@/domain/grid/keyboard';
import { getRangeRows, moveSelection, type SelectionMove } from '@/domain/grid/selection';
import type { GridCommands } from '@/hooks/grid/gridCommands';
import type { GridView } from '@/hooks/grid/useGridView';
import { applyPendingEdits, PendingEditContext } from '@/hooks/grid/usePendingEdits';

/** A field or an open sheet keeps its own keys and clipboard. */
function isGridEvent({ target }: Event): boolean {
  const isInField = target instanceof Element && target.matches('input, textarea, select');
  return !isInField && !document.querySelector('[aria-modal]');
}

/** Gives the grid a spreadsheet's keys and clipboard in a browser. */
export function useGridKeyboard(view: GridView, commands: GridCommands | null): void {
  const { visibleRows, days, selection, selectedRange } = view;
  const editSource = use(PendingEditContext);
  const isActive = useIsFocused() && Platform.OS === 'web' && visibleRows.length > 0;

  function moveFocus(move: SelectionMove): void {
    const extent = { rowCount: visibleRows.length, dayCount: days.length };
    const todayIndex = findTodayIndex(days);
    const firstCell = { rowIndex: 0, dayIndex: Math.max(todayIndex, 0) };
    view.selectCells(
      selection ? moveSelection(selection, move, extent) : { anchor: firstCell, focus: firstCell },
    );
  }

  function runCommand(command: KeyCommand): void {
    switch (command.type) {
      case 'move':
        return moveFocus(command.move);
      case 'fill':
        return commands?.fillSelection(command.dayCode);
      case 'undo':
      case 'redo':
        return commands?.revertEdits(command.type);
      case 'selectAll':
        return view.selectRows(visibleRows[0].memberId, visibleRows.at(-1)?.memberId);
      case 'deselect':
        return view.clearSelection();
    }
  }

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const command = isGridEvent(event) && getKeyCommand(event);
    if (!command) return;
    event.preventDefault();
    runCommand(command);
  });

  const handleCopy = useEffectEvent((event: ClipboardEvent) => {
    if (!selectedRange || !isGridEvent(event)) return;
    event.preventDefault();
    const rows = applyPendingEdits(getRangeRows(visibleRows, selectedRange), editSource);
    const text = formatClipboardText(readBlock(rows, selectedRange));
    event.clipboardData?.setData('text/plain', text);
    if (event.type === 'cut') commands?.fillSelection('-');
  });

  const handlePaste = useEffectEvent((event: ClipboardEvent) => {
    if (isGridEvent(event)) commands?.pasteText(event.clipboardData?.getData('text/plain') ?? '');
  });

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    document.addEventListener('keydown', handleKeyDown, options);
    document.addEventListener('copy', handleCopy, options);
    document.addEventListener('cut', handleCopy, options);
    document.addEventListener('paste', handlePaste, options);
    return () => controller.abort();
  }, [isActive]);
}

import { SELECTABLE_DAY_CODES } from '@/constants/dayCodes';
import type { SelectionMove } from '@/domain/grid/selection';
import type { DayCode } from '@/types/calendar';

const PAGE_ROW_COUNT = 10;

const MOVES_BY_KEY: Partial<Record<string, [rowOffset: number, dayOffset: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-PAGE_ROW_COUNT, 0],
  PageDown: [PAGE_ROW_COUNT, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

export type KeyCommand =
  | { type: 'move'; move: SelectionMove }
  | { type: 'fill'; dayCode: DayCode }
  | { type: 'undo' | 'redo' | 'selectAll' | 'deselect' };

type KeyPress = Pick<KeyboardEvent, 'key' | 'shiftKey' | 'ctrlKey' | 'metaKey' | 'altKey'>;

function getShortcutCommand(letter: string, shiftKey: boolean): KeyCommand | null {
  if (letter === 'Z') return { type: shiftKey ? 'redo' : 'undo' };
  if (letter === 'Y') return { type: 'redo' };
  if (letter === 'A') return { type: 'selectAll' };
  return null;
}

/** Returns null for a key that the grid leaves to the browser. */
export function getKeyCommand(keyPress: KeyPress): KeyCommand | null {
  const { key, shiftKey, ctrlKey, metaKey, altKey } = keyPress;
  if (altKey) return null;
  if (ctrlKey || metaKey) return getShortcutCommand(key.toUpperCase(), shiftKey);
  if (key === 'Escape') return { type: 'deselect' };
  if (key === 'Delete' || key === 'Backspace') return { type: 'fill', dayCode: '-' };

  const offsets = MOVES_BY_KEY[key];
  if (offsets) {
    const [rowOffset, dayOffset] = offsets;
    return { type: 'move', move: { rowOffset, dayOffset, isExtending: shiftKey } };
  }
  const dayCode = SELECTABLE_DAY_CODES.find((code) => code === key.toUpperCase());
  return dayCode ? { type: 'fill', dayCode } : null;
}

import type { DayCode } from '@/types/calendar';
import type { DayCodeBlock } from '@/types/grid';

// The spellings that roster spreadsheets use, in lower case.
const SPELLINGS: Record<DayCode, string[]> = {
  D: ['d', 'ds', 'day', 'days', 'on'],
  N: ['n', 'ns', 'night', 'nights'],
  O: ['o', 'off', 'r', 'rr', 'r&r', 'rdo'],
  T: ['t', 'travel', 'fly'],
  L: ['l', 'al', 'leave'],
  S: ['s', 'sl', 'sick'],
  '-': ['', '-'],
};

const DAY_CODES_BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([dayCode, spellings]) =>
    spellings.map((spelling) => [spelling, dayCode]),
  ),
);

function findDayCode(cellText: string): string | undefined {
  return DAY_CODES_BY_SPELLING.get(cellText.trim().toLowerCase());
}

/** Returns tab-separated text, which spreadsheets paste as cells. */
export function formatClipboardText(block: DayCodeBlock): string {
  return block.map((dayCodes) => Array.from(dayCodes).join('\t')).join('\n');
}

type ParsedClipboard = { block: DayCodeBlock } | { unknownText: string };

/** Parses tab-separated text. A line with fewer cells than the longest is padded with "-". */
export function parseClipboardText(text: string): ParsedClipboard {
  const lines = text.replace(/\r?\n$/, '').split(/\r?\n/);
  const cellRows = lines.map((line) => line.split('\t'));

  const unknownText = cellRows.flat().find((cellText) => !findDayCode(cellText));
  if (unknownText !== undefined) return { unknownText: unknownText.trim() };

  const dayCount = cellRows.reduce((maxLength, cells) => Math.max(maxLength, cells.length), 0);
  return { block: cellRows.map((cells) => cells.map(findDayCode).join('').padEnd(dayCount, '-')) };
}

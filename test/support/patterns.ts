import { createPattern, DEFAULT_PATTERN_DEFINITION } from '@/domain/pattern';
import type { DayEntry } from '@/types/planner';

export function createPatternWrite({
  onDays = 14,
  offDays = 7,
  anchorDate = '2027-03-01',
  effectiveFromDate = '2026-01-01',
} = {}) {
  const data = createPattern(
    { ...DEFAULT_PATTERN_DEFINITION, blocks: [{ onDays, offDays, shiftMode: 'days' }] },
    anchorDate,
    effectiveFromDate,
  );
  return { kind: 'pattern', key: effectiveFromDate, data } as const;
}

export function createDayEntry(fields: Partial<DayEntry>): DayEntry {
  return { type: null, shiftType: null, hours: null, note: null, ...fields };
}

export function createDayEntryWrite(date: string, fields: Partial<DayEntry>) {
  return { kind: 'dayEntry', key: date, data: createDayEntry(fields) } as const;
}

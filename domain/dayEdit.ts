import { type DayType, resolveBaseDayCode, type Schedule } from '@/domain/schedule';
import type { CalendarDate, DayCode } from '@/types/calendar';
import type { DayEntry, PlannerWrite } from '@/types/planner';

const DAY_TYPES_BY_CODE: Record<DayCode, DayType> = {
  D: { type: 'on', shiftType: 'day' },
  N: { type: 'on', shiftType: 'night' },
  O: { type: 'off', shiftType: null },
  T: { type: 'travel', shiftType: null },
  L: { type: 'leave', shiftType: null },
  S: { type: 'sick', shiftType: null },
  '-': { type: null, shiftType: null },
};

export interface EditableSchedule extends Schedule {
  dayEntries: ReadonlyMap<CalendarDate, DayEntry>;
}

/** An omitted hours or note keeps the day's own. */
interface DayChange extends Partial<Pick<DayEntry, 'hours' | 'note'>> {
  dayCode: DayCode;
}

/** An entry stores a type only where it overrides the day's base code. */
export function buildDayEntryWrite(
  schedule: EditableSchedule,
  date: CalendarDate,
  { dayCode, ...details }: DayChange,
): PlannerWrite<'dayEntry'> {
  const isOverride = dayCode !== resolveBaseDayCode(schedule, date);
  const entry: DayEntry = {
    hours: null,
    note: null,
    ...schedule.dayEntries.get(date),
    ...details,
    ...DAY_TYPES_BY_CODE[isOverride ? dayCode : '-'],
  };
  const isEmpty = Object.values(entry).every((value) => value === null);
  return { kind: 'dayEntry', key: date, data: isEmpty ? null : entry };
}

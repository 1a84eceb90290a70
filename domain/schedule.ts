import { listDates } from '@/domain/calendarDate';
import { type DayCodeRange, getRangeDayCode } from '@/domain/dayCodes';
import { getPatternDayCode, type PatternCycle } from '@/domain/pattern';
import type { CalendarDate, DayCode } from '@/types/calendar';
import type { DayEntry } from '@/types/planner';

const DAY_CODES_BY_TYPE = { on: 'D', off: 'O', travel: 'T', leave: 'L', sick: 'S' } as const;

type DatedCycle = PatternCycle & { effectiveFromDate: CalendarDate };
export type DayType = Pick<DayEntry, 'type' | 'shiftType'>;

/** Everything that decides a worker's day codes. */
export interface Schedule {
  patterns: readonly DatedCycle[];
  dayEntries: ReadonlyMap<CalendarDate, DayType>;
  followedRoster?: DayCodeRange | null;
}

export function isScheduleEmpty({ patterns, followedRoster }: Schedule): boolean {
  return patterns.length === 0 && !followedRoster;
}

/** Returns the pattern in effect on date. patterns may be in any order. */
export function findActivePattern<Item extends DatedCycle>(
  patterns: readonly Item[],
  date: CalendarDate,
): Item | undefined {
  return patterns
    .filter((pattern) => pattern.effectiveFromDate <= date)
    .sort((first, second) => (first.effectiveFromDate < second.effectiveFromDate ? -1 : 1))
    .at(-1);
}

/** Returns null for a missing entry, or one that holds only a note or hours. */
export function getEntryDayCode(entry: DayType | undefined): DayCode | null {
  if (!entry?.type) return null;
  return entry.type === 'on' && entry.shiftType === 'night' ? 'N' : DAY_CODES_BY_TYPE[entry.type];
}

/** Returns the code that date has without its day entry: the followed roster's, then the pattern's. */
export function resolveBaseDayCode(
  { patterns, followedRoster }: Omit<Schedule, 'dayEntries'>,
  date: CalendarDate,
): DayCode {
  const rosterDayCode = followedRoster ? getRangeDayCode(followedRoster, date) : '-';
  if (rosterDayCode !== '-') return rosterDayCode;
  const pattern = findActivePattern(patterns, date);
  return pattern ? getPatternDayCode(pattern, date) : '-';
}

/** server/flyday/sharing/schedule.py has the same rule, and one fixture tests both. */
export function resolveDayCode(schedule: Schedule, date: CalendarDate): DayCode {
  return getEntryDayCode(schedule.dayEntries.get(date)) ?? resolveBaseDayCode(schedule, date);
}

export function resolveDayCodes(
  schedule: Schedule,
  startDate: CalendarDate,
  endDate: CalendarDate,
): string {
  return listDates(startDate, endDate)
    .map((date) => resolveDayCode(schedule, date))
    .join('');
}

export function resolveBaseDayCodes(
  schedule: Omit<Schedule, 'dayEntries'>,
  startDate: CalendarDate,
  endDate: CalendarDate,
): string {
  return listDates(startDate, endDate)
    .map((date) => resolveBaseDayCode(schedule, date))
    .join('');
}

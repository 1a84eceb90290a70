import { addDays, countDaysBetween } from '@/domain/calendarDate';
import type { CalendarDate, DayCode } from '@/types/calendar';

/** dayCodes has one code for each day from startDate. */
export interface DayCodeRange {
  startDate: CalendarDate;
  dayCodes: string;
}

/** Returns "-" for a date outside range. */
export function getRangeDayCode(range: DayCodeRange, date: CalendarDate): DayCode {
  return (range.dayCodes[countDaysBetween(range.startDate, date)] ?? '-') as DayCode;
}

export function getRangeEndDate({ startDate, dayCodes }: DayCodeRange): CalendarDate {
  return addDays(startDate, dayCodes.length - 1);
}

/** Counts the codes in dayCodes that are one of countedDayCodes, such as "DN". */
export function countDayCodes(dayCodes: string, countedDayCodes: string): number {
  return Array.from(dayCodes).filter((dayCode) => countedDayCodes.includes(dayCode)).length;
}

export interface DayCodeRun {
  dayCode: DayCode;
  startIndex: number;
  length: number;
}

/** Splits dayCodes into runs of equal codes: "DDO" has the runs "DD" and "O". */
export function getDayCodeRuns(dayCodes: string): DayCodeRun[] {
  return Array.from(dayCodes.matchAll(/(.)\1*/g), (match) => ({
    dayCode: match[1] as DayCode,
    startIndex: match.index,
    length: match[0].length,
  }));
}

export function isOnDay(dayCode: string): boolean {
  return dayCode === 'D' || dayCode === 'N';
}

export function isAbsenceDay(dayCode: string): boolean {
  return dayCode === 'L' || dayCode === 'S';
}

export function isHomeDay(dayCode: string): boolean {
  return dayCode === 'O' || dayCode === 'L';
}

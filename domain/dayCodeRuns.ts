import type { DayCode } from '@/types/calendar';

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

import { addDays } from '@/domain/calendarDate';
import { type DayCodeRange, getDayCodeRuns, getRangeDayCode, isHomeDay } from '@/domain/dayCodes';
import type { CalendarDate } from '@/types/calendar';

export interface SharedBreak {
  startDate: CalendarDate;
  endDate: CalendarDate;
  dayCount: number;
}

/** Finds the token in text that contains a share link or its calendar feed address. */
export function parseShareToken(text: string): string | null {
  return /\/share\/([0-9a-f]{32})\b/.exec(text)?.[1] ?? null;
}

/** Returns the runs of days in ownRange on which both people are home. */
export function findSharedBreaks(
  ownRange: DayCodeRange,
  partnerRange: DayCodeRange,
): SharedBreak[] {
  const sharedDayCodes = Array.from(ownRange.dayCodes, (ownDayCode, dayIndex) => {
    const partnerDayCode = getRangeDayCode(partnerRange, addDays(ownRange.startDate, dayIndex));
    return isHomeDay(ownDayCode) && isHomeDay(partnerDayCode) ? 'O' : '-';
  });
  return getDayCodeRuns(sharedDayCodes.join(''))
    .filter((run) => run.dayCode === 'O')
    .map(({ startIndex, length }) => ({
      startDate: addDays(ownRange.startDate, startIndex),
      endDate: addDays(ownRange.startDate, startIndex + length - 1),
      dayCount: length,
    }));
}

import { addDays, getWeekdayIndex } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';
import type { HabitLog } from '@/types/planner';

export type HabitLogs = ReadonlyMap<string, HabitLog>;

export interface Streak {
  length: number;
  unit: 'day' | 'week';
}

export const DAYS_PER_WEEK = 7;

export function getHabitLogKey(habitId: string, date: CalendarDate): string {
  return `${habitId}:${date}`;
}

export function listHabitLogKeys(logs: HabitLogs, habitId: string): string[] {
  const keyPrefix = getHabitLogKey(habitId, '');
  return Array.from(logs.keys()).filter((key) => key.startsWith(keyPrefix));
}

export function isHabitDone(logs: HabitLogs, habitId: string, date: CalendarDate): boolean {
  return logs.get(getHabitLogKey(habitId, date))?.done ?? false;
}

/** Returns Monday to Sunday of the week that holds date. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const weekdayIndex = getWeekdayIndex(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addDays(date, dayIndex - weekdayIndex),
  );
}

export function countDoneInWeek(logs: HabitLogs, habitId: string, date: CalendarDate): number {
  return listWeekDates(date).filter((weekDate) => isHabitDone(logs, habitId, weekDate)).length;
}

/** Counts met periods backwards from period 0, which is unfinished and so may be unmet. */
function countMetPeriods(isPeriodMet: (periodsAgo: number) => boolean): number {
  let pastPeriodCount = 0;
  while (isPeriodMet(pastPeriodCount + 1)) pastPeriodCount += 1;
  return pastPeriodCount + (isPeriodMet(0) ? 1 : 0);
}

/** A daily habit counts days in a row. Any other counts weeks in a row that met targetPerWeek. */
export function calculateStreak(
  logs: HabitLogs,
  habitId: string,
  targetPerWeek: number,
  today: CalendarDate,
): Streak {
  if (targetPerWeek === DAYS_PER_WEEK) {
    const isDayMet = (daysAgo: number): boolean =>
      isHabitDone(logs, habitId, addDays(today, -daysAgo));
    return { length: countMetPeriods(isDayMet), unit: 'day' };
  }
  const isWeekMet = (weeksAgo: number): boolean =>
    countDoneInWeek(logs, habitId, addDays(today, -weeksAgo * DAYS_PER_WEEK)) >= targetPerWeek;
  return { length: countMetPeriods(isWeekMet), unit: 'week' };
}

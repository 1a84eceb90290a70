import { addDays, DAYS_PER_WEEK, listWeekDates } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';
import type { Habit, HabitLog } from '@/types/planner';

export interface TrackedHabit {
  habitId: string;
  habit: Habit;
  isDoneOn: (date: CalendarDate) => boolean;
}

export interface Streak {
  length: number;
  unit: 'day' | 'week';
}

export function getHabitLogKey(habitId: string, date: CalendarDate): string {
  return `${habitId}:${date}`;
}

export function parseHabitLogKey(key: string): { habitId: string; date: CalendarDate } {
  const separatorIndex = key.indexOf(':');
  return { habitId: key.slice(0, separatorIndex), date: key.slice(separatorIndex + 1) };
}

export function listHabitLogKeys(logs: ReadonlyMap<string, HabitLog>, habitId: string): string[] {
  return Array.from(logs.keys()).filter((key) => parseHabitLogKey(key).habitId === habitId);
}

/** Joins each habit to its logs, with the oldest habit first. */
export function listTrackedHabits(
  habits: ReadonlyMap<string, Habit>,
  logs: ReadonlyMap<string, HabitLog>,
): TrackedHabit[] {
  const trackedHabits = Array.from(habits, ([habitId, habit]) => ({
    habitId,
    habit,
    isDoneOn: (date: CalendarDate) => logs.get(getHabitLogKey(habitId, date))?.done ?? false,
  }));
  return trackedHabits.sort(
    (first, second) => Date.parse(first.habit.createdAt) - Date.parse(second.habit.createdAt),
  );
}

/** Counts met periods backwards from period 0, which is unfinished and so may be unmet. */
function countMetPeriods(isPeriodMet: (periodsAgo: number) => boolean): number {
  let pastPeriodCount = 0;
  while (isPeriodMet(pastPeriodCount + 1)) pastPeriodCount += 1;
  return pastPeriodCount + (isPeriodMet(0) ? 1 : 0);
}

/** A daily habit counts days in a row. Any other counts weeks in a row that met targetPerWeek. */
export function calculateStreak(
  isDoneOn: TrackedHabit['isDoneOn'],
  targetPerWeek: number,
  today: CalendarDate,
): Streak {
  if (targetPerWeek === DAYS_PER_WEEK) {
    const isDayMet = (daysAgo: number): boolean => isDoneOn(addDays(today, -daysAgo));
    return { length: countMetPeriods(isDayMet), unit: 'day' };
  }
  function isWeekMet(weeksAgo: number): boolean {
    const weekDates = listWeekDates(addDays(today, -weeksAgo * DAYS_PER_WEEK));
    return weekDates.filter(isDoneOn).length >= targetPerWeek;
  }
  return { length: countMetPeriods(isWeekMet), unit: 'week' };
}

import { countDaysBetween, DAYS_PER_WEEK, listWeekDates } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';
import type { Habit, HabitLog } from '@/types/planner';

export interface TrackedHabit {
  habitId: string;
  habit: Habit;
  doneDates: CalendarDate[];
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
  const trackedHabitsById = new Map<string, TrackedHabit>();
  habits.forEach((habit, habitId) =>
    trackedHabitsById.set(habitId, { habitId, habit, doneDates: [] }),
  );
  logs.forEach(({ done }, key) => {
    const { habitId, date } = parseHabitLogKey(key);
    if (done) trackedHabitsById.get(habitId)?.doneDates.push(date);
  });
  return Array.from(trackedHabitsById.values()).sort(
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
  doneDates: CalendarDate[],
  targetPerWeek: number,
  today: CalendarDate,
): Streak {
  const isDaily = targetPerWeek === DAYS_PER_WEEK;
  const period = isDaily
    ? { dayCount: 1, endDate: today, target: 1 }
    : {
        dayCount: DAYS_PER_WEEK,
        endDate: listWeekDates(today)[DAYS_PER_WEEK - 1],
        target: targetPerWeek,
      };

  const doneCounts = new Map<number, number>();
  for (const date of doneDates) {
    const periodsAgo = Math.floor(countDaysBetween(date, period.endDate) / period.dayCount);
    doneCounts.set(periodsAgo, (doneCounts.get(periodsAgo) ?? 0) + 1);
  }
  const length = countMetPeriods(
    (periodsAgo) => (doneCounts.get(periodsAgo) ?? 0) >= period.target,
  );
  return { length, unit: isDaily ? 'day' : 'week' };
}

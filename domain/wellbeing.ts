import { addDays } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';
import type { WellbeingLog } from '@/types/planner';

export type WellbeingLogs = ReadonlyMap<CalendarDate, WellbeingLog>;
export type SwingMeasure = 'fatigue' | 'sleepHours';

export interface SwingDayAverage {
  /** null if no swing has a check-in on this day. */
  average: number | null;
  /** The shift on this day of the latest swing that is long enough to have it. */
  isNight: boolean;
}

interface SwingTrend {
  swingCount: number;
  days: SwingDayAverage[];
}

const TREND_SWING_COUNT = 3;
const FULL_SLEEP_HOURS = 8;
// A run of on days, which a sick day does not end.
const SWING_PATTERN = /S*[DN][DNS]*/g;

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns a score from 0 to 100. */
export function calculateWellbeingScore({ sleepHours, mood, fatigue }: WellbeingLog): number {
  const fractions = [Math.min(sleepHours / FULL_SLEEP_HOURS, 1), (mood - 1) / 4, (5 - fatigue) / 4];
  return Math.round(100 * calculateMean(fractions));
}

export function calculateAverageScore(logs: WellbeingLog[]): number {
  return Math.round(calculateMean(logs.map(calculateWellbeingScore)));
}

/** Returns the latest date, up to today, that has no check-in. */
export function findLatestMissedDate(logs: WellbeingLogs, today: CalendarDate): CalendarDate {
  let date = today;
  while (logs.has(date)) date = addDays(date, -1);
  return date;
}

/**
 * Averages measure by day of swing, over the latest swings that have a check-in. dayCodes begins on
 * startDate.
 */
export function calculateSwingTrend(
  logs: WellbeingLogs,
  measure: SwingMeasure,
  dayCodes: string,
  startDate: CalendarDate,
): SwingTrend {
  const swings = Array.from(dayCodes.matchAll(SWING_PATTERN))
    // A run at index 0 may have begun before startDate, so its day numbers are unknown.
    .filter((run) => run.index > 0)
    .map((run) =>
      Array.from(run[0], (dayCode, dayIndex) => ({
        dayCode,
        value: logs.get(addDays(startDate, run.index + dayIndex))?.[measure],
      })),
    )
    .filter((swing) => swing.some(({ value }) => value !== undefined))
    .slice(-TREND_SWING_COUNT);

  const length = Math.max(0, ...swings.map((swing) => swing.length));
  const days = Array.from({ length }, (_, dayIndex) => {
    const swingDays = swings.flatMap((swing) => swing[dayIndex] ?? []);
    const values = swingDays.flatMap(({ value }) => value ?? []);
    return {
      average: values.length > 0 ? calculateMean(values) : null,
      isNight: swingDays.at(-1)?.dayCode === 'N',
    };
  });
  return { swingCount: swings.length, days };
}

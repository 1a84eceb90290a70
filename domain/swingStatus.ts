import { addDays, countDaysBetween, listDates } from '@/domain/calendarDate';
import type { CalendarDate, DayCode } from '@/types/calendar';

const SEARCH_DAY_COUNT = 366;
// Sick days between on days are spent on site, so they do not end a swing.
const SWING_PATTERN = /[DN](?:S*[DN])*/g;

interface Swing {
  startDate: CalendarDate;
  dayCount: number;
  /** The travel day before startDate, or else startDate. */
  flyInDate: CalendarDate;
  /** The day after the last shift. */
  homeDate: CalendarDate;
  /** False if homeDate is not rostered, so that the swing may continue past it. */
  hasKnownEnd: boolean;
}

export interface SwingStatus {
  dayCode: DayCode;
  currentSwing: Swing | null;
  nextSwing: Swing | null;
  /** The position of the date in its swing or break; null if either end is unknown. */
  progress: { dayNumber: number; dayCount: number } | null;
}

function listSwings(startDate: CalendarDate, dayCodes: string): Swing[] {
  return Array.from(dayCodes.matchAll(SWING_PATTERN), ({ index, 0: swingDayCodes }) => ({
    startDate: addDays(startDate, index),
    dayCount: swingDayCodes.length,
    flyInDate: addDays(startDate, dayCodes[index - 1] === 'T' ? index - 1 : index),
    homeDate: addDays(startDate, index + swingDayCodes.length),
    hasKnownEnd: (dayCodes[index + swingDayCodes.length] ?? '-') !== '-',
  }));
}

export function getSwingStatus(
  getDayCode: (date: CalendarDate) => DayCode,
  date: CalendarDate,
): SwingStatus {
  const searchStartDate = addDays(date, -SEARCH_DAY_COUNT);
  const searchEndDate = addDays(date, SEARCH_DAY_COUNT);
  const dayCodes = listDates(searchStartDate, searchEndDate).map(getDayCode).join('');
  const swings = listSwings(searchStartDate, dayCodes);

  const latestSwing = swings.filter((swing) => swing.startDate <= date).at(-1);
  const currentSwing = latestSwing && date < latestSwing.homeDate ? latestSwing : null;
  const nextSwing = swings.find((swing) => swing.startDate > date) ?? null;

  const startDate = currentSwing?.startDate ?? latestSwing?.homeDate ?? searchStartDate;
  const nextStartDate = currentSwing?.homeDate ?? nextSwing?.startDate ?? searchEndDate;
  const hasKnownEnd = currentSwing ? currentSwing.hasKnownEnd : nextSwing !== null;
  const isBounded = startDate > searchStartDate && hasKnownEnd;
  const progress = {
    dayNumber: countDaysBetween(startDate, date) + 1,
    dayCount: countDaysBetween(startDate, nextStartDate),
  };
  return {
    dayCode: getDayCode(date),
    currentSwing,
    nextSwing,
    progress: isBounded ? progress : null,
  };
}

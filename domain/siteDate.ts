import { addDays, countDaysBetween } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';
import type { Site } from '@/types/sites';

function getDateInTimeZone(timeMs: number, timeZone: string): CalendarDate {
  const [month, day, year] = new Date(timeMs)
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

/**
 * Advances the date that the server sent at fetchTimeMs by the site's midnights since then. Both
 * times are the device's, so a device with the wrong date still shows the right one.
 */
export function getSiteToday(site: Site, fetchTimeMs: number, nowMs: number): CalendarDate {
  const elapsedDayCount = countDaysBetween(
    getDateInTimeZone(fetchTimeMs, site.timezone),
    getDateInTimeZone(nowMs, site.timezone),
  );
  return addDays(site.today, Math.max(elapsedDayCount, 0));
}

import holidays from '@/constants/holidays.json';
import { SITE_COUNTRIES } from '@/constants/siteLocations';
import { listDates } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/calendar';

const NAMES_BY_REGION_AND_DATE = new Map(
  holidays.map(({ region, date, name }) => [`${region}/${date}`, name]),
);

export function getHolidayName(region: string | null, date: CalendarDate): string | undefined {
  return NAMES_BY_REGION_AND_DATE.get(`${region}/${date}`);
}

/** Names each holiday from startDate to endDate once, also if it has an observed day. */
export function listHolidayNames(
  region: string,
  startDate: CalendarDate,
  endDate: CalendarDate,
): string[] {
  const names = listDates(startDate, endDate).flatMap((date) => getHolidayName(region, date) ?? []);
  return names.filter((name) => !names.some((other) => name === `${other} (observed)`));
}

/** Returns the first date from startDate on which any region has a holiday called name. */
export function findNextHolidayDate(
  name: string,
  startDate: CalendarDate,
): CalendarDate | undefined {
  return holidays
    .filter((holiday) => holiday.name === name && holiday.date >= startDate)
    .map((holiday) => holiday.date)
    .sort()[0];
}

export function findHolidayRegion(timeZone: string): string | undefined {
  const timeZones = SITE_COUNTRIES.flatMap((country) => country.timeZones);
  return timeZones.find(({ value }) => value === timeZone)?.holidayRegion;
}

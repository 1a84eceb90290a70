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

export function listHolidayNames(
  region: string,
  startDate: CalendarDate,
  endDate: CalendarDate,
): string[] {
  return listDates(startDate, endDate).flatMap((date) => getHolidayName(region, date) ?? []);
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

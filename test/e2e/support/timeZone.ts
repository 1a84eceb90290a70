import { SITE_COUNTRIES } from '../../../constants/siteLocations';

// A site's state changes by itself at 00:00, 05:00, 12:00, 18:00 and 22:00. A run that starts in
// these hours reaches none of them for two hours.
const MIN_START_HOUR = 6;
const MAX_START_HOUR = 9;

function getLocalHour(time: Date, timeZone: string): number {
  return Number(time.toLocaleString('en-AU', { timeZone, hour: 'numeric', hourCycle: 'h23' }));
}

/** Returns the first site time zone in which time is from MIN_START_HOUR to MAX_START_HOUR. */
export function getMorningTimeZone(time: Date): string {
  const timeZone = SITE_COUNTRIES.flatMap(({ timeZones }) => timeZones).find(({ value }) => {
    const localHour = getLocalHour(time, value);
    return localHour >= MIN_START_HOUR && localHour <= MAX_START_HOUR;
  });
  if (!timeZone)
    throw new Error(`SITE_COUNTRIES has no morning time zone at time=${time.toJSON()}`);
  return timeZone.value;
}

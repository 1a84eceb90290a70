import { SITE_COUNTRIES, type SiteTimeZone } from '@/constants/siteLocations';
import type { Site } from '@/types/sites';

export type SiteLocation = Pick<Site, 'country' | 'timezone' | 'holidayRegion'>;

export function listTimeZones(country: string): SiteTimeZone[] {
  return SITE_COUNTRIES.find(({ value }) => value === country)?.timeZones ?? [];
}

/** Uses the first time zone of country if timezone is not one of its own. */
export function createSiteLocation(country: string, timezone?: string): SiteLocation {
  const timeZones = listTimeZones(country);
  const timeZone = timeZones.find(({ value }) => value === timezone) ?? timeZones[0];
  return { country, timezone: timeZone.value, holidayRegion: timeZone.holidayRegion ?? null };
}

export function getDefaultSiteLocation(deviceTimeZone: string): SiteLocation {
  const country = SITE_COUNTRIES.find(({ timeZones }) =>
    timeZones.some(({ value }) => value === deviceTimeZone),
  );
  return createSiteLocation((country ?? SITE_COUNTRIES[0]).value, deviceTimeZone);
}

export function describeSiteLocation({ country, timezone }: SiteLocation): string {
  const countryLabel = SITE_COUNTRIES.find(({ value }) => value === country)?.label;
  const timeZoneLabel = listTimeZones(country).find(({ value }) => value === timezone)?.label;
  return `${countryLabel ?? country} · ${timeZoneLabel ?? timezone} time`;
}

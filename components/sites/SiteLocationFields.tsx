import type { ReactNode } from 'react';

import { SelectField } from '@/components/ui/SelectField';
import { HOLIDAY_REGION_OPTIONS } from '@/constants/holidayRegions';
import { SITE_COUNTRIES } from '@/constants/siteLocations';
import { createSiteLocation, listTimeZones, type SiteLocation } from '@/domain/siteLocation';

const NO_HOLIDAYS = '';
const HOLIDAY_OPTIONS = [...HOLIDAY_REGION_OPTIONS, { value: NO_HOLIDAYS, label: 'None' }];

interface SiteLocationFieldsProps {
  value: SiteLocation;
  onChange: (location: SiteLocation) => void;
  /** Lets the user override the holiday region that the time zone implies. */
  hasHolidayField?: boolean;
}

export function SiteLocationFields({
  value,
  onChange,
  hasHolidayField,
}: SiteLocationFieldsProps): ReactNode {
  return (
    <>
      <SelectField
        label="Country"
        hint="For mobiles that have no country code."
        options={SITE_COUNTRIES}
        value={value.country}
        onChange={(country) => onChange(createSiteLocation(country))}
      />
      <SelectField
        label="Time zone"
        hint="Attendance requests go out at 6 pm site time."
        options={listTimeZones(value.country)}
        value={value.timezone}
        onChange={(timezone) => onChange(createSiteLocation(value.country, timezone))}
      />
      {hasHolidayField && (
        <SelectField<string>
          label="Public holidays"
          options={HOLIDAY_OPTIONS}
          value={value.holidayRegion ?? NO_HOLIDAYS}
          onChange={(region) => onChange({ ...value, holidayRegion: region || null })}
        />
      )}
    </>
  );
}

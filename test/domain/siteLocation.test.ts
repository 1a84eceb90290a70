import { getDefaultSiteLocation } from '@/domain/siteLocation';

test.each([
  [
    'Australia/Brisbane',
    { country: 'AU', timezone: 'Australia/Brisbane', holidayRegion: 'AU-QLD' },
  ],
  ['America/Toronto', { country: 'CA', timezone: 'America/Toronto', holidayRegion: null }],
  ['UTC', { country: 'AU', timezone: 'Australia/Perth', holidayRegion: 'AU-WA' }],
])('getDefaultSiteLocation for a device in %s', (deviceTimeZone, expectedLocation) => {
  expect(getDefaultSiteLocation(deviceTimeZone)).toEqual(expectedLocation);
});

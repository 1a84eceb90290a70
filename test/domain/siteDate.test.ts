import { getSiteToday } from '@/domain/siteDate';
import { createSite } from '@/test/support/factories';

const site = createSite({ timezone: 'Australia/Perth', today: '2027-03-09' });

test.each([
  ['2027-03-09T23:59+08:00', '2027-03-09'],
  ['2027-03-10T00:00+08:00', '2027-03-10'],
  ['2027-03-23T06:00+08:00', '2027-03-23'],
])('getSiteToday at %s is %s', (now, expectedDate) => {
  expect(getSiteToday(site, Date.parse('2027-03-09T07:00+08:00'), Date.parse(now))).toBe(
    expectedDate,
  );
});

test("getSiteToday keeps the server's date on a device that is a year ahead", () => {
  const deviceTimeMs = Date.parse('2028-03-09T07:00+08:00');

  expect(getSiteToday(site, deviceTimeMs, deviceTimeMs)).toBe('2027-03-09');
});

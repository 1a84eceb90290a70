import { HOLIDAY_REGION_OPTIONS } from '@/constants/holidayRegions';
import { findNextHolidayDate, getHolidayName, listHolidayNames } from '@/domain/holidays';

test.each(HOLIDAY_REGION_OPTIONS)('has holidays for $label', ({ value }) => {
  expect(getHolidayName(value, '2031-12-25')).toBe('Christmas Day');
});

test('keeps a state holiday to its own region', () => {
  expect(getHolidayName('AU-WA', '2028-11-13')).toBe('Western Australia Day');
  expect(getHolidayName('AU-QLD', '2028-11-13')).toBeUndefined();
});

test('names a holiday and its observed day once', () => {
  expect(listHolidayNames('AU-WA', '2027-12-24', '2027-12-31')).toEqual([
    'Christmas Day',
    'Boxing Day',
  ]);
});

test.each([
  ['2027-03-28', '2027-03-28'],
  ['2027-03-29', '2028-04-16'],
])('finds the next Easter Sunday from %s', (startDate, expectedDate) => {
  expect(findNextHolidayDate('Easter Sunday', startDate)).toBe(expectedDate);
});

import { addDays, countDaysBetween, getWeekdayIndex, listDates } from '@/domain/calendarDate';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier endDate', () => {
  expect(countDaysBetween('2027-03-01', '2027-02-22')).toBe(-7);
});

test('listDates includes both ends', () => {
  expect(listDates('2026-12-31', '2027-01-01')).toEqual(['2026-12-31', '2027-01-01']);
});

test('getWeekdayIndex starts the week on Monday', () => {
  expect(['2027-03-01', '2027-03-07'].map(getWeekdayIndex)).toEqual([0, 6]);
});

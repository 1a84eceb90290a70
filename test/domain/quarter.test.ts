import {
  addQuarters,
  formatQuarter,
  getQuarterEnd,
  getQuarterStart,
  isQuarterStart,
  listQuarterWeeks,
} from '@/domain/quarter';

test.each([
  ['2027-01-01', '2027-01-01', '2027-03-31'],
  ['2027-09-30', '2027-07-01', '2027-09-30'],
  ['2027-12-31', '2027-10-01', '2027-12-31'],
])('%s is in the quarter from %s to %s', (date, expectedStart, expectedEnd) => {
  expect([getQuarterStart(date), getQuarterEnd(date)]).toEqual([expectedStart, expectedEnd]);
});

test('addQuarters crosses years in both directions', () => {
  expect(addQuarters('2027-10-01', 1)).toBe('2028-01-01');
  expect(addQuarters('2027-01-01', -1)).toBe('2026-10-01');
});

test.each([
  ['2027-01-01', 6],
  ['2028-01-01', 7],
  ['2027-07-01', 8],
])('week 13 of the quarter from %s has %i days', (quarterStart, expectedDayCount) => {
  expect(listQuarterWeeks(quarterStart).slice(12)).toMatchObject([{ dayCount: expectedDayCount }]);
});

test('formatQuarter shows the months beside the number', () => {
  expect(formatQuarter('2027-07-01')).toBe('Q3 · Jul–Sep 2027');
});

test.each(['2027-02-01', '1999-10-01', 'soon', undefined])('isQuarterStart rejects %s', (text) => {
  expect(isQuarterStart(text)).toBe(false);
});

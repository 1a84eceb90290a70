import { getRangeDayCode } from '@/domain/dayCodes';
import { getSwingStatus } from '@/domain/swingStatus';

function getMarchStatus(dayCodes: string, date: string) {
  return getSwingStatus((day) => getRangeDayCode({ startDate: '2027-03-01', dayCodes }, day), date);
}

test('counts days, nights and the sick days between them as one swing', () => {
  const status = getMarchStatus('DDSNNOOD', '2027-03-04');

  expect(status.progress).toEqual({ dayNumber: 4, dayCount: 5 });
  expect(status.currentSwing?.homeDate).toBe('2027-03-06');
});

test('ends a swing at leave', () => {
  expect(getMarchStatus('DDLLDD', '2027-03-01').currentSwing?.homeDate).toBe('2027-03-03');
});

test('measures a break from one swing to the next', () => {
  expect(getMarchStatus('DTOOLD', '2027-03-03').progress).toEqual({ dayNumber: 2, dayCount: 4 });
});

test.each([
  ['DOOTD', '2027-03-04'],
  ['DTOOD', '2027-03-05'],
])('finds the fly-in date of %s', (dayCodes, expectedDate) => {
  expect(getMarchStatus(dayCodes, '2027-03-03').nextSwing?.flyInDate).toBe(expectedDate);
});

test('has no swing when nothing is rostered', () => {
  expect(getMarchStatus('', '2027-03-03')).toEqual({
    dayCode: '-',
    currentSwing: null,
    nextSwing: null,
    progress: null,
  });
});

test('has no progress in a swing that never ends', () => {
  expect(getSwingStatus(() => 'D', '2027-03-03').progress).toBeNull();
});

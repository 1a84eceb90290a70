import { getRangeDayCode } from '@/domain/dayCodes';
import { getSwingStatus } from '@/domain/swingStatus';
import { describeCountdown } from '@/utils/describeCountdown';

function describeFirstDay(dayCodes: string) {
  const range = { startDate: '2027-03-29', dayCodes };
  return describeCountdown(getSwingStatus((date) => getRangeDayCode(range, date), range.startDate));
}

test('a swing that is followed by a day off counts down to home', () => {
  expect(describeFirstDay('DDO').event).toEqual({ name: 'Home', date: '2027-03-31' });
});

test('a roster that ends during the current swing gives no home date or length', () => {
  expect(describeFirstDay('DDD')).toEqual({ overline: 'On site', event: null, caption: 'Days' });
});

test('a roster that ends during the next swing gives no home date or length', () => {
  expect(describeFirstDay('ODD').caption).toBe('No break rostered after that yet');
});

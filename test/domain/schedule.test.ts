import { type DayType, resolveBaseDayCodes, resolveDayCodes } from '@/domain/schedule';
import scheduleCases from '@/test/fixtures/scheduleCases.json';
import { createDayEntry, createPatternWrite } from '@/test/support/patterns';

test.each(scheduleCases)(
  '$name',
  ({ patterns, dayEntries, followedRoster, startDate, endDate, expectedDayCodes }) => {
    const schedule = {
      patterns,
      dayEntries: new Map(dayEntries.map((entry) => [entry.date, entry as DayType])),
      followedRoster,
    };

    expect(resolveDayCodes(schedule, startDate, endDate)).toBe(expectedDayCodes);
  },
);

test('leaves day entries out of the base day codes', () => {
  const schedule = {
    patterns: [createPatternWrite().data],
    dayEntries: new Map([['2027-03-14', createDayEntry({ type: 'leave' })]]),
  };

  expect(resolveBaseDayCodes(schedule, '2027-03-14', '2027-03-15')).toBe('DO');
});

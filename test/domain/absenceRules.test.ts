import { findDateError } from '@/domain/absenceRules';
import dateCases from '@/test/fixtures/absenceDateCases.json';
import type { AbsencePeriod } from '@/types/absences';

const LEAVE: AbsencePeriod = { kind: 'leave', startDate: '2027-03-10', endDate: '2027-03-12' };

test.each(dateCases.cases)('$name', ({ period, expectedMessage }) => {
  const error = findDateError(period as AbsencePeriod, [], dateCases.today);

  expect(error?.message ?? null).toBe(expectedMessage);
});

test('refuses a period that shares a day with one of its kind', () => {
  const period = { ...LEAVE, startDate: '2027-03-12', endDate: '2027-03-14' };

  expect(findDateError(period, [LEAVE], '2027-03-08')?.message).toBe(
    'Your site already has some of these days.',
  );
});

test('accepts a sick report during leave', () => {
  expect(findDateError({ ...LEAVE, kind: 'sick' }, [LEAVE], '2027-03-08')).toBeNull();
});

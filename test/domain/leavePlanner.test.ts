import fc from 'fast-check';

import { buildLeaveWrites, findLeaveOptions } from '@/domain/leavePlanner';

const START_DATE = '2027-03-01';

function findOptions(dayCodes: string, leaveDayCount: number, lastLeaveDate = '2028-02-29') {
  return findLeaveOptions({ startDate: START_DATE, dayCodes }, leaveDayCount, lastLeaveDate);
}

/** Lists dayCodes with every subset of leaveDayCount on days, adjacent or not, marked X. */
function listLeavePlacements(dayCodes: string, leaveDayCount: number): string[] {
  if (leaveDayCount === 0) return [dayCodes];
  return Array.from(dayCodes.matchAll(/[DN]/g)).flatMap(({ index }) =>
    listLeavePlacements(dayCodes.slice(index + 1), leaveDayCount - 1).map(
      (suffix) => `${dayCodes.slice(0, index)}X${suffix}`,
    ),
  );
}

function findLongestBreakByBruteForce(dayCodes: string, leaveDayCount: number) {
  const breakLengths = listLeavePlacements(dayCodes, leaveDayCount)
    .flatMap((placement) => placement.split(/[DN-]/))
    .filter((run) => run.includes('X'))
    .map((run) => run.replace(/^T+|T+$/g, '').length);
  return Math.max(0, ...breakLengths);
}

describe('findLeaveOptions', () => {
  test('turns 14 days of leave into 28 at home on 2/1', () => {
    expect(findOptions('DDDDDDDDDDDDDDOOOOOOO'.repeat(4), 14)[0]).toEqual({
      leaveStartDate: '2027-03-22',
      leaveEndDate: '2027-04-04',
      leaveDayCount: 14,
      homeStartDate: '2027-03-15',
      homeEndDate: '2027-04-11',
      homeDayCount: 28,
    });
  });

  test('agrees with a brute-force search', () => {
    const dayCodesArbitrary = fc.string({
      unit: fc.constantFrom(...'DDDNOOOTLS-'),
      maxLength: 24,
      size: 'max',
    });
    const property = fc.property(
      dayCodesArbitrary,
      fc.integer({ min: 1, max: 5 }),
      (dayCodes, leaveDayCount) => {
        const homeDayCount = findOptions(dayCodes, leaveDayCount).at(0)?.homeDayCount ?? 0;

        expect(homeDayCount).toBe(findLongestBreakByBruteForce(dayCodes, leaveDayCount));
      },
    );

    fc.assert(property, { seed: 20270301, numRuns: 500 });
  });

  test('orders options by length and leaves out those that overlap a better one', () => {
    const leaveStartDates = findOptions('DDODDOOODDO', 2).map((option) => option.leaveStartDate);

    expect(leaveStartDates).toEqual(['2027-03-04', '2027-03-09', '2027-03-01']);
  });

  test('offers no leave after lastLeaveDate', () => {
    expect(findOptions('DODOOO', 1, '2027-03-02')).toMatchObject([{ leaveEndDate: '2027-03-01' }]);
  });
});

describe('buildLeaveWrites', () => {
  test('books the on days and cancels only the travel days inside the break', () => {
    const dayCodes = 'DTOTDTOTD';
    const schedule = {
      patterns: [],
      dayEntries: new Map(),
      followedRoster: { startDate: START_DATE, dayCodes },
    };

    const writes = buildLeaveWrites(schedule, findOptions(dayCodes, 1)[0]);

    expect(writes.map(({ key, data }) => [key, data?.type])).toEqual([
      ['2027-03-04', 'off'],
      ['2027-03-05', 'leave'],
      ['2027-03-06', 'off'],
    ]);
  });
});

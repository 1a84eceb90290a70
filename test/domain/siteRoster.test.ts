import { buildPastDayWrites, differsFromRoster, listUnseenChanges } from '@/domain/siteRoster';
import { createDayEntry } from '@/test/support/patterns';
import type { DayCode } from '@/types/calendar';

function createChange(fromDayCode: DayCode, toDayCode: DayCode, publishDate: string) {
  return { date: '2027-03-20', fromDayCode, toDayCode, publishedAt: `${publishDate}T00:00:00Z` };
}

describe('listUnseenChanges', () => {
  const changes = [createChange('D', 'N', '2027-03-01'), createChange('N', 'O', '2027-03-02')];

  test('merges two publishes of one date into the net change', () => {
    expect(listUnseenChanges(changes, undefined)).toEqual([createChange('D', 'O', '2027-03-02')]);
  });

  test('omits a publish that was seen', () => {
    expect(listUnseenChanges(changes, '2027-03-01T00:00:00Z')).toEqual([
      createChange('N', 'O', '2027-03-02'),
    ]);
  });

  test('omits a date that was changed back', () => {
    expect(
      listUnseenChanges([...changes, createChange('O', 'D', '2027-03-03')], undefined),
    ).toEqual([]);
  });
});

test.each([
  ['leave', 'D', true],
  ['leave', 'L', false],
  ['leave', '-', false],
  [null, 'D', false],
] as const)(
  'differsFromRoster for entry type %s over roster code %s is %s',
  (type, dayCodes, expected) => {
    const schedule = {
      patterns: [],
      dayEntries: new Map([['2027-03-20', { type, shiftType: null }]]),
      followedRoster: { startDate: '2027-03-20', dayCodes },
    };

    expect(differsFromRoster(schedule, '2027-03-20')).toBe(expected);
  },
);

test("buildPastDayWrites skips edited days, unrostered days and the next roster's days", () => {
  const schedule = {
    patterns: [],
    dayEntries: new Map([['2027-03-01', createDayEntry({ type: 'sick' })]]),
    followedRoster: { startDate: '2027-03-01', dayCodes: 'D-DD' },
  };

  const writes = buildPastDayWrites(
    schedule,
    { startDate: '2027-03-04', dayCodes: 'N' },
    '2027-03-09',
  );

  expect(writes.map(({ key }) => key)).toEqual(['2027-03-03']);
});

import { listQueuedCandidates } from '@/domain/backfill';
import {
  createBackfill,
  createCandidates,
  createGap,
  createOffer,
} from '@/test/support/attendanceFactories';
import { formatTimeLeft } from '@/utils/describeBackfill';

test('ranks pass over a deselected candidate', () => {
  const backfill = createBackfill({ candidates: createCandidates('Amy', 'Ben', 'Cleo') });

  expect(listQueuedCandidates(backfill, ['Ben']).map(({ rank }) => rank)).toEqual([1, null, 2]);
});

test.each([
  ['sent', true, 0],
  ['declined', false, 0],
  ['expired', true, 0],
  ['expired', false, 1],
  ['cancelled', true, 1],
] as const)(
  'a %s offer with isOffering=%s leaves %i queued',
  (status, isOffering, expectedCount) => {
    const backfill = createBackfill({
      gap: createGap({ isOffering }),
      offers: [createOffer('Nia Owens', { status })],
    });

    expect(listQueuedCandidates(backfill, [])).toHaveLength(expectedCount);
  },
);

test.each([
  [120, '2 h left'],
  [118, '1 h 58 min left'],
  [1, '1 min left'],
  [-3, 'Expiring now'],
])('%i minutes reads "%s"', (minutes, expectedText) => {
  expect(formatTimeLeft(minutes * 60_000)).toBe(expectedText);
});

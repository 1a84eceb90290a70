import { invalidateSiteQueries, queryClient } from '@/services/api/queryClient';
import { cacheRoster, isEventCached, sendRosterEdits } from '@/services/api/rosters';
import { mockApi } from '@/test/support/apiMock';
import {
  createEditResponse,
  createRoster,
  createRow,
  QUARTER_START,
} from '@/test/support/gridFactories';
import type { Roster } from '@/types/rosters';

const ROSTER_KEY = { siteId: 'site-1', quarterStart: QUARTER_START };
const ROSTER_URL = `/sites/site-1/rosters/${QUARTER_START}`;
const EDIT = { memberId: 'bree', startIndex: 0, previousDayCodes: 'O', dayCodes: 'L' };
const EDITED_ROW_RESPONSE = createEditResponse({
  draft: createDraft(8),
  rows: [createRow('Bree', 'L')],
  hasAllRows: false,
});

function createDraft(revision: number) {
  return { number: 2, revision, changedCellCount: 1, canDiscard: true };
}

function createEvent(revision: number, quarterStart = QUARTER_START) {
  return { name: 'roster:update', siteId: 'site-1', date: null, quarterStart, revision } as const;
}

function getRosterQuery() {
  return queryClient.getQueryCache().getAll()[0];
}

function listFirstDayCodes() {
  return (getRosterQuery().state.data as Roster).rows.map((row) => row.dayCodes[0]);
}

beforeEach(() => {
  jest.useFakeTimers();
  const rows = [createRow('Bree'), createRow('Gus', 'D')];
  cacheRoster(ROSTER_KEY, createRoster({ draft: createDraft(7), rows }));
});

test('a response with only the edited row keeps the other rows', async () => {
  mockApi(`POST ${ROSTER_URL}/edits`, EDITED_ROW_RESPONSE);

  await sendRosterEdits(ROSTER_KEY, [EDIT]);

  expect(listFirstDayCodes()).toEqual(['L', 'D']);
});

test('an edit asks for every row while the cached roster is invalidated', async () => {
  const requests = mockApi(`POST ${ROSTER_URL}/edits`, createEditResponse());
  await invalidateSiteQueries();

  await sendRosterEdits(ROSTER_KEY, [EDIT]);

  expect(requests[0].body).not.toHaveProperty('baseRevision');
});

test('the roster is read again if the cache changed during the edit', async () => {
  mockApi(`POST ${ROSTER_URL}/edits`, () => {
    cacheRoster(ROSTER_KEY, createRoster({ draft: createDraft(9) }));
    return EDITED_ROW_RESPONSE;
  });
  mockApi(`GET ${ROSTER_URL}`, createRoster({ rows: [createRow('Bree', 'N')] }));

  await sendRosterEdits(ROSTER_KEY, [EDIT]);

  expect(listFirstDayCodes()).toEqual(['N']);
});

test("an edit's own event needs no refetch, even if it arrives before the response", async () => {
  mockApi(`POST ${ROSTER_URL}/edits`, EDITED_ROW_RESPONSE);

  void sendRosterEdits(ROSTER_KEY, [EDIT]);

  expect(await isEventCached(getRosterQuery(), createEvent(8))).toBe(true);
});

test('an event with a later revision needs a refetch', async () => {
  expect(await isEventCached(getRosterQuery(), createEvent(8))).toBe(false);
});

test("an event of the next quarter needs a refetch, because it can change this one's warnings", async () => {
  expect(await isEventCached(getRosterQuery(), createEvent(7, '2027-04-01'))).toBe(false);
});

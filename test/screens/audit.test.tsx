import { screen } from '@testing-library/react-native';

import { createErrorResponse, mockApi, type RecordedRequest } from '@/test/support/apiMock';
import { createSite, TODAY } from '@/test/support/factories';
import { pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { AuditFeed, AuditKind } from '@/types/reports';

const FEED_ROUTE = 'GET /sites/site-1/audit';

function createFeed(eventIds: number[], kind: AuditKind = 'edit'): AuditFeed {
  const at = '2027-03-08T21:20:00Z';
  return {
    events: eventIds.map((id) => ({ id, kind, at, date: TODAY, text: `Event ${id}` })),
    nextCursor: null,
  };
}

async function openAudit(result: object = createFeed([1])) {
  mockApi('GET /sites', { sites: [createSite()] });
  const requests = mockApi(FEED_ROUTE, result);
  await renderApp('/roster/audit');
  return requests;
}

test('an event shows its time at the site and its kind', async () => {
  await openAudit();

  expect(await screen.findByText(/5:20\sam · Roster edits/)).toBeOnTheScreen();
});

test('the feed filters by kind', async () => {
  const requests = await openAudit();

  await pressButton('Activity: any');
  await pressControl('radio', /Publishing/);
  await advanceTime(0);

  expect(requests.at(-1)?.query.kind).toBe('publish');
});

test('the feed filters by person', async () => {
  const person = { id: 'member-1', name: 'Bree Walsh', role: 'Fitter', crewName: 'A crew' };
  mockApi('GET /sites/site-1/audit/people', { people: [person] });
  const requests = await openAudit();

  await pressButton('Person: any');
  await pressButton(/Bree Walsh/);
  await advanceTime(0);

  expect(requests.at(-1)?.query.personId).toBe('member-1');
});

test('Last 7 days includes today', async () => {
  const requests = await openAudit();

  await pressButton('Dates: any');
  await pressButton('Last 7 days');
  await advanceTime(0);

  expect(requests.at(-1)?.query).toMatchObject({ startDate: '2027-03-03', endDate: '2027-03-09' });
});

test('a last day before the first day is marked', async () => {
  await openAudit();

  await pressButton('Dates: any');
  await pickDate('Last day', '2027-03-01');

  expect(screen.getByText('Pick a day on or after the first day.')).toBeOnTheScreen();
});

test('Show all activity clears a filter that matches nothing', async () => {
  await openAudit(({ query }: RecordedRequest) => createFeed(query.kind ? [] : [1]));
  await pressButton('Activity: any');
  await pressControl('radio', /Imports/);

  await pressButton('Show all activity');

  expect(await screen.findByText('Event 1')).toBeOnTheScreen();
});

test('a group of attendance events expands when pressed', async () => {
  await openAudit(createFeed([4, 3, 2, 1], 'attendance'));

  await pressButton(/4 attendance updates/);

  expect(await screen.findAllByText(/^Event/)).toHaveLength(4);
});

test('the end of the list loads the next page', async () => {
  await openAudit(({ query }: RecordedRequest) =>
    query.cursor === '2' ? createFeed([1]) : { ...createFeed([2]), nextCursor: 2 },
  );

  expect(await screen.findByText('Event 1')).toBeOnTheScreen();
});

test('Try again reloads a feed that failed', async () => {
  await openAudit(createErrorResponse(429, 'Too many tries.'));
  await screen.findByText('Too many tries.');
  mockApi(FEED_ROUTE, createFeed([1]));

  await pressButton('Try again');

  expect(await screen.findByText('Event 1')).toBeOnTheScreen();
});

import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { createSession } from '@/test/support/factories';
import { fillField, pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { createAbsence, mockMembership } from '@/test/support/membershipFactories';
import { createPatternWrite } from '@/test/support/patterns';
import { seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const SEND_ROUTE = 'PUT /memberships/site-1/absences/new-id';

async function reportSick() {
  await renderApp('/planner/my-crew');
  await pressButton('Report sick');
  await pressButton('Send report');
}

async function reportSickOffline() {
  await renderApp('/planner/my-crew');
  await pressButton('Report sick');
  await setOnline(false);
  await pressButton('Send report');
  await screen.findByText('Sick report saved. It sends when you have signal.');
}

beforeEach(async () => {
  jest.spyOn(jest.requireMock('expo-crypto'), 'randomUUID').mockReturnValue('new-id');
  mockMembership();
  await seedPlannerRecords([createPatternWrite()]);
});

test('requests leave for a date range', async () => {
  const requests = mockApi(SEND_ROUTE);
  await renderApp('/planner/my-crew');

  await pressButton('Request leave');
  await pickDate('First day', '2027-04-01');
  await pickDate('Last day', '2027-04-04');
  await fillField('Note (optional)', 'Wedding');
  await pressButton('Send request');

  expect(await screen.findByText('Leave request sent')).toBeOnTheScreen();
  expect(requests.map(({ body }) => body)).toEqual([
    { kind: 'leave', startDate: '2027-04-01', endDate: '2027-04-04', note: 'Wedding' },
  ]);
});

test('marks overlapping dates and keeps the note', async () => {
  mockMembership({ absences: [createAbsence()] });
  await renderApp('/planner/my-crew');

  await pressButton('Request leave');
  await fillField('Note (optional)', 'Wedding');
  await pressButton('Send request');

  expect(await screen.findByText('Your site already has some of these days.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
});

test('shows "Not sent yet" after an offline restart', async () => {
  await reportSickOffline();

  await screen.unmountAsync();
  await renderApp('/planner/my-crew');

  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('sends a queued report on reconnect', async () => {
  const requests = mockApi(SEND_ROUTE);
  await reportSickOffline();

  await setOnline(true);
  await advanceTime(100);

  expect(requests).toHaveLength(1);
  expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen();
});

test('resends after a server fault', async () => {
  mockApi(SEND_ROUTE, createErrorResponse(503, 'Unavailable'));
  await reportSick();
  await screen.findByText('Sick report saved. It sends when you have signal.');
  const requests = mockApi(SEND_ROUTE);

  await advanceTime(2500);

  expect(requests).toHaveLength(1);
});

test('keeps a refused report with its reason and does not resend it', async () => {
  const requests = mockApi(
    SEND_ROUTE,
    createErrorResponse(422, 'Already reported.', { code: 'invalid_input' }),
  );
  await reportSick();

  await advanceTime(61_000);

  expect(screen.getByText("Couldn't send")).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test("never sends one user's queued report for another user", async () => {
  const requests = mockApi(SEND_ROUTE);
  await reportSickOffline();
  await screen.unmountAsync();

  await renderApp('/planner/my-crew', { session: createSession({ id: 'user-2' }) });
  await setOnline(true);
  await advanceTime(100);

  expect(requests).toEqual([]);
});

test('keeps a report through a 401 and sends it after the next sign-in', async () => {
  mockApi(SEND_ROUTE, createErrorResponse(401, 'Sign in to continue.'));
  await reportSick();
  await advanceTime(100);
  expect(screen.queryByText('Sick report sent')).not.toBeOnTheScreen();
  await screen.unmountAsync();
  const requests = mockApi(SEND_ROUTE);

  await renderApp('/planner/my-crew');
  await advanceTime(100);

  expect(requests).toHaveLength(1);
});

test('asks before a sign-out that would lose a queued report', async () => {
  await reportSickOffline();
  await screen.unmountAsync();
  await renderApp('/settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/sick report that hasn't been sent/)).toBeOnTheScreen();
});

test('"Tell my site" in Day edit reports sick without the private note', async () => {
  const requests = mockApi(SEND_ROUTE);
  await renderApp('/planner/calendar');

  await pressButton(/^Wed 10 March/);
  await pressControl('radio', 'Sick');
  await fillField('Note', 'Migraine');
  await fireEventAsync(await screen.findByLabelText('Tell my site'), 'valueChange', true);
  await pressButton('Save');

  expect(await screen.findByText('Sick report sent')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    kind: 'sick',
    startDate: '2027-03-10',
    endDate: '2027-03-10',
    note: '',
  });
});

test('Day edit tells the site nothing by default', async () => {
  const requests = mockApi(SEND_ROUTE);
  await renderApp('/planner/calendar');

  await pressButton(/^Wed 10 March/);
  await pressControl('radio', 'Sick');
  await pressButton('Save');

  expect(await screen.findByText('10 Mar saved')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('Leave planner requests an option with one press', async () => {
  const requests = mockApi(SEND_ROUTE);
  await renderApp('/planner/leave-planner');

  await pressButton('Request it: 22 Mar – 4 Apr');

  expect(await screen.findByText('Leave request sent')).toBeOnTheScreen();
  expect(requests[0].body).toMatchObject({ startDate: '2027-03-22', endDate: '2027-04-04' });
});

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import {
  createAttendance,
  createAttendanceEntry,
  createBackfill,
  createGap,
} from '@/test/support/attendanceFactories';
import { createSite, TODAY } from '@/test/support/factories';
import { fillField, pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { acceptSocket, emitSiteEvent } from '@/test/support/socketMock';
import type { Gap } from '@/types/backfill';
import type { Site } from '@/types/sites';

const ATTENDANCE_ROUTE = 'GET /sites/site-1/attendance';
const GAPS_ROUTE = 'GET /sites/site-1/backfill/gaps';
const SEND_ROUTE = 'POST /sites/site-1/attendance/send';
const NO_SHOW_ROUTE = 'PUT /sites/site-1/attendance/no-show';

const PENDING_ENTRY = createAttendanceEntry('Bree Walsh', { status: 'pending' });
const NO_REPLY_ENTRY = createAttendanceEntry('Dev Patel', { status: 'noreply' });
const LARGE_CREW_ENTRIES = Array.from({ length: 2000 }, (_, index) =>
  createAttendanceEntry(`Member ${index}`, { status: 'yes' }),
);

async function openAttendance(
  result: object = createAttendance([PENDING_ENTRY, NO_REPLY_ENTRY]),
  { gaps = [], site }: { gaps?: Gap[]; site?: Partial<Site> } = {},
) {
  mockApi('GET /sites', { sites: [createSite(site)] });
  mockApi(GAPS_ROUTE, { gaps });
  const requests = mockApi(ATTENDANCE_ROUTE, result);
  const app = await renderApp('/roster/attendance');
  return { app, requests };
}

test('a member who has not replied shows the cut-off in site time', async () => {
  await openAttendance();

  expect(await screen.findByText(/No reply by 5:00\sam/)).toBeOnTheScreen();
});

test('a failed send shows its cause', async () => {
  await openAttendance(
    createAttendance([createAttendanceEntry('Hana Lee', { failureCause: 'Not on WhatsApp' })]),
  );

  expect(await screen.findByText('Not delivered · Not on WhatsApp')).toBeOnTheScreen();
});

test('a counter filters the list', async () => {
  await openAttendance();

  await pressControl('checkbox', '1 No reply');

  expect(screen.getByText('Dev Patel')).toBeOnTheScreen();
  expect(screen.queryByText('Bree Walsh')).toBeNull();
});

test('a large crew mounts only the rows near the screen', async () => {
  await openAttendance(createAttendance(LARGE_CREW_ENTRIES));

  expect((await screen.findAllByText(/^Member \d+$/)).length).toBeLessThan(50);
});

test('search finds a member of a large crew', async () => {
  await openAttendance(createAttendance(LARGE_CREW_ENTRIES));

  await fillField('Search', 'member 1999');

  expect(await screen.findByText('Member 1999')).toBeOnTheScreen();
});

test('Tomorrow loads the next date', async () => {
  const { requests } = await openAttendance();

  await pressControl('tab', 'Tomorrow');
  await screen.findByText('Bree Walsh');

  expect(requests.at(-1)?.query).toEqual({ date: '2027-03-10' });
});

test('the date picker loads any date', async () => {
  const { requests } = await openAttendance();

  await pickDate('Date', '2027-04-02');
  await screen.findByText('Bree Walsh');

  expect(requests.at(-1)?.query).toEqual({ date: '2027-04-02' });
});

test('the badge says Live only once the socket has connected', async () => {
  await openAttendance();
  expect(await screen.findByText('Not live')).toBeOnTheScreen();

  await acceptSocket();

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

test('a realtime event shows the new status and its gap', async () => {
  await openAttendance();
  await screen.findByText('Bree Walsh');
  mockApi(
    ATTENDANCE_ROUTE,
    createAttendance([createAttendanceEntry('Bree Walsh', { status: 'no' })]),
  );
  mockApi(GAPS_ROUTE, { gaps: [createGap()] });

  await emitSiteEvent('attendance:update');

  expect(await screen.findByRole('checkbox', { name: '1 No' })).toBeOnTheScreen();
  expect(await screen.findByText('Today · Bree Walsh said No')).toBeOnTheScreen();
});

test('Send requests asks those who have not been asked', async () => {
  const requests = mockApi(SEND_ROUTE, { requestCount: 1 });
  await openAttendance(createAttendance([createAttendanceEntry('Bree Walsh')]));

  await pressButton('Send requests');

  expect(await screen.findByText('Asking 1 person now')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ date: TODAY, resend: false });
});

test('Send requests again resends', async () => {
  const requests = mockApi(SEND_ROUTE, { requestCount: 2 });
  await openAttendance();

  await pressButton('Send requests again');

  await screen.findByText('Asking 2 people now');
  expect(requests[0].body).toEqual({ date: TODAY, resend: true });
});

test('a refused send shows its message', async () => {
  mockApi(SEND_ROUTE, createErrorResponse(422, 'That day has passed.'));
  await openAttendance();

  await pressButton('Send requests again');

  expect(await screen.findByText('That day has passed.')).toBeOnTheScreen();
});

test('a no-show can be marked from the list and undone', async () => {
  const requests = mockApi(NO_SHOW_ROUTE);
  await openAttendance();

  await pressButton('Mark Dev Patel as a no-show');
  await pressButton('Undo');

  await screen.findByText('No-show cleared for Dev Patel');
  expect(requests.map(({ body }) => body)).toEqual([
    { date: TODAY, memberId: 'Dev Patel', isNoShow: true },
    { date: TODAY, memberId: 'Dev Patel', isNoShow: false },
  ]);
});

test('a phoned answer is recorded', async () => {
  const requests = mockApi('PUT /sites/site-1/attendance/answer');
  await openAttendance();

  await pressButton(/Bree Walsh/);
  await pressButton('Said No');

  await screen.findByText('No recorded for Bree Walsh');
  expect(requests[0].body).toEqual({ date: TODAY, memberId: 'Bree Walsh', answer: 'no' });
});

test("a removed member's past day cannot be changed", async () => {
  await openAttendance(createAttendance([{ ...NO_REPLY_ENTRY, isArchived: true }]));

  await pressButton(/Dev Patel/);

  expect(screen.getByText('Dev Patel has since been removed from this site.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /no-show|Said/i })).not.toBeOnTheScreen();
});

test('Call opens the dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openAttendance();

  await pressButton(/Bree Walsh/);
  await pressButton('Call 0491 570 156');

  expect(openUrl).toHaveBeenCalledWith('tel:+61491570156');
});

test('Find cover opens the gap', async () => {
  mockApi('GET /sites/site-1/backfill/gaps/gap-1', createBackfill());
  await openAttendance(undefined, { gaps: [createGap()] });

  await pressButton(/^Find cover/);

  expect(await screen.findByText('Cover for Bree Walsh')).toBeOnTheScreen();
});

test('the gaps of every date are listed together', async () => {
  const gaps = [10, 11, 12, 13].map((day) =>
    createGap({ id: `gap-${day}`, date: `2027-03-${day}`, reason: 'sick' }),
  );
  await openAttendance(undefined, { gaps });

  await pressButton('Show all 4');

  expect(await screen.findByText('Sat 13 Mar · Bree Walsh is off sick')).toBeOnTheScreen();
});

test('with nothing published the screen leads to the grid', async () => {
  const { app } = await openAttendance(createAttendance([], { isPublished: false }));
  await screen.findByText('Nothing published yet');

  await pressButton('Open the roster grid');

  expect(app.getPathname()).toBe('/roster/grid');
});

test("an unpublished date leads to its own quarter's grid", async () => {
  const { app } = await openAttendance(
    createAttendance([], { date: '2027-04-02', isPublished: false }),
  );

  await pressButton('Open the roster grid');

  expect(app.getSearchParams()).toEqual({ quarter: '2027-04-01' });
});

test('the screen says when WhatsApp is not set up', async () => {
  await openAttendance(createAttendance([PENDING_ENTRY], { hasMessageChannel: false }));

  expect(await screen.findByText(/WhatsApp isn't set up/)).toBeOnTheScreen();
});

test('a supervisor gets no controls that change attendance', async () => {
  await openAttendance(undefined, { gaps: [createGap()], site: { accessLevel: 'supervisor' } });
  await screen.findByText('1 gap open');

  expect(screen.queryByRole('button', { name: /Send requests|no-show|Find cover/ })).toBeNull();
});

test('offline keeps the list and disables its changes', async () => {
  await openAttendance();
  await screen.findByText('Bree Walsh');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Mark Dev Patel as a no-show' })).toBeDisabled();
});

test('a failed load can be retried', async () => {
  await openAttendance(createErrorResponse(409, 'Try later.'));
  await screen.findByText('Try later.');
  mockApi(ATTENDANCE_ROUTE, createAttendance([PENDING_ENTRY]));

  await pressButton('Try again');

  expect(await screen.findByText('Bree Walsh')).toBeOnTheScreen();
});

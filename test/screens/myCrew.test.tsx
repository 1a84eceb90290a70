import { fireEventAsync, screen } from '@testing-library/react-native';

import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { pickOption, pressButton } from '@/test/support/interactions';
import {
  createAbsence,
  createMembership,
  createShiftQuestion,
  FOLLOW_SITE_WRITE,
  mockMembership,
} from '@/test/support/membershipFactories';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';
import { createTicketWrite } from '@/test/support/ticketRecords';
import type { Membership } from '@/types/memberships';

const ANSWER_ROUTE = 'PUT /memberships/site-1/questions/question-1/answer';

async function openMyCrew(fields: Partial<Membership> = {}) {
  mockMembership(fields);
  await renderApp('/planner/my-crew');
  await screen.findByText('Fitter · A crew');
}

test('offers to join with an invitation when the user is on no site', async () => {
  mockApi('GET /memberships', { memberships: [] });

  await renderApp('/planner/my-crew');

  expect(await screen.findByLabelText('Invitation link')).toBeOnTheScreen();
});

test('opens the invitation form for another site', async () => {
  await openMyCrew();

  await pressButton(/Join another site/);

  expect(await screen.findByLabelText('Invitation link')).toBeOnTheScreen();
});

test("shows the site's coming days to a worker who does not follow it", async () => {
  await openMyCrew();

  expect(screen.getByLabelText('Thu 11 Mar, Nights')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fri 12 Mar, Off')).toBeOnTheScreen();
});

test('leads to the calendar once the roster is followed', async () => {
  await seedPlannerRecords([FOLLOW_SITE_WRITE]);
  await openMyCrew();

  await pressButton('Open my calendar');

  expect(await screen.findByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});

test('retries a failed first load', async () => {
  mockApi('GET /memberships', createErrorResponse(500, 'Server fault.'));
  await renderApp('/planner/my-crew');
  await screen.findByText('Server fault.');
  mockMembership();

  await pressButton('Try again');

  expect(await screen.findByText('Red Hill Mine')).toBeOnTheScreen();
});

describe('following a second site', () => {
  beforeEach(async () => {
    const roster = { startDate: '2027-03-09', dayCodes: 'DD' };
    const otherMembership = createMembership({ siteId: 'site-2', siteName: 'Blue Lake', roster });
    mockApi('GET /memberships', { memberships: [createMembership(), otherMembership] });
    await seedPlannerRecords([FOLLOW_SITE_WRITE]);
    await renderApp('/planner/my-crew');
    await screen.findByText('Fitter · A crew');

    await pickOption('Site', 'Blue Lake');
    await fireEventAsync(screen.getByLabelText('Follow site roster'), 'valueChange', true);
  });

  test('replaces the first site', () => {
    expect(getPlannerRecords('preferences').get('default')?.followedSiteId).toBe('site-2');
  });

  test("keeps the first site's past days as entries", () => {
    expect([...getPlannerRecords('dayEntry')]).toEqual([
      ['2027-03-08', { type: 'on', shiftType: 'night', hours: null, note: null }],
    ]);
  });
});

test.each([
  ['shares', null, true, 'site-1'],
  ['unshares', 'site-1', false, null],
])('%s a wallet ticket', async (_action, sharedWithSiteId, isOn, expectedSiteId) => {
  await seedPlannerRecords([createTicketWrite('ticket-1', { sharedWithSiteId })]);
  await openMyCrew();

  await fireEventAsync(screen.getByLabelText('First Aid'), 'valueChange', isOn);

  expect(getPlannerRecords('ticket').get('ticket-1')?.sharedWithSiteId).toBe(expectedSiteId);
});

test('changes an earlier answer', async () => {
  const requests = mockApi(ANSWER_ROUTE, { isApplied: true, message: 'Thanks.' });
  await openMyCrew({ questions: [createShiftQuestion({ answer: 'yes' })] });

  await pressButton('Change to No');

  expect(await screen.findByText('Thanks.')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ answer: 'no' });
});

test('shows why a Yes to an offer had no effect', async () => {
  mockApi(ANSWER_ROUTE, { isApplied: false, message: 'That shift has been filled.' });
  await openMyCrew({ questions: [createShiftQuestion({ kind: 'offer' })] });

  await pressButton("Yes, I'll cover");

  expect(await screen.findByText('That shift has been filled.')).toBeOnTheScreen();
});

test('says that an answer needs signal', async () => {
  await openMyCrew({ questions: [createShiftQuestion()] });

  await setOnline(false);

  expect(screen.getByText('You need signal to answer.')).toBeOnTheScreen();
});

test('hides a stored question that has closed', async () => {
  await openMyCrew({ questions: [createShiftQuestion({ closesAt: '2027-03-07T00:00:00Z' })] });

  expect(screen.queryByText('Are you coming in?')).not.toBeOnTheScreen();
});

test('shows the decision and its note', async () => {
  const absence = createAbsence({
    status: 'declined',
    decidedByName: 'Morgan Reid',
    decisionNote: 'Shutdown week',
  });
  await openMyCrew({ absences: [absence] });

  await pressButton(/10–11 Mar/);

  expect(screen.getByText('Declined by Morgan Reid')).toBeOnTheScreen();
  expect(screen.getByText('“Shutdown week”')).toBeOnTheScreen();
});

test('withdraws a pending request', async () => {
  mockApi('POST /memberships/site-1/absences/absence-1/withdrawal');
  await openMyCrew({ absences: [createAbsence()] });

  await pressButton(/10–11 Mar/);
  await pressButton('Withdraw request');
  await pressButton('Withdraw');

  expect(await screen.findByText('Leave request withdrawn')).toBeOnTheScreen();
});

test('leaves the crew once confirmed', async () => {
  const requests = mockApi('DELETE /memberships/site-1');
  await openMyCrew();
  mockApi('GET /memberships', { memberships: [] });

  await pressButton(/Leave this crew/);
  await pressButton('Leave the crew');

  expect(await screen.findByLabelText('Invitation link')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

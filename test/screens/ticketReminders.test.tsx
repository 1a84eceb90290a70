import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { addDays } from '@/domain/calendarDate';
import { clearTicketData } from '@/services/tickets/clearTicketData';
import { reloadPlanner } from '@/store/usePlannerStore';
import { notificationState, tapNotification } from '@/test/support/fakeNotifications';
import { fillField, pickDate, pressButton } from '@/test/support/interactions';
import { createPatternWrite } from '@/test/support/patterns';
import { createPreferences, seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createTicketWrite } from '@/test/support/ticketRecords';
import type { PlannerWrite } from '@/types/planner';

const CPR_WRITE = createTicketWrite('cpr', { name: 'CPR', expiryDate: '2027-05-31' });

beforeEach(() => seedPlannerRecords([createPatternWrite()]));

async function openWithPermission(writes: PlannerWrite[], path = '/planner/tickets') {
  notificationState.permissionStatus = 'granted';
  await seedPlannerRecords(writes);
  await renderApp(path);
}

async function addTicket(expiryDate: string) {
  await pressButton('Add ticket');
  await fillField('Name', 'Forklift');
  await pickDate('Expiry date', expiryDate);
  await pressButton('Save ticket');
}

async function listScheduledTimes() {
  await advanceTime(0);
  return notificationState.scheduled.map(({ trigger }) => trigger.date);
}

test('acceptance 4: a ticket that expires in 20 days is due soon and has a reminder scheduled', async () => {
  await renderApp('/planner/tickets');

  await addTicket('2027-03-29');

  expect(await screen.findByRole('button', { name: /Forklift/ })).toHaveTextContent(/Due soon$/);
  expect(await listScheduledTimes()).toEqual([new Date('2027-03-22T09:00')]);
  expect(notificationState.scheduled[0].content.title).toBe('Forklift expires in 7 days');
});

test('only Android gets a notification channel', async () => {
  await openWithPermission([CPR_WRITE]);
  await advanceTime(0);

  expect(notificationState.channelIds).toEqual(
    Platform.OS === 'android' ? ['ticket-reminders'] : [],
  );
});

test('a ticket shows its reminder dates', async () => {
  await openWithPermission([CPR_WRITE], '/planner/tickets/cpr');

  expect(await screen.findByText('Sat 1 May 2027, 9:00 am')).toBeOnTheScreen();
  expect(screen.getByText('Mon 24 May 2027, 9:00 am')).toBeOnTheScreen();
});

test('with 40 tickets, the soonest 64 reminders are the ones scheduled', async () => {
  // The expiry dates are 30 days apart, so the first 32 tickets have the 64 soonest reminders.
  const writes = Array.from({ length: 40 }, (_, index) =>
    createTicketWrite(`ticket-${index + 1}`, { expiryDate: addDays('2027-05-01', index * 30) }),
  );

  await openWithPermission(writes.reverse(), '/planner/more');

  expect(await listScheduledTimes()).toHaveLength(64);
  expect(notificationState.scheduled[0].content.data.path).toBe('/planner/tickets/ticket-1');
  expect(notificationState.scheduled[63].content.data.path).toBe('/planner/tickets/ticket-32');
});

test('editing the expiry date replaces the reminders', async () => {
  await openWithPermission([CPR_WRITE], '/planner/tickets/cpr');

  await pressButton('Edit ticket');
  await pickDate('Expiry date', '2028-05-31');
  await pressButton('Save ticket');

  expect(await listScheduledTimes()).toEqual([
    new Date('2028-05-01T09:00'),
    new Date('2028-05-24T09:00'),
  ]);
});

test('deleting a ticket cancels its reminders', async () => {
  await openWithPermission([CPR_WRITE], '/planner/tickets/cpr');

  await pressButton('Delete');

  expect(await listScheduledTimes()).toEqual([]);
});

test('a synced ticket gets its reminders', async () => {
  await openWithPermission([]);

  await seedPlannerRecords([CPR_WRITE]);
  await act(async () => reloadPlanner());

  expect(await listScheduledTimes()).toEqual([
    new Date('2027-05-01T09:00'),
    new Date('2027-05-24T09:00'),
  ]);
});

test('no reminder is scheduled while ticket reminders are turned off', async () => {
  const preferences = createPreferences({
    notifications: { ticket: false, roster: true, leave: true, gap: true },
  });

  await openWithPermission([CPR_WRITE, { kind: 'preferences', key: 'default', data: preferences }]);

  expect(await listScheduledTimes()).toEqual([]);
});

test("clearing a user's ticket data cancels the reminders", async () => {
  await openWithPermission([CPR_WRITE]);

  await clearTicketData('user-1');

  expect(await listScheduledTimes()).toEqual([]);
});

test('a refused permission shows a message and a way to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  notificationState.promptAnswer = 'denied';
  await renderApp('/planner/tickets');

  await addTicket('2027-03-29');
  await pressButton('Open settings');

  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('tapping a reminder opens its ticket', async () => {
  await openWithPermission([CPR_WRITE], '/planner/more');

  await act(async () => tapNotification('/planner/tickets/cpr'));

  expect(await screen.findByRole('heading', { name: 'CPR' })).toBeOnTheScreen();
});

test('a reminder that launches the app opens its ticket', async () => {
  tapNotification('/planner/tickets/cpr');

  await openWithPermission([CPR_WRITE], '/');

  expect(await screen.findByRole('heading', { name: 'CPR' })).toBeOnTheScreen();
});

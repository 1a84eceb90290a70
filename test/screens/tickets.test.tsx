import { fireEventAsync, screen } from '@testing-library/react-native';

import { fillField, pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { mockMembership } from '@/test/support/membershipFactories';
import { createPatternWrite } from '@/test/support/patterns';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';
import { createTicketWrite } from '@/test/support/ticketRecords';

const HEIGHTS_WRITE = createTicketWrite('heights', {
  name: 'Heights',
  expiryDate: '2027-03-29',
  sharedWithSiteId: 'site-1',
});

async function openWallet(path = '/planner/tickets') {
  await seedPlannerRecords([
    createPatternWrite(),
    createTicketWrite('induction', { name: 'Induction' }),
    HEIGHTS_WRITE,
    createTicketWrite('medical', { name: 'Medical', expiryDate: '2027-02-25' }),
  ]);
  await renderApp(path);
}

async function swipeTicket(name: string) {
  await fireEventAsync(await screen.findByText(name), 'swipeableOpen');
}

test('an empty wallet offers to add a ticket', async () => {
  await seedPlannerRecords([createPatternWrite()]);
  await renderApp('/planner/tickets');

  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add ticket' })).toBeOnTheScreen();
});

test('the wallet is sorted by expiry, with a badge on each ticket', async () => {
  await openWallet();

  const rows = await screen.findAllByRole('button', { name: /Medical|Heights|Induction/ });

  expect(rows[0]).toHaveTextContent(/Medical.*Expired$/);
  expect(rows[1]).toHaveTextContent(/Heights.*Due soon$/);
  expect(rows[2]).toHaveTextContent(/Induction.*Valid$/);
});

test('a counter filters the wallet', async () => {
  await openWallet();

  await pressControl('checkbox', '1 Expired');

  expect(screen.getByText('Medical')).toBeOnTheScreen();
  expect(screen.queryByText('Heights')).toBeNull();
});

test('a due-soon ticket names the last break at home before it expires', async () => {
  await openWallet();

  expect(await screen.findByText('Your last break to renew starts 15 Mar.')).toBeOnTheScreen();
});

test('a user with no swing gets no advice about breaks', async () => {
  await seedPlannerRecords([HEIGHTS_WRITE]);
  await renderApp('/planner/tickets');
  await screen.findByText('Heights');

  expect(screen.queryByText(/break/)).toBeNull();
});

test('suggestions fill the name and the usual expiry date', async () => {
  await openWallet();

  await pressButton('Add ticket');
  await pressButton('First Aid');
  await pickDate('Issue date', '2026-05-04');
  await pressButton('Usually 3 years: 4 May 2029');
  await pressButton('Save ticket');

  expect(await screen.findByText('Expires 4 May 2029')).toBeOnTheScreen();
});

test('one tap gives an expired common ticket its renewed dates', async () => {
  await seedPlannerRecords([
    createTicketWrite('cpr', { name: 'CPR', issueDate: '2026-02-01', expiryDate: '2027-02-01' }),
  ]);
  await renderApp('/planner/tickets/cpr');

  await pressButton('Edit ticket');
  await pressButton('Renewed today, 1 year: 9 Mar 2028');
  await pressButton('Save ticket');
  await screen.findByText('CPR saved');

  expect(getPlannerRecords('ticket').get('cpr')).toMatchObject({
    issueDate: '2027-03-09',
    expiryDate: '2028-03-09',
  });
});

test("a ticket is shared with the worker's site from its own screen", async () => {
  mockMembership();
  await openWallet('/planner/tickets/medical');

  await fireEventAsync(
    await screen.findByLabelText('Share with Red Hill Mine'),
    'valueChange',
    true,
  );

  expect(getPlannerRecords('ticket').get('medical')?.sharedWithSiteId).toBe('site-1');
});

test('a ticket needs a name', async () => {
  await openWallet();

  await pressButton('Add ticket');
  await pressButton('Save ticket');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(getPlannerRecords('ticket').size).toBe(3);
});

test('an expiry date before the issue date is refused', async () => {
  await openWallet('/planner/tickets/medical');

  await pressButton('Edit ticket');
  await pickDate('Issue date', '2027-03-01');
  await pressButton('Save ticket');

  expect(await screen.findByText('Pick a date on or after the issue date.')).toBeOnTheScreen();
});

test('editing one field keeps the others, including the site share', async () => {
  await openWallet('/planner/tickets/heights');

  await pressButton('Edit ticket');
  await fillField('Number', ' WAH-1 ');
  await pressButton('Save ticket');
  await screen.findByText('Heights saved');

  expect(getPlannerRecords('ticket').get('heights')).toEqual({
    ...HEIGHTS_WRITE.data,
    number: 'WAH-1',
  });
});

test('swiping a ticket deletes it', async () => {
  await openWallet();

  await swipeTicket('Heights');

  expect(await screen.findByText('Heights deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Heights')).toBeNull();
});

test('Undo restores a deleted ticket', async () => {
  await openWallet();
  await swipeTicket('Heights');

  await pressButton('Undo');
  await screen.findByText('Heights');

  expect(getPlannerRecords('ticket').get('heights')).toEqual(HEIGHTS_WRITE.data);
});

test('the Delete button deletes the ticket and returns to the wallet', async () => {
  await openWallet();

  await pressButton(/Heights/);
  await pressButton('Delete');

  expect(await screen.findByRole('checkbox', { name: '0 Due soon' })).toBeOnTheScreen();
});

test('a link to a deleted ticket says so', async () => {
  await openWallet('/planner/tickets/missing');

  expect(await screen.findByText("This ticket isn't in your wallet")).toBeOnTheScreen();
});

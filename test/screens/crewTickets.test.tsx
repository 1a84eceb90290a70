import { screen } from '@testing-library/react-native';

import { mockApi, setOnline } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { fillField, pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createTicketRow } from '@/test/support/siteFactories';
import type { CrewTicketMatrix, Site } from '@/types/sites';

const MATRIX: CrewTicketMatrix = {
  ticketTypes: [
    { id: 'cpr', name: 'CPR' },
    { id: 'msic', name: 'MSIC' },
  ],
  rows: [
    createTicketRow('Alex Tan', { requiredTickets: ['CPR'] }),
    createTicketRow('Bree Walsh', { requiredTickets: ['CPR'], expiryDates: { CPR: '2027-03-09' } }),
  ],
};

async function openCrewTickets(matrix: Partial<CrewTicketMatrix> = {}, site: Partial<Site> = {}) {
  mockApi('GET /sites', { sites: [createSite(site)] });
  mockApi('GET /sites/site-1/tickets', { ...MATRIX, ...matrix });
  await renderApp('/roster/crew-tickets', { now: new Date('2027-03-09T23:58+08:00') });
}

test('the Due soon counter filters the matrix', async () => {
  await openCrewTickets();

  await pressControl('checkbox', '1 Due soon');

  expect(await screen.findByText('Bree Walsh')).toBeVisible();
  expect(screen.queryByText('Alex Tan')).toBeNull();
});

test("a ticket expires at the site's midnight while offline", async () => {
  await openCrewTickets();
  await screen.findByLabelText('Bree Walsh, CPR: Expires today');
  await setOnline(false);

  await advanceTime(3 * 60_000);

  expect(screen.getByLabelText('Bree Walsh, CPR: Expired 9 Mar 2027')).toBeVisible();
});

test('a cell saves a renewed expiry date', async () => {
  const requests = mockApi('PUT /sites/site-1/members/bree/tickets/cpr');
  await openCrewTickets();
  await pressButton(/^Bree Walsh, CPR/);

  await pickDate('Expiry date', '2028-03-09');
  await pressButton('Save');

  expect(requests[0].body).toEqual({ isRequired: true, isHeld: true, expiryDate: '2028-03-09' });
});

test('Set by role sends the tickets that were toggled', async () => {
  const requests = mockApi('POST /sites/site-1/role-tickets');
  await openCrewTickets();
  await pressButton('Set by role');

  await pressControl('checkbox', /^CPR/);
  await pressControl('checkbox', /^MSIC/);
  await pressButton('Apply to 2 people');

  expect(requests[0].body).toEqual({
    role: 'Fitter',
    addedTicketTypeIds: ['msic'],
    removedTicketTypeIds: ['cpr'],
  });
});

test('a site with no ticket types adds its first', async () => {
  const requests = mockApi('POST /sites/site-1/ticket-types', {
    id: 'new',
    name: 'Site induction',
  });
  await openCrewTickets({ ticketTypes: [] });

  await pressButton('Add ticket');
  await fillField('Ticket name', 'Site induction');
  await pressButton('Save');

  expect(requests[0].body).toEqual({ name: 'Site induction' });
});

test('a ticket type is deleted from its heading', async () => {
  const requests = mockApi('DELETE /sites/site-1/ticket-types/cpr');
  await openCrewTickets();

  await pressButton('Edit CPR');
  await pressButton('Delete');
  await pressButton('Delete for everyone');

  expect(requests).toHaveLength(1);
});

test('columns that do not fit are on the next page', async () => {
  const ticketTypes = [...'ABCDEFGHIJ'].map((id) => ({ id, name: `Ticket ${id}` }));
  await openCrewTickets({ ticketTypes });

  await pressButton('Next tickets');

  expect(screen.getByText('Ticket J')).toBeVisible();
  expect(screen.queryByText('Ticket A')).toBeNull();
});

test("a member's sheet shows a wallet ticket that the site does not track", async () => {
  const sharedTickets = [
    { name: 'BOSIET', issuer: 'OPITO', number: 'B-12', expiryDate: null, photoId: null },
  ];
  await openCrewTickets({ rows: [createTicketRow('Alex Tan', { sharedTickets })] });

  await pressButton('Alex Tan');

  expect(screen.getByText('No expiry · OPITO · B-12')).toBeVisible();
});

test("a cell's sheet shows the photo of a shared wallet ticket", async () => {
  const jpegResponse = new Response(new Uint8Array([255, 216, 255]));
  mockApi('GET /sites/site-1/members/alex/ticket-photos/photo-1', jpegResponse);
  const sharedTickets = [
    { name: 'CPR', issuer: null, number: null, expiryDate: null, photoId: 'photo-1' },
  ];
  await openCrewTickets({
    rows: [createTicketRow('Alex Tan', { sharedTickets, expiryDates: { CPR: null } })],
  });

  await pressButton('Alex Tan, CPR: No expiry');

  expect(await screen.findByLabelText('Photo of CPR')).toBeOnTheScreen();
});

test('a supervisor cannot edit a ticket', async () => {
  await openCrewTickets({}, { accessLevel: 'supervisor', isOwner: false });

  await pressButton('Alex Tan, CPR: Required, not held');

  expect(screen.getByText('A superintendent updates crew tickets.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { saveFile } from '@/services/files/saveFile';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { mockCrew } from '@/test/support/crewApi';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createMember } from '@/test/support/siteFactories';
import type { Site } from '@/types/sites';

jest.mock('@/services/files/saveFile');

const MEMBERS = [
  createMember('Alex Tan', { role: 'Operator', crewName: 'B crew', isLinked: true }),
  createMember('Bree Walsh', { requiredTickets: ['CPR'] }),
];

async function openCrew(site: Partial<Site> = {}, members = MEMBERS) {
  mockCrew(members, site);
  await renderApp('/roster/crew');
  await screen.findByText(members[0].name);
}

async function fillNewMember() {
  await pressButton('Add');
  await fillField('Name', 'Cody Ngata');
  await fillField('Mobile', '0498 765 432');
  await fillField('Role', 'Fitter');
  await fillField('Crew name', 'A crew');
}

test('an empty site points to import', async () => {
  mockCrew([]);
  const app = await renderApp('/roster/crew');

  await pressButton('Import from Excel or CSV');

  expect(app.getPathname()).toBe('/roster/import-export');
});

test('collapsing a crew hides its members', async () => {
  await openCrew();

  await pressButton(/^A crew/);

  expect(screen.queryByText('Bree Walsh')).toBeNull();
});

test('a counter filters the tree', async () => {
  await openCrew();

  await pressControl('checkbox', '1 Joined');

  expect(screen.getByText('Alex Tan')).toBeVisible();
  expect(screen.queryByText('Bree Walsh')).toBeNull();
});

describe('with 2,000 members', () => {
  const members = Array.from({ length: 2000 }, (_, index) => createMember(`Member${index + 1}`));

  test('only the rows near the viewport are mounted', async () => {
    await openCrew({}, members);

    expect(screen.getAllByText(/^Member\d/).length).toBeLessThan(50);
  });

  test('search reaches the last member', async () => {
    await openCrew({}, members);

    await fillField('Search', 'member2000');

    expect(await screen.findByText('Member2000')).toBeVisible();
  });
});

test("a new member gets their role's tickets and the chosen parent", async () => {
  const requests = mockApi('POST /sites/site-1/members', createMember('Cody Ngata'));
  await openCrew();
  await fillNewMember();
  await pressButton('Reports to: Nobody');
  await pressButton(/Operator · B crew/);

  await pressButton('Save');

  expect(await screen.findByText('Cody Ngata added')).toBeVisible();
  expect(requests[0].body).toEqual({
    name: 'Cody Ngata',
    phone: '0498 765 432',
    role: 'Fitter',
    crewName: 'A crew',
    parentId: 'alex',
    accessLevel: 'worker',
    requiredTickets: ['CPR'],
  });
});

test('Save and add another clears the person and keeps the crew', async () => {
  mockApi('POST /sites/site-1/members', createMember('Cody Ngata'));
  await openCrew();
  await fillNewMember();

  await pressButton('Save and add another');

  await screen.findByText('Cody Ngata added');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Crew name')).toHaveDisplayValue('A crew');
});

test('a refused member shows the error and keeps what was typed', async () => {
  const message = 'That mobile number is already on this site.';
  mockApi(
    'POST /sites/site-1/members',
    createErrorResponse(422, message, { fieldErrors: { phone: message } }),
  );
  await openCrew();
  await fillNewMember();

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cody Ngata');
});

test('the owner gives a member superintendent access', async () => {
  const requests = mockApi('PUT /sites/site-1/members/bree', MEMBERS[1]);
  await openCrew();
  await pressButton(/Bree Walsh/);
  await pressButton('Edit details');

  await pressControl('radio', /^Superintendent/);
  await pressButton('Save');

  await screen.findByText('Bree Walsh saved');
  expect(requests[0].body).toMatchObject({ name: 'Bree Walsh', accessLevel: 'superintendent' });
});

test('a second superintendent cannot give superintendent access', async () => {
  await openCrew({ isOwner: false });

  await pressButton('Add');

  expect(screen.getByRole('radio', { name: /^Superintendent/ })).toBeDisabled();
});

test('a removed member leaves the tree', async () => {
  mockApi('DELETE /sites/site-1/members/bree');
  await openCrew();
  await pressButton(/Bree Walsh/);
  mockCrew([MEMBERS[0]]);

  await pressButton('Remove');
  await pressButton('Remove from site');

  await screen.findByText('Bree Walsh removed');
  await waitFor(() => expect(screen.queryByText('Bree Walsh')).toBeNull());
});

test('unlinking asks first', async () => {
  const requests = mockApi('DELETE /sites/site-1/members/alex/link');
  await openCrew();
  await pressButton(/Alex Tan/);

  await pressButton('Unlink');
  expect(requests).toHaveLength(0);
  await pressButton('Unlink account');

  expect(requests).toHaveLength(1);
});

test('a crew is renamed from its heading', async () => {
  const requests = mockApi('POST /sites/site-1/crews/rename');
  await openCrew();

  await pressButton('Rename A crew');
  await fillField('Crew name', 'Mill');
  await pressButton('Save');

  expect(requests[0].body).toEqual({ crewName: 'A crew', newName: 'Mill' });
});

test("an invitation opens in the member's WhatsApp chat", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  mockApi('POST /sites/site-1/members/bree/invitations', {
    url: 'https://flyday.example/join/abc',
    expiresAt: '2027-03-23T00:00:00Z',
  });
  await openCrew();
  await pressButton(/Bree Walsh/);

  await pressButton('Invite');
  await pressButton('Send on WhatsApp');

  expect(decodeURIComponent(openUrl.mock.calls[0][0])).toBe(
    'https://wa.me/61412345678?text=Join Red Hill Mine on Flyday to see your roster: https://flyday.example/join/abc',
  );
});

test('Invite everyone saves a file named after the site', async () => {
  mockApi('POST /sites/site-1/invitations', new Response('name,phone'));
  await openCrew();

  await pressButton('Invite everyone');
  await pressButton('Download');
  await advanceTime(0);

  expect(saveFile).toHaveBeenCalledWith(
    expect.objectContaining({ baseName: 'Red Hill Mine invitations', extension: 'csv' }),
  );
});

test('a supervisor has no controls that change the crew', async () => {
  await openCrew({ accessLevel: 'supervisor', isOwner: false });

  await pressButton(/Bree Walsh/);

  expect(screen.getByText('0412 345 678')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Add|Edit|Invite|Remove|Rename)/ })).toBeNull();
});

test('the crew is read-only offline', async () => {
  await openCrew();

  await setOnline(false);

  expect(screen.getByText('Bree Walsh')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

import { screen } from '@testing-library/react-native';

import { useDeviceStore } from '@/store/useDeviceStore';
import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { mockCrew } from '@/test/support/crewApi';
import { createSession } from '@/test/support/factories';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import type { AccessLevel, InvitationDetails } from '@/types/sites';

function mockInvitation(accessLevel: AccessLevel = 'worker') {
  const invitation: InvitationDetails = {
    siteId: 'site-1',
    siteName: 'Red Hill Mine',
    memberName: 'Sam Carter',
    role: 'Fitter',
    crewName: 'A crew',
    accessLevel,
  };
  mockApi('GET /invitations/abc', invitation);
  mockApi('POST /invitations/abc/accept', invitation);
}

test.each([
  ['worker', '/planner/my-crew'],
  ['supervisor', '/roster/grid'],
] as const)('a %s who joins lands on %s', async (accessLevel, expectedPath) => {
  mockInvitation(accessLevel);
  mockCrew([]);
  const app = await renderApp('/join/abc');

  await pressButton('Join this site');

  await screen.findByText("You've joined Red Hill Mine");
  expect(app.getPathname()).toBe(expectedPath);
});

test('a signed-out user keeps the invitation while creating an account', async () => {
  mockInvitation();
  const app = await renderApp('/join/abc', { session: null });

  await pressButton('Create a free account');

  expect(app.getPathname()).toBe('/create-account');
  expect(useDeviceStore.getState().pendingInvitationToken).toBe('abc');
});

test('a user with no name finishes sign-up first', async () => {
  mockInvitation();

  await renderApp('/join/abc', { session: createSession({ displayName: '' }) });

  expect(await screen.findByLabelText('Your name')).toBeVisible();
  expect(useDeviceStore.getState().pendingInvitationToken).toBe('abc');
});

test.each([
  ['worker', /Planner/],
  ['supervisor', /Roster/],
] as const)("sign-up suggests an invited %s's name and side", async (accessLevel, expectedSide) => {
  mockInvitation(accessLevel);

  await renderApp('/join/abc', { session: createSession({ displayName: '' }) });

  expect(await screen.findByDisplayValue('Sam Carter')).toBeVisible();
  expect(screen.getByRole('radio', { name: expectedSide })).toBeChecked();
});

test('a pending invitation opens once', async () => {
  mockInvitation();
  useDeviceStore.setState({ pendingInvitationToken: 'abc' });

  await renderApp('/');

  expect(await screen.findByText('Join this site')).toBeVisible();
  expect(useDeviceStore.getState().pendingInvitationToken).toBeNull();
});

test('an expired invitation says what to do', async () => {
  const message = 'Ask your superintendent for a new one.';
  mockApi(
    'GET /invitations/abc',
    createErrorResponse(404, message, { code: 'invitation_not_found' }),
  );

  await renderApp('/join/abc', { session: null });

  expect(await screen.findByText('This invitation has ended')).toBeVisible();
  expect(screen.getByText(message)).toBeVisible();
});

import { screen } from '@testing-library/react-native';

import { SINGLETON_KEY } from '@/constants/planner';
import { useDeviceStore } from '@/store/useDeviceStore';
import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { createSession, createSite } from '@/test/support/factories';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import {
  createPreferences,
  getPlannerRecords,
  seedPlannerRecords,
} from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';

async function renderWelcome() {
  const profileRequests = mockApi('PATCH /me', createSession().user);
  const passwordRequests = mockApi('PUT /me/password');
  const app = await renderApp('/', { session: createSession({ displayName: '' }) });
  await fillField('Your name', 'Sam Carter');
  return { app, profileRequests, passwordRequests };
}

async function submitWelcome() {
  await pressButton('Get started');
  await advanceTime(0);
}

test('starting on Planner saves the name, sets no password and leads to onboarding', async () => {
  const { profileRequests, passwordRequests } = await renderWelcome();

  await submitWelcome();

  expect(await screen.findByText('Use this swing')).toBeOnTheScreen();
  expect(profileRequests).toMatchObject([{ body: { displayName: 'Sam Carter' } }]);
  expect(passwordRequests).toEqual([]);
});

test('starting on Roster saves the opening side and leads to Create site', async () => {
  const { app } = await renderWelcome();

  await pressControl('radio', /Roster/);
  await submitWelcome();

  expect(app.getPathname()).toBe('/create-site');
  expect(getPlannerRecords('preferences').get(SINGLETON_KEY)?.defaultSide).toBe('roster');
});

test('a blank name is marked, and the password is not set', async () => {
  const { passwordRequests } = await renderWelcome();

  await fillField('Your name', ' ');
  await fillField('Password (optional)', 'correct horse');
  await submitWelcome();

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(passwordRequests).toEqual([]);
});

test('a refused password is marked, and the name stays typed', async () => {
  await renderWelcome();
  const message = 'Use 10 to 128 characters.';
  mockApi(
    'PUT /me/password',
    createErrorResponse(422, message, { fieldErrors: { password: message } }),
  );

  await fillField('Password (optional)', 'short');
  await submitWelcome();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam Carter');
});

test('an invited new user continues to the invitation instead of Create site', async () => {
  useDeviceStore.setState({ pendingInvitationToken: 'invitation-1' });
  const { app } = await renderWelcome();

  await pressControl('radio', /Roster/);
  await submitWelcome();

  expect(app.getPathname()).toBe('/join/invitation-1');
});

test.each([
  ['planner', '/planner/calendar'],
  ['roster', '/roster/grid'],
] as const)('with defaultSide=%s the app opens %s', async (defaultSide, expectedPath) => {
  mockApi('GET /sites', { sites: [createSite()] });
  await seedPlannerRecords([
    { kind: 'preferences', key: SINGLETON_KEY, data: createPreferences({ defaultSide }) },
  ]);

  const app = await renderApp('/');
  await advanceTime(100);

  expect(app.getPathname()).toBe(expectedPath);
});

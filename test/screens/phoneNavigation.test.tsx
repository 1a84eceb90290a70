import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { mockApi } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { tapNotification } from '@/test/support/fakeNotifications';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

/** Uses the system's button on Android and the header's on iOS. */
async function pressBack() {
  if (Platform.OS === 'ios') await pressButton('Back');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(() => {
  mockApi('GET /sites', { sites: [createSite()] });
});

test('back returns to the screen that opened this one', async () => {
  const app = await renderApp('/roster/more');
  await pressButton(/^Settings/);

  await pressBack();

  expect(app.getPathname()).toBe('/roster/more');
});

test.each([
  ['/planner/tickets/first-aid', '/planner/tickets'],
  ['/roster/site-settings', '/roster/more'],
])('back from a link to %s opens %s', async (linkPath, expectedPath) => {
  const app = await renderApp(linkPath);
  await screen.findByRole('button', { name: 'Back' });

  await pressBack();

  expect(app.getPathname()).toBe(expectedPath);
});

test('back from a share link opens Sign-in for a signed-out user', async () => {
  const app = await renderApp('/share/0123456789abcdef', { session: null });

  await pressBack();

  expect(app.getPathname()).toBe('/sign-in');
});

test('back from a ticket reminder returns to the Roster side', async () => {
  const app = await renderApp('/roster/more');
  await screen.findByText('Fly list');
  await act(async () => tapNotification('/planner/tickets/first-aid'));
  await screen.findByRole('button', { name: 'Back' });

  await pressBack();

  expect(app.getPathname()).toBe('/roster/more');
});

describe('a reminder that is tapped while a sheet is open', () => {
  beforeEach(async () => {
    await renderApp('/planner/tickets');
    await pressButton('Add ticket');
    await fillField('Name', 'White Card');
    await act(async () => tapNotification('/planner/tickets/first-aid'));
  });

  test('removes the modal from the covered screen', () => {
    expect(screen.queryByText('Save ticket', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps the typed text for the return', async () => {
    await pressBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('White Card');
  });
});

test('switching sides leaves no screen to swipe back to', async () => {
  const app = await renderApp('/planner/more');

  await pressControl('tab', 'Roster');

  expect(app.getPathname()).toBe('/roster/grid');
  expect(router.canGoBack()).toBe(false);
});

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useDeviceStore } from '@/store/useDeviceStore';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { createSite } from '@/test/support/factories';
import { notificationState } from '@/test/support/fakeNotifications';
import { pressButton } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { NotificationList, UserNotification } from '@/types/notifications';

const GAP_NOTIFICATION: UserNotification = {
  id: 'notification-1',
  siteId: 'site-2',
  kind: 'gap',
  title: 'Gap on Wed 10 Mar',
  body: 'Priya Nair said No.',
  path: '/roster/attendance',
  createdAt: '2027-03-08T10:00:00Z',
  readAt: null,
};
const UNREAD_LIST: NotificationList = { notifications: [GAP_NOTIFICATION], unreadCount: 1 };
const READ_LIST: NotificationList = {
  notifications: [{ ...GAP_NOTIFICATION, readAt: '2027-03-09T00:00:00Z' }],
  unreadCount: 0,
};

beforeEach(() => {
  mockApi('GET /notifications', UNREAD_LIST);
  mockApi('GET /sites', { sites: [createSite(), createSite({ id: 'site-2' })] });
});

test('tapping a notification selects its site and opens its path', async () => {
  const app = await renderApp('/notifications');

  await pressButton(/Gap on Wed 10 Mar/);
  await advanceTime(100);

  expect(useDeviceStore.getState().selectedSiteId).toBe('site-2');
  expect(app.getPathname()).toBe('/roster/attendance');
});

test('the link in a push opens its notification and marks it read once', async () => {
  const requests = mockApi('POST /notifications/read', READ_LIST);

  const app = await renderApp('/notifications?open=notification-1');
  await advanceTime(100);
  await advanceTime(100);

  expect(app.getPathname()).toBe('/roster/attendance');
  expect(requests).toMatchObject([{ body: { notificationIds: ['notification-1'] } }]);
});

test('Mark all read clears the unread marks', async () => {
  const requests = mockApi('POST /notifications/read', READ_LIST);
  await renderApp('/notifications');
  expect(await screen.findByText('New')).toBeOnTheScreen();

  await pressButton('Mark all read');
  await advanceTime(100);

  expect(screen.queryByText('New')).toBeNull();
  expect(requests[0].body).toEqual({ notificationIds: null });
});

test('offline, the list stays and Mark all read is disabled', async () => {
  await renderApp('/notifications');
  await screen.findByText('1 unread');

  await setOnline(false);

  expect(screen.getByText('Priya Nair said No.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
});

test('an empty list leads to the notification settings', async () => {
  mockApi('GET /notifications', { notifications: [], unreadCount: 0 });
  const app = await renderApp('/notifications');

  await pressButton('Choose what you get');

  expect(app.getPathname()).toBe('/settings');
});

test('a failed load can be retried', async () => {
  mockApi('GET /notifications', createErrorResponse(429, 'Too many tries.'));
  await renderApp('/notifications');
  await screen.findByText('Too many tries.');
  mockApi('GET /notifications', UNREAD_LIST);

  await pressButton('Try again');

  expect(await screen.findByText('Priya Nair said No.')).toBeOnTheScreen();
});

test('a phone that allows notifications registers for push', async () => {
  notificationState.permissionStatus = 'granted';
  const requests = mockApi('PUT /me/push-device', { isRegistered: true });

  await renderApp('/settings');

  expect(await screen.findByText('Sent to this phone')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    deviceToken: 'device-token-1',
    platform: Platform.OS,
    schedulesLocalReminders: true,
  });
});

test('a phone without a push token still reports that it schedules its own reminders', async () => {
  notificationState.permissionStatus = 'granted';
  notificationState.hasPushCredentials = false;
  const requests = mockApi('PUT /me/push-device', { isRegistered: false });

  await renderApp('/settings');
  await advanceTime(100);

  expect(requests[0].body).toMatchObject({ deviceToken: null, schedulesLocalReminders: true });
});

test('a phone that refuses notifications unregisters from push', async () => {
  notificationState.permissionStatus = 'denied';
  const requests = mockApi('DELETE /me/push-device');

  await renderApp('/settings');
  await advanceTime(100);

  expect(requests).toHaveLength(1);
});

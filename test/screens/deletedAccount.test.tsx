import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { listStoredPhotoIds, writeStoredPhoto } from '@/services/photos/photoStorage';
import { listRevokedTokens } from '@/services/storage/revokedTokenStorage';
import { listUserKeySuffixes } from '@/services/storage/userStorage';
import { savePlannerRecords } from '@/store/plannerWrites';
import { startSession } from '@/store/useAuthStore';
import { syncPlanner } from '@/store/usePlannerStore';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { createSession } from '@/test/support/factories';
import { notificationState } from '@/test/support/fakeNotifications';
import { mockSyncApi } from '@/test/support/fakeSyncServer';
import { seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createTicketWrite } from '@/test/support/ticketRecords';

async function receiveUnauthorizedResponse() {
  mockApi('POST /sync', createErrorResponse(401, 'Sign in to continue.'));
  await act(syncPlanner);
  await screen.findByRole('button', { name: 'Sign in' });
  await advanceTime(5000);
}

async function reconnect() {
  await setOnline(false);
  await setOnline(true);
  await advanceTime(5000);
}

beforeEach(async () => {
  notificationState.permissionStatus = 'granted';
  await seedPlannerRecords([
    createTicketWrite('ticket-1', { expiryDate: '2027-12-01', photoId: 'photo-1' }),
  ]);
  await writeStoredPhoto('user-1', 'photo-1', new Uint8Array([1]));
  await renderApp('/planner/tickets');
  await advanceTime(100);
});

test("a deleted account's records, photos and reminders leave its other device", async () => {
  const requests = mockApi('POST /auth/deletion-status', { isDeleted: true });
  expect(notificationState.scheduled).toHaveLength(2);

  await receiveUnauthorizedResponse();

  expect(requests[0].body).toEqual({ token: 'token-1' });
  expect(await listUserKeySuffixes('user-1', '')).toEqual([]);
  expect(await listStoredPhotoIds('user-1')).toEqual([]);
  expect(notificationState.scheduled).toEqual([]);
});

test('an ordinary 401 keeps the pending mutations', async () => {
  mockApi('POST /auth/deletion-status', { isDeleted: false });
  mockApi('POST /sync', createErrorResponse(503, 'Try again.'));
  await act(() => savePlannerRecords([createTicketWrite('ticket-2')]));

  await receiveUnauthorizedResponse();

  expect(await listUserKeySuffixes('user-1', 'planner:local:ticket:ticket-2')).toHaveLength(1);
});

describe('a revoked token', () => {
  beforeEach(async () => {
    mockApi('POST /auth/deletion-status', { isDeleted: false });
    await receiveUnauthorizedResponse();
    mockSyncApi();
  });

  test('is not in AsyncStorage', async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(entries)).not.toContain('token-1');
  });

  test('is deleted when its user signs in again', async () => {
    await act(async () => startSession({ ...createSession(), token: 'token-2' }));

    expect(await listRevokedTokens()).toEqual([]);
  });

  test('is deleted with its account', async () => {
    mockApi('POST /auth/deletion-status', { isDeleted: true });

    await reconnect();

    expect(await listRevokedTokens()).toEqual([]);
  });
});

describe('an account that is deleted after its session ended', () => {
  beforeEach(async () => {
    mockApi('POST /auth/deletion-status', { isDeleted: false });
    await receiveUnauthorizedResponse();
    mockSyncApi();
  });

  test('is cleared when the device reconnects', async () => {
    mockApi('POST /auth/deletion-status', { isDeleted: true });

    await reconnect();

    expect(await listUserKeySuffixes('user-1', '')).toEqual([]);
  });

  test("is cleared without the next user's reminders", async () => {
    await act(async () => startSession({ ...createSession({ id: 'user-2' }), token: 'token-2' }));
    await advanceTime(5000);
    await act(() =>
      savePlannerRecords([createTicketWrite('ticket-2', { expiryDate: '2027-03-20' })]),
    );
    mockApi('POST /auth/deletion-status', { isDeleted: true });

    await reconnect();

    expect(await listUserKeySuffixes('user-1', '')).toEqual([]);
    expect(notificationState.scheduled).toHaveLength(1);
  });
});

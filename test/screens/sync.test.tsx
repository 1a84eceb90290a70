import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { savePlannerRecords } from '@/store/plannerWrites';
import { startSession } from '@/store/useAuthStore';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import { createSession } from '@/test/support/factories';
import { createFakeSyncServer, mockSyncApi } from '@/test/support/fakeSyncServer';
import { pressButton, pressControl } from '@/test/support/interactions';
import { createDayEntryWrite, createPatternWrite } from '@/test/support/patterns';
import { getPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { Session } from '@/types/auth';

const DATE = '2027-03-10';

async function saveSickDay() {
  await act(() => savePlannerRecords([createDayEntryWrite(DATE, { type: 'sick', note: 'Flu' })]));
  await advanceTime(0);
}

async function signIn(session: Session) {
  await act(async () => startSession(session));
  await advanceTime(0);
}

async function loseSessionWithPendingEdit() {
  await renderApp('/settings');
  mockApi('POST /sync', createErrorResponse(401, 'Sign in to continue.'));
  await saveSickDay();
  await screen.findByRole('button', { name: 'Sign in' });
}

test('the banner counts an offline edit until it has synced', async () => {
  const server = mockSyncApi();
  await renderApp('/settings');
  await setOnline(false);
  await saveSickDay();
  expect(screen.getByText('Offline · 1 edit waiting to sync')).toBeOnTheScreen();

  await setOnline(true);
  await advanceTime(5000);

  expect(screen.queryByText(/waiting to sync/)).toBeNull();
  expect(server.records.size).toBe(1);
});

test('an edit that cannot sync while online shows after three seconds', async () => {
  mockApi('POST /sync', createErrorResponse(503, 'Unavailable'));
  await renderApp('/settings');
  await saveSickDay();
  expect(screen.queryByText(/waiting to sync/)).toBeNull();

  await advanceTime(3000);

  expect(screen.getByText('1 edit waiting to sync')).toBeOnTheScreen();
});

test('pull to refresh syncs', async () => {
  await renderApp('/settings');
  const server = mockSyncApi();

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(0);

  expect(server.requests).toHaveLength(1);
});

describe('a rejected edit', () => {
  beforeEach(async () => {
    mockSyncApi(createFakeSyncServer({ rejectedKeys: [DATE] }));
    await renderApp('/settings');
    await saveSickDay();
    await pressButton('Review');
  });

  test('shows its day, the reason and the note that was typed', () => {
    expect(screen.getByText('Day · 10 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByText('Hours: Use 24 or fewer.')).toBeOnTheScreen();
    expect(screen.getByText('Flu')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await pressButton('Dismiss');

    expect(screen.queryByText("1 edit couldn't be saved")).toBeNull();
  });
});

test("a 401 keeps a pending edit for the user's next sign-in", async () => {
  await loseSessionWithPendingEdit();
  const server = mockSyncApi();

  await signIn(createSession());

  expect([...server.records.keys()]).toEqual(['dayEntry:2027-03-10']);
});

test("a second user on the device neither sees nor sends the first's pending edit", async () => {
  await loseSessionWithPendingEdit();
  const server = mockSyncApi();

  await signIn(createSession({ id: 'user-2' }));

  expect(getPlannerRecords('dayEntry').size).toBe(0);
  expect(server.requests).toEqual([{ mutations: [], cursor: null }]);
});

describe('a new device whose first pull fails', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    mockApi('POST /sync', createErrorResponse(503, 'Unavailable'));
    await renderApp('/planner/calendar');
  });

  test('shows the error instead of onboarding', async () => {
    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use this swing' })).toBeNull();
  });

  test("opens the user's calendar after a retry", async () => {
    const mutation = { ...createPatternWrite(), updatedAt: '2027-03-01T00:00:00Z' };
    await mockSyncApi().handleRequest({ mutations: [mutation], cursor: null });

    await pressButton('Try again');
    await advanceTime(0);

    expect(await screen.findByLabelText('Wed 10 March, Days')).toBeOnTheScreen();
  });
});

describe('when storage is full', () => {
  const diskFullError = new Error('database or disk is full');

  test('the query cache is evicted and the edit is saved', async () => {
    await renderApp('/settings');
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(diskFullError);

    await saveSickDay();

    expect(await AsyncStorage.getItem('flyday:v1:user-1:query-cache')).toBeNull();
    expect(getPlannerRecords('dayEntry').size).toBe(1);
  });

  test('an edit that still does not fit says so', async () => {
    await renderApp('/settings');
    jest
      .mocked(AsyncStorage.multiSet)
      .mockRejectedValueOnce(diskFullError)
      .mockRejectedValueOnce(diskFullError);

    await pressControl('radio', 'Roster');

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Planner' })).toBeChecked();
  });
});

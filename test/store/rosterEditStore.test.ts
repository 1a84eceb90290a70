import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_EDIT_HISTORY } from '@/domain/grid/history';
import { removeUserFromDevice } from '@/store/removeUserFromDevice';
import { getRosterEditStore, hasPendingRosterEdits } from '@/store/rosterEditStore';
import { useAuthStore } from '@/store/useAuthStore';
import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { createSession } from '@/test/support/factories';
import { createRoster, QUARTER_START } from '@/test/support/gridFactories';

const EDITS_ROUTE = `POST /sites/site-1/rosters/${QUARTER_START}/edits`;
const EDIT = { memberId: 'bree', startIndex: 0, previousDayCodes: 'O', dayCodes: 'L' };

async function queueEdits(editCount: number) {
  const store = getRosterEditStore('user-1', { siteId: 'site-1', quarterStart: QUARTER_START });
  await jest.advanceTimersByTimeAsync(0);
  store.getState().queueEdits(Array(editCount).fill(EDIT), EMPTY_EDIT_HISTORY);
  return store.getState();
}

beforeEach(() => {
  jest.useFakeTimers();
  useAuthStore.setState({ session: createSession() });
});

test('edits are pending until the server accepts them', async () => {
  mockApi(EDITS_ROUTE, createRoster());
  const { saveEdits } = await queueEdits(1);
  expect(hasPendingRosterEdits()).toBe(true);

  await saveEdits();

  expect(hasPendingRosterEdits()).toBe(false);
});

test('more than 5,000 edits are sent in several batches', async () => {
  const requests = mockApi(EDITS_ROUTE, createRoster());
  const { saveEdits } = await queueEdits(5001);

  await saveEdits();

  expect(requests.map(({ body }) => (body as { edits: unknown[] }).edits.length)).toEqual([
    5000, 1,
  ]);
});

test('two saves at once send one request', async () => {
  const requests = mockApi(EDITS_ROUTE, createRoster());
  const { saveEdits } = await queueEdits(1);

  await Promise.all([saveEdits(), saveEdits()]);

  expect(requests).toHaveLength(1);
});

test("a user's edits are never sent with another user's session", async () => {
  const requests = mockApi(EDITS_ROUTE, createRoster());
  const { saveEdits } = await queueEdits(1);
  useAuthStore.setState({ session: createSession({ id: 'user-2' }) });

  expect(await saveEdits()).toBe(false);
  expect(requests).toEqual([]);
});

test('a save that fails after sign-out leaves no edit on the device', async () => {
  mockApi(EDITS_ROUTE, async () => {
    await removeUserFromDevice('user-1');
    return createErrorResponse(503, 'Flyday is busy.');
  });
  const { saveEdits } = await queueEdits(1);

  await saveEdits();

  expect(await AsyncStorage.getAllKeys()).toEqual(['flyday.device']);
});

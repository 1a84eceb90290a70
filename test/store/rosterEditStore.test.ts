import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_EDIT_HISTORY } from '@/domain/grid/history';
import { removeUserFromDevice } from '@/store/removeUserFromDevice';
import { getRosterEditStore, hasPendingRosterEdits } from '@/store/rosterEditStore';
import { useAuthStore } from '@/store/useAuthStore';
import { createErrorResponse, mockApi } from '@/test/support/apiMock';
import { createSession } from '@/test/support/factories';
import { createEditResponse, QUARTER_START } from '@/test/support/gridFactories';
import type { RosterEdit } from '@/types/rosters';

const EDITS_ROUTE = `POST /sites/site-1/rosters/${QUARTER_START}/edits`;
const EDIT = { memberId: 'bree', startIndex: 0, previousDayCodes: 'O', dayCodes: 'L' };

async function queueEdits(editCount: number) {
  const store = getRosterEditStore('user-1', { siteId: 'site-1', quarterStart: QUARTER_START });
  await jest.advanceTimersByTimeAsync(0);
  store.getState().queueEdits(Array(editCount).fill(EDIT), EMPTY_EDIT_HISTORY);
  return store.getState();
}

/** Clearing the session forgets the stores, so the next one shares only storage with them. */
async function openTab() {
  useAuthStore.setState({ session: null });
  useAuthStore.setState({ session: createSession() });
  const store = getRosterEditStore('user-1', { siteId: 'site-1', quarterStart: QUARTER_START });
  await jest.advanceTimersByTimeAsync(0);
  const { queueEdits, saveEdits } = store.getState();
  return {
    saveEdits,
    async queueDayCode(dayCodes: string) {
      queueEdits([{ ...EDIT, dayCodes }], EMPTY_EDIT_HISTORY);
      await jest.advanceTimersByTimeAsync(1);
    },
  };
}

function listSentDayCodes(requests: { body?: unknown }[]) {
  return requests.flatMap(({ body }) =>
    (body as { edits: RosterEdit[] }).edits.map(({ dayCodes }) => dayCodes),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  useAuthStore.setState({ session: createSession() });
});

test('edits are pending until the server accepts them', async () => {
  mockApi(EDITS_ROUTE, createEditResponse());
  const { saveEdits } = await queueEdits(1);
  expect(await hasPendingRosterEdits('user-1')).toBe(true);

  await saveEdits();

  expect(await hasPendingRosterEdits('user-1')).toBe(false);
});

test('more than 5,000 edits are sent in several batches', async () => {
  const requests = mockApi(EDITS_ROUTE, createEditResponse());
  const { saveEdits } = await queueEdits(5001);

  await saveEdits();

  expect(requests.map(({ body }) => (body as { edits: unknown[] }).edits.length)).toEqual([
    5000, 1,
  ]);
});

test('the batch after a refused one is still sent', async () => {
  mockApi(EDITS_ROUTE, createErrorResponse(422, 'That day is locked.'));
  const store = await queueEdits(5000);
  store.queueEdits([{ ...EDIT, dayCodes: 'N' }], EMPTY_EDIT_HISTORY);
  await store.saveEdits();
  const requests = mockApi(EDITS_ROUTE, createEditResponse());

  await store.saveEdits();

  expect(listSentDayCodes(requests)).toEqual(['N']);
});

test('two saves at once send one request', async () => {
  const requests = mockApi(EDITS_ROUTE, createEditResponse());
  const { saveEdits } = await queueEdits(1);

  await Promise.all([saveEdits(), saveEdits()]);

  expect(requests).toHaveLength(1);
});

test("a user's edits are never sent with another user's session", async () => {
  const requests = mockApi(EDITS_ROUTE, createEditResponse());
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

test('an edit is sent when storage is full', async () => {
  const requests = mockApi(EDITS_ROUTE, createEditResponse());
  const tab = await openTab();
  const quotaError = new Error('QuotaExceededError');
  jest
    .mocked(AsyncStorage.multiSet)
    .mockRejectedValueOnce(quotaError)
    .mockRejectedValueOnce(quotaError);
  await tab.queueDayCode('L');

  await tab.saveEdits();

  expect(listSentDayCodes(requests)).toEqual(['L']);
});

describe('two browser tabs', () => {
  test("one tab's unsent edit is pending in the other", async () => {
    const firstTab = await openTab();
    await openTab();

    await firstTab.queueDayCode('D');

    expect(await hasPendingRosterEdits('user-1')).toBe(true);
  });

  test('the unsent edits of both are sent in order after a restart', async () => {
    const requests = mockApi(EDITS_ROUTE, createEditResponse());
    const firstTab = await openTab();
    const secondTab = await openTab();
    await firstTab.queueDayCode('D');
    await secondTab.queueDayCode('N');
    await firstTab.queueDayCode('T');

    await openTab();

    expect(listSentDayCodes(requests)).toEqual(['D', 'N', 'T']);
  });

  test("a tab's older edit is not sent after the other tab's newer one", async () => {
    const requests = mockApi(EDITS_ROUTE, createEditResponse());
    const firstTab = await openTab();
    const secondTab = await openTab();
    await firstTab.queueDayCode('D');
    await secondTab.queueDayCode('N');

    await secondTab.saveEdits();
    await firstTab.saveEdits();

    expect(listSentDayCodes(requests)).toEqual(['D', 'N']);
  });
});

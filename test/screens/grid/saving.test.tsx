import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/services/api/queryClient';
import { useAuthStore } from '@/store/useAuthStore';
import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import {
  describeRow,
  dragAcrossCells,
  layOutGrid,
  mockRosterApi,
  renderGrid,
  ROSTER_URL,
  SAVE_DELAY_MS,
  tapCell,
} from '@/test/support/grid';
import { createEditResponse, createRoster, createRow } from '@/test/support/gridFactories';
import { pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { acceptSocket, emitSiteEvent } from '@/test/support/socketMock';
import type { Roster } from '@/types/rosters';

const ALL_OFF = 'Off 1 Jan to 31 Mar';
const FIRST_DAY_ON_LEAVE = 'Leave 1 Jan, Off 2 Jan to 31 Mar';
const LEAVE_REQUEST = {
  body: { edits: [{ memberId: 'bree', startDate: '2027-01-01', dayCodes: 'L' }] },
};

async function setFirstDayToLeave() {
  await tapCell(['Bree', 0]);
  await pressButton('Set to Leave');
}

/** Drops everything that the app holds in memory, and keeps the device's storage. */
async function quitApp() {
  await screen.unmountAsync();
  jest.clearAllTimers();
  queryClient.clear();
  useAuthStore.setState({ session: null });
}

describe('history', () => {
  test('Undo restores the cells of a saved edit', async () => {
    await renderGrid();
    await setFirstDayToLeave();
    await advanceTime(SAVE_DELAY_MS);

    await pressButton('Undo');

    expect(describeRow('Bree')).toBe(ALL_OFF);
  });

  test('Redo repeats an undone edit', async () => {
    await renderGrid();
    await setFirstDayToLeave();
    await pressButton('Undo');

    await pressButton('Redo');

    expect(describeRow('Bree')).toBe(FIRST_DAY_ON_LEAVE);
  });
});

describe('unsaved edits', () => {
  test('Undo of a second edit restores the first', async () => {
    await renderGrid();
    await setFirstDayToLeave();
    await pressButton('Set to Days');

    await pressButton('Undo');

    expect(describeRow('Bree')).toBe(FIRST_DAY_ON_LEAVE);
  });

  test('an edited cell names its published day type', async () => {
    await renderGrid();

    await setFirstDayToLeave();

    expect(screen.getByText('Fri 1 Jan · was Off')).toBeOnTheScreen();
  });

  test('an edit does not render the screen around its row again', async () => {
    await renderGrid();
    await tapCell(['Bree', 0]);
    // An element keeps its props object until its component renders again.
    const expectedProps = screen.getByTestId('roster-grid').props;

    await pressButton('Set to Leave');

    expect(screen.getByTestId('roster-grid').props === expectedProps).toBe(true);
  });

  test('a row keeps its edit between the response and the next task', async () => {
    await renderGrid();
    let sendResponse = (_roster: Roster) => {};
    mockApi(`POST ${ROSTER_URL}/edits`, () => new Promise((resolve) => (sendResponse = resolve)));
    await setFirstDayToLeave();
    await advanceTime(SAVE_DELAY_MS);

    await act(async () => sendResponse(createEditResponse({ rows: [createRow('Bree', 'L')] })));

    expect(screen.queryByText('Saving…')).not.toBeOnTheScreen();
    expect(describeRow('Bree')).toBe(FIRST_DAY_ON_LEAVE);
  });
});

describe('saving', () => {
  test('an edit shows with its change mark before it is sent', async () => {
    const editRequests = await renderGrid();

    await setFirstDayToLeave();

    expect(describeRow('Bree')).toBe(FIRST_DAY_ON_LEAVE);
    expect(screen.getByTestId('change-mark')).toHaveStyle({ left: 0, width: 32 });
    expect(editRequests).toEqual([]);
  });

  test('quick edits save in one batch', async () => {
    const editRequests = await renderGrid();

    await setFirstDayToLeave();
    await dragAcrossCells(['Gus', 88], ['Gus', 89]);
    await pressButton('Set to Days');
    await advanceTime(SAVE_DELAY_MS);

    expect(editRequests.map(({ body }) => body)).toEqual([
      {
        baseRevision: 7,
        edits: [
          { memberId: 'bree', startDate: '2027-01-01', dayCodes: 'L' },
          { memberId: 'gus', startDate: '2027-03-30', dayCodes: 'DD' },
        ],
      },
    ]);
  });

  test('a refusal restores the cells and shows its message', async () => {
    await renderGrid();
    mockApi(`POST ${ROSTER_URL}/edits`, createErrorResponse(403, "Bree isn't in your crew."));

    await setFirstDayToLeave();
    await advanceTime(SAVE_DELAY_MS);

    expect(screen.getByText("Bree isn't in your crew.")).toBeOnTheScreen();
    expect(describeRow('Bree')).toBe(ALL_OFF);
  });

  test('a server failure keeps the edit on screen and says that it is not saved', async () => {
    await renderGrid();
    mockApi(`POST ${ROSTER_URL}/edits`, createErrorResponse(503, 'Flyday is busy.'));

    await setFirstDayToLeave();
    await advanceTime(SAVE_DELAY_MS);

    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    expect(describeRow('Bree')).toBe(FIRST_DAY_ON_LEAVE);
  });

  test('a server failure with full storage says to keep the app open', async () => {
    await renderGrid();
    mockApi(`POST ${ROSTER_URL}/edits`, createErrorResponse(503, 'Flyday is busy.'));
    const multiSet = jest.mocked(AsyncStorage.multiSet);

    await multiSet.withImplementation(
      () => Promise.reject(new Error('QuotaExceededError')),
      setFirstDayToLeave,
    );
    await advanceTime(SAVE_DELAY_MS);

    expect(screen.getByText(/Keep Flyday open until your last edits save/)).toBeOnTheScreen();
  });

  test('an edit made just before signal drops saves when it returns', async () => {
    const editRequests = await renderGrid();
    await setFirstDayToLeave();
    await setOnline(false);
    await advanceTime(SAVE_DELAY_MS);

    await setOnline(true);
    await advanceTime(5000);

    expect(editRequests).toMatchObject([LEAVE_REQUEST]);
  });

  test('an edit still saves after the user leaves the roster side', async () => {
    const editRequests = await renderGrid();
    await setFirstDayToLeave();

    await pressControl('tab', 'Planner');
    await advanceTime(SAVE_DELAY_MS);

    expect(editRequests).toMatchObject([LEAVE_REQUEST]);
  });

  test('an edit that was unsaved when the app quit saves after a start on any screen', async () => {
    const editRequests = await renderGrid();
    await setFirstDayToLeave();
    await quitApp();

    await renderApp('/settings');

    expect(editRequests).toMatchObject([LEAVE_REQUEST]);
  });

  test('signing out warns about an edit that was unsaved when the app quit', async () => {
    await renderGrid();
    await setFirstDayToLeave();
    await quitApp();
    await setOnline(false);
    await renderApp('/settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/roster edits that haven't saved/)).toBeOnTheScreen();
  });

  test("another editor's change arrives without hiding an unsaved edit", async () => {
    await renderGrid();
    await acceptSocket();
    await setFirstDayToLeave();

    mockRosterApi(createRoster({ rows: [createRow('Bree', 'ON')] }));
    await emitSiteEvent('roster:update');
    await advanceTime(100);

    expect(describeRow('Bree')).toBe('Leave 1 Jan, Nights 2 Jan, Off 3 Jan to 31 Mar');
  });
});

describe('offline', () => {
  test('cells can be selected but not edited or published', async () => {
    await renderGrid();
    await setOnline(false);

    await tapCell(['Bree', 4]);

    expect(screen.getByText('Tue 5 Jan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set to Days' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('a cold start shows a roster whose last refresh failed', async () => {
    await renderGrid();
    mockApi(`GET ${ROSTER_URL}`, createErrorResponse(503, 'Flyday is busy.'));
    await acceptSocket();
    await advanceTime(5000);
    await quitApp();
    await setOnline(false);

    await renderApp('/roster/grid');
    await layOutGrid();

    expect(describeRow('Bree')).toBe(ALL_OFF);
  });

  test('a cold start shows the cached roster under the read-only banner', async () => {
    await renderGrid();
    await advanceTime(3000);
    await quitApp();
    await setOnline(false);

    await renderApp('/roster/grid');
    await layOutGrid();

    expect(screen.getByText('Offline – roster is read-only')).toBeOnTheScreen();
    expect(describeRow('Alex')).toBe('Days 1 Jan to 2 Jan, Nights 3 Jan, Off 4 Jan to 31 Mar');
  });
});

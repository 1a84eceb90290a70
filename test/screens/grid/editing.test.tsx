import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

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
import { createRoster, createRow } from '@/test/support/gridFactories';
import { pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { acceptSocket, emitSiteEvent } from '@/test/support/socketMock';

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

describe('gestures', () => {
  test('a tap selects one cell and replaces the tab bar with the day types', async () => {
    await renderGrid();

    await tapCell(['Bree', 4]);

    expect(screen.getByText('Tue 5 Jan')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Grid' })).not.toBeOnTheScreen();
  });

  test('Done brings the tab bar back', async () => {
    await renderGrid();
    await tapCell(['Bree', 4]);

    await pressButton('Done');

    expect(screen.getByRole('tab', { name: 'Grid' })).toBeOnTheScreen();
  });

  test('press and drag selects a range that a day type fills', async () => {
    await renderGrid();

    await dragAcrossCells(['Gus', 3], ['Bree', 0]);
    await pressButton('Set to Nights');

    expect(describeRow('Bree')).toBe('Nights 1 Jan to 4 Jan, Off 5 Jan to 31 Mar');
    expect(describeRow('Gus')).toBe('Nights 1 Jan to 4 Jan, Off 5 Jan to 31 Mar');
  });

  test('dragging a selected cell fills the range with its code', async () => {
    await renderGrid();
    await tapCell(['Alex', 2]);

    await dragAcrossCells(['Alex', 2], ['Alex', 6]);

    expect(describeRow('Alex')).toBe(
      'Days 1 Jan to 2 Jan, Nights 3 Jan to 7 Jan, Off 8 Jan to 31 Mar',
    );
  });

  test('a cancelled drag fills nothing', async () => {
    await renderGrid();
    await tapCell(['Alex', 0]);

    await dragAcrossCells(['Alex', 0], ['Bree', 0], State.CANCELLED);

    expect(describeRow('Bree')).toBe(ALL_OFF);
  });

  test('a drag plays a haptic when it reaches another cell', async () => {
    await renderGrid();
    jest.mocked(Haptics.selectionAsync).mockClear();

    await dragAcrossCells(['Bree', 0], ['Bree', 1]);

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('a drag waits for a long press, which leaves a swipe to the scroll views', async () => {
    await renderGrid();

    expect(getByGestureTestId('grid-drag').config).toMatchObject({ activateAfterLongPress: 250 });
  });

  test('a fill leaves approved leave in place and says why', async () => {
    const overrides = [{ kind: 'leave' as const, startDate: '2027-01-01', endDate: '2027-01-01' }];
    await renderGrid({ rows: [createRow('Bree', 'L', { overrides })] });
    await tapCell(['Bree', 0]);

    await pressButton('Set to Days');

    expect(describeRow('Bree')).toBe(FIRST_DAY_ON_LEAVE);
    expect(screen.getByText(/Approved leave is locked/)).toBeOnTheScreen();
  });
});

describe('buttons', () => {
  test('a range can be selected without a gesture', async () => {
    await renderGrid();

    await pressButton('Select Bree, Fitter');
    await pressButton(/Change the selection/);
    await pickDate('From', '2027-03-30');
    await pressButton('Increase people');
    await pressButton('Back to the grid');
    await pressButton('Set to Travel');

    expect(describeRow('Gus')).toBe('Off 1 Jan to 29 Mar, Travel 30 Mar to 31 Mar');
  });

  test('a selection can be repeated without a gesture', async () => {
    await renderGrid();
    await tapCell(['Alex', 2]);

    await pressButton(/Change the selection/);
    await pressButton('Repeat to the end of the quarter');

    expect(describeRow('Alex')).toBe('Days 1 Jan to 2 Jan, Nights 3 Jan to 31 Mar');
  });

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

  test('an edit that was unsaved when the app quit saves after the next start', async () => {
    await renderGrid();
    await setFirstDayToLeave();
    await quitApp();

    const editRequests = await renderGrid();

    expect(editRequests).toMatchObject([LEAVE_REQUEST]);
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

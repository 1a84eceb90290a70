import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { describeRow, dragAcrossCells, renderGrid, tapCell } from '@/test/support/grid';
import { createRow } from '@/test/support/gridFactories';
import { clearHaptics, countHaptics } from '@/test/support/haptics';
import { pickDate, pressButton } from '@/test/support/interactions';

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

    expect(describeRow('Bree')).toBe('Off 1 Jan to 31 Mar');
  });

  test('a drag plays a haptic when it reaches another cell', async () => {
    await renderGrid();
    clearHaptics();

    await dragAcrossCells(['Bree', 0], ['Bree', 1]);

    expect(countHaptics('selection')).toBe(1);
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

    expect(describeRow('Bree')).toBe('Leave 1 Jan, Off 2 Jan to 31 Mar');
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
});

if (Platform.OS === 'android') {
  test('the back button clears the selection', async () => {
    await renderGrid();
    await tapCell(['Bree', 4]);

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Tue 5 Jan')).not.toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Grid' })).toBeOnTheScreen();
  });
}

test("a lock in a wide screen's short row ends above the letter", async () => {
  const overrides = [{ kind: 'leave' as const, startDate: '2027-01-01', endDate: '2027-01-01' }];
  await renderGrid({ rows: [createRow('Bree', 'L', { overrides })] });
  const phoneWindow = Dimensions.get('window');

  await act(async () => Dimensions.set({ window: { ...phoneWindow, width: 1440 } }));
  const lockStyle = screen.getByTestId('override-mark').props.style;
  await act(async () => Dimensions.set({ window: phoneWindow }));

  // The letter starts 10 px below the top of a 30 px row.
  expect(lockStyle).toMatchObject({ top: 1, height: 9 });
});

import { screen } from '@testing-library/react-native';

import { mockApi } from '@/test/support/apiMock';
import {
  describeRow,
  dragAcrossCells,
  openOption,
  renderGrid,
  ROSTER_URL,
} from '@/test/support/grid';
import { createRoster, createRow, EMPTY_DAY_CODES } from '@/test/support/gridFactories';
import { pickDate, pickOption, pressButton, pressControl } from '@/test/support/interactions';

const presetRoster = createRoster({ rows: [createRow('Bree', 'D'.repeat(90))] });

test('a preset applies to a crew from a start date', async () => {
  const requests = mockApi(`POST ${ROSTER_URL}/presets`, presetRoster);
  await renderGrid();

  await openOption('Apply a preset');
  await pickOption('Who', 'B crew (1)');
  await pressControl('radio', /^8\/6/);
  await pickDate('First day on shift', '2027-03-01');
  await pickDate('Apply from', '2027-02-15');
  await pressButton('Apply to 1 person');

  await screen.findByText('Preset applied to 1 person.');
  expect(requests[0].body).toEqual({
    memberIds: ['gus'],
    cycleDayCodes: 'DDDDDDDDOOOOOO',
    anchorDate: '2027-03-01',
    startDate: '2027-02-15',
  });
});

test('a preset defaults to the selected members and the first selected day', async () => {
  const requests = mockApi(`POST ${ROSTER_URL}/presets`, presetRoster);
  await renderGrid();
  await dragAcrossCells(['Bree', 4], ['Gus', 5]);

  await pressButton(/Change the selection/);
  await pressButton('Apply a preset');
  await pressButton('Apply to 2 people');

  await screen.findByText('Preset applied to 2 people.');
  expect(requests[0].body).toMatchObject({
    memberIds: ['bree', 'gus'],
    anchorDate: '2027-01-05',
  });
});

test('an empty roster leads to its first preset', async () => {
  mockApi(`POST ${ROSTER_URL}/presets`, presetRoster);
  await renderGrid({ rows: [createRow('Bree', EMPTY_DAY_CODES)] });

  await pressButton('Pick a swing');
  await pressButton('Apply to 1 person');

  expect(await screen.findByLabelText('Bree: Days 1 Jan to 31 Mar')).toBeOnTheScreen();
});

test('a preset for empty rows says that it applies from the start of the quarter', async () => {
  await renderGrid({ rows: [createRow('Bree', EMPTY_DAY_CODES)] });

  await pressButton('Pick a swing');

  expect(screen.getByText('The start of the quarter')).toBeOnTheScreen();
});

test('an unpublished quarter leads to a preset for the next crew without a roster', async () => {
  const requests = mockApi(`POST ${ROSTER_URL}/presets`, presetRoster);
  await renderGrid({
    publishedVersion: null,
    rows: [createRow('Bree'), createRow('Gus', EMPTY_DAY_CODES, { crewName: 'B crew' })],
  });

  await pressButton('Pick a swing');
  await pressButton('Apply to 1 person');

  await screen.findByText('Preset applied to 1 person.');
  expect(requests[0].body).toMatchObject({ memberIds: ['gus'] });
});

test('a preset defaults to a new member instead of their rostered crew', async () => {
  const requests = mockApi(`POST ${ROSTER_URL}/presets`, presetRoster);
  await renderGrid({ rows: [createRow('Bree'), createRow('Gus', EMPTY_DAY_CODES)] });

  await openOption('Apply a preset');
  await pressButton('Apply to 1 person');

  await screen.findByText('Preset applied to 1 person.');
  expect(requests[0].body).toMatchObject({ memberIds: ['gus'] });
});

test('Undo restores the cells under a preset', async () => {
  mockApi(`POST ${ROSTER_URL}/presets`, presetRoster);
  await renderGrid({ rows: [createRow('Bree')] });
  await openOption('Apply a preset');
  await pressButton('Apply to 1 person');
  await screen.findByText('Preset applied to 1 person.');

  await openOption('Undo');

  expect(describeRow('Bree')).toBe('Off 1 Jan to 31 Mar');
});

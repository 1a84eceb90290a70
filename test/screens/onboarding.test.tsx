import { screen } from '@testing-library/react-native';

import { pickDate, pickOption, pressButton, pressControl } from '@/test/support/interactions';
import {
  createPreferences,
  getPlannerRecords,
  seedPlannerRecords,
} from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';

async function saveSwing() {
  await pressButton('Use this swing');
  await screen.findByRole('heading', { name: 'March 2027' });
  return Array.from(getPlannerRecords('pattern').values())[0];
}

test('fills the calendar from a preset and a first day on shift', async () => {
  await renderApp('/planner/calendar');

  await pressControl('radio', /^2\/2/);
  await pickDate('First day on shift', '2027-03-01');
  await saveSwing();

  expect(screen.getByRole('button', { name: 'Sun 14 March, Days' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Thu 25 March, Off' })).toBeOnTheScreen();
});

test('offers no shift choice for a preset that mixes days and nights', async () => {
  await renderApp('/planner/calendar');

  await pressControl('radio', /^More/);
  await pressControl('radio', /^8\/6-7\/7/);

  expect(screen.queryByRole('radio', { name: 'Days then nights' })).toBeNull();
});

test('starts a first pattern on the last 1 July', async () => {
  await renderApp('/planner/calendar');

  expect((await saveSwing()).effectiveFromDate).toBe('2026-07-01');
});

test('previews the year of the chosen swing', async () => {
  await renderApp('/planner/calendar');

  await pickDate('First day on shift', '2027-03-01');

  expect(screen.getByText('119 days home')).toBeOnTheScreen();
  expect(screen.getByLabelText('March: 24 Days, 7 Off')).toBeOnTheScreen();
});

test('keeps the shifts and travel days when the preset changes', async () => {
  await renderApp('/planner/calendar');

  await pressControl('radio', 'Nights');
  await pressControl('checkbox', 'First day off');
  await pressControl('radio', /^More/);
  await pressControl('radio', /^9\/5/);

  expect((await saveSwing()).cycleDayCodes).toBe('NNNNNNNNNTOOOO');
});

test('builds a custom swing from blocks', async () => {
  await renderApp('/planner/calendar');

  await pressControl('radio', /^Custom/);
  await pickOption('Days on', '3');
  await pickOption('Days off', '2');
  await pressButton('Add a block');
  await pickOption('Then on', '1');

  expect((await saveSwing()).cycleDayCodes).toBe('DDDOODOO');
});

test('builds a weekly schedule from weekdays', async () => {
  await renderApp('/planner/calendar');

  await pressControl('radio', /^Weekly/);
  await pressControl('checkbox', 'Friday');
  await saveSwing();

  expect(screen.getByRole('button', { name: 'Thu 11 March, Days' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fri 12 March, Off' })).toBeOnTheScreen();
});

test('keeps the last work day of a weekly schedule', async () => {
  await renderApp('/planner/calendar');
  await pressControl('radio', /^Weekly/);

  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await pressControl('checkbox', name);

  expect(screen.getByText('Keep at least one work day.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
});

test('shows the holidays of the chosen region', async () => {
  await renderApp('/planner/calendar');

  await pickOption('Public holidays', 'South Australia');
  await saveSwing();

  expect(screen.getByText('Adelaide Cup Day')).toBeOnTheScreen();
});

test('suggests the holiday region of the time zone', async () => {
  await seedPlannerRecords([
    {
      kind: 'preferences',
      key: 'default',
      data: createPreferences({ timezone: 'Australia/Hobart' }),
    },
  ]);
  await renderApp('/planner/calendar');

  await saveSwing();

  expect(screen.getByText('Eight Hours Day')).toBeOnTheScreen();
});

test('hides the tab bar until the swing is saved', async () => {
  await renderApp('/planner/calendar');
  expect(screen.queryByRole('tab', { name: 'Pay' })).not.toBeOnTheScreen();

  await saveSwing();

  expect(screen.getByRole('tab', { name: 'Pay' })).toBeOnTheScreen();
});

test('leaves the other planner screens reachable without a pattern', async () => {
  await renderApp('/planner/calendar');

  await pressControl('button', 'Open the menu');

  expect(await screen.findByRole('button', { name: /Settings/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { createPatternWrite } from '@/test/support/patterns';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';

const FIRST_PATTERN = createPatternWrite({ effectiveFromDate: '2026-01-01' });
const SECOND_PATTERN = createPatternWrite({
  onDays: 8,
  offDays: 6,
  effectiveFromDate: '2027-03-09',
});

function listStartDates() {
  return Array.from(getPlannerRecords('pattern').keys());
}

test('starts a changed swing today and leaves the earlier one as it was', async () => {
  await seedPlannerRecords([FIRST_PATTERN]);
  await renderApp('/planner/swing');

  await pressButton(/Change my swing/);
  await pressControl('radio', /^8\/6/);
  await pressButton('Save swing');

  expect(await screen.findByText('1 Jan 2026 – 8 Mar 2027')).toBeOnTheScreen();
  expect(getPlannerRecords('pattern').get('2027-03-09')?.cycleDayCodes).toBe('DDDDDDDDOOOOOO');
  expect(getPlannerRecords('pattern').get('2026-01-01')).toEqual(FIRST_PATTERN.data);
});

test('puts the first day on shift on a future start date', async () => {
  await seedPlannerRecords([FIRST_PATTERN]);
  await renderApp('/planner/swing');

  await pressButton(/Change my swing/);
  await pickDate('Starts from', '2027-05-03');

  expect(screen.getByLabelText('First day on shift: Mon 3 May')).toBeOnTheScreen();
});

test('corrects a swing in place', async () => {
  await seedPlannerRecords([FIRST_PATTERN]);
  await renderApp('/planner/swing');

  await pressButton(/Correct this swing/);
  await pickDate('First day on shift', '2027-03-02');
  await pressButton('Save swing');

  expect(Array.from(getPlannerRecords('pattern').values())).toEqual([
    { ...FIRST_PATTERN.data, anchorDate: '2027-03-02' },
  ]);
});

test('moves the start of a swing without leaving a copy', async () => {
  await seedPlannerRecords([FIRST_PATTERN]);
  await renderApp('/planner/swing');

  await pressButton(/Correct this swing/);
  await pickDate('Starts from', '2026-06-01');
  await pressButton('Save swing');

  expect(listStartDates()).toEqual(['2026-06-01']);
});

test('keeps a swing with the same start date when its replacement is cancelled', async () => {
  await seedPlannerRecords([SECOND_PATTERN]);
  await renderApp('/planner/swing');

  await pressButton(/Change my swing/);
  await pressButton('Save swing');
  await pressButton('Cancel');

  expect(getPlannerRecords('pattern').get('2027-03-09')).toEqual(SECOND_PATTERN.data);
});

test('continues the earlier swing when a later one is deleted', async () => {
  await seedPlannerRecords([FIRST_PATTERN, SECOND_PATTERN]);
  await renderApp('/planner/swing');

  await pressButton(/From 9 Mar 2027/);
  await pressButton('Delete this swing');

  expect(await screen.findByText('Since 1 Jan 2026')).toBeOnTheScreen();
});

test('sets up a first swing that fills the tax year', async () => {
  await renderApp('/planner/swing');

  await pressButton('Set up my swing');
  await pressButton('Save swing');

  expect(await screen.findByText('Since 1 Jul 2026')).toBeOnTheScreen();
});

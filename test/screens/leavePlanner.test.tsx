import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { createPatternWrite } from '@/test/support/patterns';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';

async function openLeavePlanner(patternWrite = createPatternWrite()) {
  await seedPlannerRecords([patternWrite]);
  await renderApp('/planner/leave-planner');
}

test('starts with one swing of leave', async () => {
  await openLeavePlanner();

  expect(await screen.findByText('Take 14 days, get 28 at home')).toBeOnTheScreen();
});

test('recalculates for another number of leave days', async () => {
  await openLeavePlanner();

  await pressButton('Decrease leave days');

  expect(screen.getByText('Take 13 days, get 20 at home')).toBeOnTheScreen();
});

test('names the holidays that a break covers', async () => {
  await openLeavePlanner();

  expect(
    await screen.findByText('Home for Good Friday, Easter Sunday, Easter Monday'),
  ).toBeOnTheScreen();
});

test('adds leave to the calendar with one tap', async () => {
  await openLeavePlanner();

  await pressButton('Add to calendar: 22 Mar – 4 Apr');

  expect(await screen.findByText('Leave added: 22 Mar – 4 Apr')).toBeOnTheScreen();
  expect(getPlannerRecords('dayEntry').size).toBe(14);
  expect(getPlannerRecords('dayEntry').get('2027-04-04')?.type).toBe('leave');
});

test('says when the next 12 months have too few on days', async () => {
  await openLeavePlanner(createPatternWrite({ effectiveFromDate: '2030-01-01' }));

  expect(await screen.findByText('Not enough days on')).toBeOnTheScreen();
});

test('offers to set up a swing when there is none', async () => {
  await renderApp('/planner/leave-planner');

  expect(await screen.findByRole('button', { name: 'Set up my swing' })).toBeOnTheScreen();
});

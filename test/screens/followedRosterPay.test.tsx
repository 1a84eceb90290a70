import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import {
  createAbsence,
  FOLLOW_SITE_WRITE,
  mockMembership,
} from '@/test/support/membershipFactories';
import { createPatternWrite } from '@/test/support/patterns';
import { createPayProfileWrite } from '@/test/support/payRecords';
import { seedPlannerRecords } from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';

beforeEach(() =>
  seedPlannerRecords([FOLLOW_SITE_WRITE, createPayProfileWrite({ isLeavePaid: true })]),
);

describe('a week of leave in the site roster', () => {
  const roster = { startDate: '2027-03-01', dayCodes: 'LLLLLLL' };
  const preset = { anchorDate: '2027-03-01', cycleDayCodes: 'DDDDOOO' };

  test("is paid only on the on days of the member's preset", async () => {
    mockMembership({ roster, preset });

    await renderApp('/planner/pay');

    expect(await screen.findByText(/Plus 4 days of paid leave/)).toBeOnTheScreen();
  });

  test("is paid only on the on days of the worker's pattern if there is no preset", async () => {
    mockMembership({ roster, preset: null });
    await seedPlannerRecords([createPatternWrite({ onDays: 5, offDays: 2 })]);

    await renderApp('/planner/pay');

    expect(await screen.findByText(/Plus 5 days of paid leave/)).toBeOnTheScreen();
  });

  test('is not paid without a preset or a pattern', async () => {
    mockMembership({ roster, preset: null });

    await renderApp('/planner/pay');

    expect(await screen.findByText(/7 days of leave can't be counted/)).toBeOnTheScreen();
    expect(screen.queryByText(/of paid leave/)).toBeNull();
  });

  test('leads to adding a swing if there is no preset or pattern', async () => {
    mockMembership({ roster, preset: null });
    const app = await renderApp('/planner/pay');

    await pressButton('Add swing');

    expect(app.getPathname()).toBe('/planner/swing');
  });

  test('is paid in full if it was approved, because approval replaces only on days', async () => {
    const absences = [
      createAbsence({ status: 'approved', startDate: '2027-03-01', endDate: '2027-03-07' }),
    ];
    mockMembership({ roster, preset, absences });

    await renderApp('/planner/pay');

    expect(await screen.findByText(/Plus 7 days of paid leave/)).toBeOnTheScreen();
  });
});

test("without a pattern, an extra swing is as long as the site roster's current one", async () => {
  mockMembership({ roster: { startDate: '2027-03-08', dayCodes: 'NNNNOOO' } });
  await renderApp('/planner/simulate');

  await pressButton('Increase extra swings');

  expect(screen.getByLabelText('Days on: Now 4, Scenario 8, Change +4')).toBeOnTheScreen();
});

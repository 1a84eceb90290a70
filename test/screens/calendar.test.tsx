import { screen } from '@testing-library/react-native';

import { pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { createPatternWrite } from '@/test/support/patterns';
import { seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { createTicketWrite } from '@/test/support/ticketRecords';

beforeEach(() => seedPlannerRecords([createPatternWrite()]));

describe('countdown', () => {
  test('counts down to home while on site', async () => {
    await renderApp('/planner/calendar');

    expect(await screen.findByText('Home Mon 15 Mar')).toBeOnTheScreen();
    expect(screen.getByText('On site · Day 9 of 14')).toBeOnTheScreen();
    expect(screen.getByText('Days · back on site 22 Mar')).toBeOnTheScreen();
  });

  test('counts down to fly-in from midnight on the first day at home', async () => {
    await renderApp('/planner/calendar', { now: new Date('2027-03-14T23:59') });
    await screen.findByText('Home Mon 15 Mar');

    await advanceTime(120_000);

    expect(screen.getByText('Fly in Mon 22 Mar')).toBeOnTheScreen();
    expect(screen.getByText('R&R · Day 1 of 7')).toBeOnTheScreen();
  });
});

describe('month view', () => {
  test('marks a public holiday', async () => {
    await renderApp('/planner/calendar');

    expect(await screen.findByLabelText('Fri 26 March, Days, Good Friday')).toBeOnTheScreen();
  });

  test('marks and names a ticket that expires', async () => {
    await seedPlannerRecords([
      createTicketWrite('ticket-1', { name: 'CPR', expiryDate: '2027-03-18' }),
    ]);
    await renderApp('/planner/calendar');

    expect(await screen.findByLabelText('Thu 18 March, Off, ticket expires')).toBeOnTheScreen();
    expect(screen.getByText('CPR expires')).toBeOnTheScreen();
  });

  test('moves to the next month', async () => {
    await renderApp('/planner/calendar');

    await pressButton('Next month');

    expect(screen.getByLabelText('Mon 5 April, Off')).toBeOnTheScreen();
  });

  test('returns to today from another month', async () => {
    await renderApp('/planner/calendar?month=2028-06');

    await pressButton('Today');

    expect(screen.getByLabelText('Tue 9 March, Days, today')).toBeOnTheScreen();
  });

  test('stops at the last supported month', async () => {
    await renderApp('/planner/calendar?month=2150-01');

    expect(await screen.findByRole('heading', { name: 'December 2099' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('year view', () => {
  test('totals the days on site and off', async () => {
    await renderApp('/planner/calendar');

    await pressControl('tab', 'Year');

    expect(screen.getByText('246')).toBeOnTheScreen();
    expect(screen.getByText('119')).toBeOnTheScreen();
  });

  test('opens a month', async () => {
    await renderApp('/planner/calendar');
    await pressControl('tab', 'Year');

    await pressButton('Next year');
    await pressButton(/^July: /);

    expect(screen.getByRole('heading', { name: 'July 2028' })).toBeOnTheScreen();
  });
});

describe('Am I home on…?', () => {
  beforeEach(async () => {
    await renderApp('/planner/calendar');
    await pressButton('Am I home on…?');
  });

  test('answers for a picked date', async () => {
    await pickDate('Date', '2027-04-06');

    expect(screen.getByText('Yes, home')).toBeOnTheScreen();
    expect(screen.getByText('Fly in Mon 12 Apr')).toBeOnTheScreen();
  });

  test('answers for Easter from its shortcut', async () => {
    await pressButton(/Sun 28 Mar 2027/);

    expect(screen.getByText('No, on days')).toBeOnTheScreen();
    expect(screen.getByText('Home Mon 5 Apr')).toBeOnTheScreen();
  });

  test('shows Christmas on the calendar', async () => {
    await pressButton(/Christmas/);
    await pressButton('Show on calendar');

    expect(screen.getByRole('heading', { name: 'December 2027' })).toBeOnTheScreen();
  });
});

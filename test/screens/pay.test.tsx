import { fireEventAsync, screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { setOnline } from '@/test/support/apiMock';
import { fillField, pickOption, pressButton, pressControl } from '@/test/support/interactions';
import { createDayEntryWrite, createPatternWrite } from '@/test/support/patterns';
import { createPayProfile, createPayProfileWrite } from '@/test/support/payRecords';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';
import type { PayProfile } from '@/types/planner';

// 183 on days in 2026–27, of which 17 are in July.
const PATTERN_WRITE = createPatternWrite({ offDays: 14, anchorDate: '2026-07-01' });
const SCENARIO = { name: 'Pay rise', rateDelta: 100, extraSwings: 0, unpaidDays: 0 };

async function openPay(profile: Partial<PayProfile> = {}, path = '/planner/pay') {
  await seedPlannerRecords([PATTERN_WRITE, createPayProfileWrite(profile)]);
  await renderApp(path);
}

function getSavedProfile() {
  return getPlannerRecords('payProfile').get('default');
}

async function tapFirstBar() {
  await fireEventAsync(screen.getByTestId('bar-chart'), 'layout', {
    nativeEvent: { layout: { width: 358 } },
  });
  const { x, y } = screen.UNSAFE_getAllByType(Rect).find(({ props }) => props.opacity)!.props;
  const [touchSurface] = screen
    .getByTestId('bar-chart')
    .findAll(({ props }) => props.onResponderRelease);
  await fireEventAsync(touchSurface, 'responderRelease', {
    preventDefault: () => {},
    nativeEvent: { locationX: x + 5, locationY: y + 5 },
  });
}

describe('Pay', () => {
  test('a first rate, typed offline as people write it, produces a forecast', async () => {
    await seedPlannerRecords([PATTERN_WRITE]);
    await renderApp('/planner/pay');
    await setOnline(false);

    await pressButton('Add my rate');
    await fillField('Day rate ($)', '$1,050.50');
    await fillField('Super (%)', '11.5%');
    await pressButton('Save rates');

    expect(await screen.findByText('183 days on site at $1,050.50 a day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Super at 11.5%, on top $22,108')).toBeOnTheScreen();
  });

  test('the year is labelled as an estimate and has a line for each non-zero tax part', async () => {
    await openPay();

    expect(await screen.findByText('2026–27 · Estimate')).toBeOnTheScreen();
    expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
      'Gross $183,000',
      'Income tax −$48,780',
      'Medicare levy −$3,660',
      'Take-home $130,560',
      'Super at 12%, on top $21,960',
      'Savings at 10% $13,056',
    ]);
  });

  test('the rounded lines add up when tax ends in 50 cents', async () => {
    await openPay({ dayRate: 950 });

    expect(await screen.findByLabelText('Gross $173,850')).toBeOnTheScreen();
    expect(screen.getByLabelText('Income tax −$45,394')).toBeOnTheScreen();
    expect(screen.getByLabelText('Medicare levy −$3,477')).toBeOnTheScreen();
    expect(screen.getByLabelText('Take-home $124,979')).toBeOnTheScreen();
  });

  test('a rate without a swing leads to setting one', async () => {
    await seedPlannerRecords([createPayProfileWrite()]);
    const app = await renderApp('/planner/pay');

    await pressButton('Set my swing');

    expect(app.getPathname()).toBe('/planner/swing');
  });

  test('the summary names the paid days that are not on site', async () => {
    await seedPlannerRecords([
      createDayEntryWrite('2026-07-01', { type: 'leave' }),
      createDayEntryWrite('2026-07-15', { type: 'travel' }),
    ]);
    await openPay({ travelRate: 200, isLeavePaid: true });

    expect(await screen.findByText(/Plus 1 travel day and 1 day of paid leave/)).toBeOnTheScreen();
  });

  test('tapping a bar shows that month', async () => {
    await openPay();

    await tapFirstBar();

    expect(screen.getByText('July 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gross $17,000')).toBeOnTheScreen();
  });

  test('the table has every figure of a month', async () => {
    await openPay();

    expect(await screen.findByRole('row', { name: /^Jul/ })).toHaveAccessibleName(
      'Jul: Gross 17,000, Tax 4,871, Take-home 12,129, Super 2,040, Savings 1,213',
    );
  });

  test('a refused rate names its range and changes nothing', async () => {
    await openPay();

    await pressButton('Edit rates');
    await fillField('Day rate ($)', '12,000');
    await pressButton('Save rates');

    expect(await screen.findByText('Enter an amount from $0 to $10,000.')).toBeOnTheScreen();
    expect(getSavedProfile()?.dayRate).toBe(1000);
  });

  test('an hourly rate is paid for the usual shift', async () => {
    await openPay();

    await pressButton('Edit rates');
    await pressControl('radio', 'Hourly');
    await fillField('Hourly rate ($)', '50');
    await pressButton('Save rates');

    expect(await screen.findByLabelText('Gross $109,800')).toBeOnTheScreen();
  });

  test('an edited tax bracket changes income tax', async () => {
    await openPay();

    await pressButton('Edit rates');
    await fireEventAsync(screen.getByLabelText('Use my own tax brackets'), 'valueChange', true);
    await fillField('Bracket 1 rate (%)', '10');
    await pressButton('Save rates');

    expect(await screen.findByLabelText('Income tax −$50,600')).toBeOnTheScreen();
  });

  test('a year after the tax table says whose figures it uses', async () => {
    await openPay();

    await pressButton('Edit rates');
    await pickOption('Tax year', '2028–29');
    await pressButton('Save rates');

    expect(await screen.findByText(/for 2028–29 yet, so this uses 2027–28/)).toBeOnTheScreen();
  });

  test('an ended tax year offers the current one', async () => {
    await openPay({ taxYear: 2026 });

    await pressButton('Show 2026–27');

    expect(await screen.findByText('2026–27 · Estimate')).toBeOnTheScreen();
  });
});

describe('Simulate', () => {
  test('a rate change shows its difference as it is typed', async () => {
    await openPay({}, '/planner/simulate');

    await fillField('Day rate change ($)', '+100');

    expect(
      screen.getByLabelText('Gross: Now $183,000, Scenario $201,300, Change +$18,300'),
    ).toBeOnTheScreen();
  });

  test('extra swings and unpaid leave change the days on', async () => {
    await openPay({}, '/planner/simulate');

    await pressButton('Increase extra swings');
    await fillField('Unpaid leave', '4');

    expect(screen.getByLabelText('Days on: Now 183, Scenario 193, Change +10')).toBeOnTheScreen();
  });

  test('a refused change names its range and cannot be saved', async () => {
    await openPay({}, '/planner/simulate');

    await fillField('Day rate change ($)', '-2000');

    expect(screen.getByText('Enter a change from −$1,000 to +$9,000.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('saving a named scenario leaves the base profile alone', async () => {
    await openPay({}, '/planner/simulate');

    await fillField('Day rate change ($)', '100');
    await pressButton('Save');
    await fillField('Name', 'Pay rise');
    await pressButton('Save scenario');
    await screen.findByText('Pay rise saved');

    expect([...getPlannerRecords('scenario').values()]).toEqual([SCENARIO]);
    expect(getSavedProfile()).toEqual(createPayProfile());
  });

  test('a scenario is named after its changes unless the user types a name', async () => {
    await openPay({}, '/planner/simulate');

    await fillField('Day rate change ($)', '100');
    await pressButton('Save');
    await pressButton('Save scenario');

    expect(await screen.findByText('+$100 a day saved')).toBeOnTheScreen();
  });

  test('tapping a saved scenario loads it', async () => {
    await seedPlannerRecords([{ kind: 'scenario', key: 'scenario-1', data: SCENARIO }]);
    await openPay({}, '/planner/simulate');

    await pressButton(/^Pay rise/);

    expect(screen.getByLabelText('Day rate change ($)')).toHaveDisplayValue('+100');
  });

  test('Back asks before it drops an unsaved scenario', async () => {
    await openPay({}, '/planner/simulate');
    await fillField('Day rate change ($)', '100');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Back leaves a saved scenario without asking', async () => {
    await seedPlannerRecords([{ kind: 'scenario', key: 'scenario-1', data: SCENARIO }]);
    await openPay({}, '/planner/simulate');
    await pressButton(/^Pay rise/);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Edit rates' })).toBeOnTheScreen();
  });

  test('deleting a saved scenario removes it', async () => {
    await seedPlannerRecords([{ kind: 'scenario', key: 'scenario-1', data: SCENARIO }]);
    await openPay({}, '/planner/simulate');

    await pressButton('Delete Pay rise');
    await screen.findByText('Pay rise deleted');

    expect(getPlannerRecords('scenario').size).toBe(0);
  });
});

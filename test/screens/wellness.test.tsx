import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setOnline } from '@/test/support/apiMock';
import { clearHaptics, countHaptics } from '@/test/support/haptics';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import { createPatternWrite } from '@/test/support/patterns';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { PlannerWrite } from '@/types/planner';

const HABIT_WRITES: PlannerWrite[] = [
  {
    kind: 'habit',
    key: 'gym',
    data: { name: 'Gym', targetPerWeek: 7, createdAt: '2027-01-01T00:00:00Z' },
  },
  { kind: 'habitLog', key: 'gym:2027-03-08', data: { done: true } },
];

function createCheckInWrite(date: string): PlannerWrite {
  return { kind: 'wellbeingLog', key: date, data: { sleepHours: 6, mood: 3, fatigue: 4 } };
}

async function openWellness(writes: PlannerWrite[] = [], path = '/planner/wellness') {
  await seedPlannerRecords([createPatternWrite(), ...writes]);
  await renderApp(path);
}

async function pickRating(label: string, rating: number) {
  const ratingGroup = within(await screen.findByLabelText(label));
  await fireEventAsync.press(ratingGroup.getByRole('radio', { name: String(rating) }));
  await advanceTime(0);
}

describe('check-in', () => {
  test('sleep, mood and fatigue save without signal and show the score', async () => {
    await openWellness();
    await setOnline(false);

    await pressButton('Increase sleep');
    await pickRating('Mood', 4);
    await pickRating('Fatigue', 3);

    expect(screen.getByText('Score 73')).toBeOnTheScreen();
    expect(getPlannerRecords('wellbeingLog').get('2027-03-09')).toEqual({
      sleepHours: 7.5,
      mood: 4,
      fatigue: 3,
    });
  });

  test('nothing is saved until both ratings are picked', async () => {
    await openWellness();

    await pickRating('Mood', 4);

    expect(getPlannerRecords('wellbeingLog').size).toBe(0);
  });

  test.each([
    ['Fatigue', 'Average fatigue: day 2, 4.0'],
    ['Sleep', 'Average hours of sleep: day 2, 6.0'],
  ])('the chart shows %s by day of swing', async (tabName, expectedDescription) => {
    await openWellness([createCheckInWrite('2027-03-02')]);

    await pressControl('tab', tabName);
    await fireEventAsync(screen.getByTestId('bar-chart'), 'layout', {
      nativeEvent: { layout: { width: 358 } },
    });

    expect(screen.getByLabelText(expectedDescription)).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('check-ins are listed newest first with their scores', async () => {
    await openWellness([createCheckInWrite('2027-03-02'), createCheckInWrite('2027-03-05')]);

    await pressButton(/Check-in history/);

    const [firstRow] = await screen.findAllByRole('button', { name: /Mar 2027/ });
    expect(firstRow).toHaveTextContent(/Fri 5 Mar 2027.*Score 50/);
  });

  test('Add a day fills in the latest missed day', async () => {
    await openWellness([createCheckInWrite('2027-03-09')], '/planner/check-ins');

    await pressButton('Add a day');
    await pickRating('Mood', 2);
    await pickRating('Fatigue', 5);

    expect(getPlannerRecords('wellbeingLog').get('2027-03-08')).toEqual({
      sleepHours: 7,
      mood: 2,
      fatigue: 5,
    });
  });

  test('a check-in can be deleted', async () => {
    await openWellness([createCheckInWrite('2027-03-05')], '/planner/check-ins');

    await pressButton(/Fri 5 Mar 2027/);
    await pressButton('Delete');

    expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
  });
});

describe('habits', () => {
  test('a habit is added with a name and a target', async () => {
    await openWellness();

    await pressButton('Add habit');
    await fillField('Name', 'Swim');
    await pickRating('Days a week', 3);
    await pressButton('Save habit');

    expect(await screen.findByRole('button', { name: /Swim/ })).toHaveTextContent(/3 a week/);
  });

  test('a habit needs a name', async () => {
    await openWellness();

    await pressButton('Add habit');
    await pressButton('Save habit');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('ticking today extends the streak with a haptic', async () => {
    await openWellness(HABIT_WRITES);
    clearHaptics();

    await pressControl('checkbox', 'Gym done today');

    expect(await screen.findByText('Every day · 2 day streak')).toBeOnTheScreen();
    expect(countHaptics('success')).toBe(1);
  });

  test.each([
    ['ticked', 'Sun 7 Mar', 'gym:2027-03-07', true],
    ['unticked', 'Mon 8 Mar', 'gym:2027-03-08', false],
  ])('a past day can be %s', async (_action, dayName, logKey, expectedDone) => {
    await openWellness(HABIT_WRITES);

    await pressButton(/^Gym/);
    await pressControl('checkbox', dayName);
    await advanceTime(0);

    expect(getPlannerRecords('habitLog').get(logKey)).toEqual({ done: expectedDone });
  });

  test('a future day cannot be ticked', async () => {
    await openWellness(HABIT_WRITES);

    await pressButton(/^Gym/);

    expect(screen.getByRole('checkbox', { name: 'Wed 10 Mar' })).toBeDisabled();
  });

  test('editing the target keeps the ticks', async () => {
    await openWellness(HABIT_WRITES);

    await pressButton(/^Gym/);
    await pressButton('Edit habit');
    await pickRating('Days a week', 1);
    await pressButton('Save habit');

    expect(await screen.findByText('1 a week · 1 week streak')).toBeOnTheScreen();
  });

  test('deleting a habit deletes its ticks', async () => {
    await openWellness(HABIT_WRITES);

    await pressButton(/^Gym/);
    await pressButton('Delete');
    await pressButton('Delete habit');
    await screen.findByText('Start your first habit');

    expect(getPlannerRecords('habitLog').size).toBe(0);
  });
});

test.each([
  [/Call Lifeline/, 'tel:131114'],
  [/Text Lifeline/, 'sms:0477131114'],
])('the help line %s opens %s', async (buttonName, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openWellness();

  await pressButton(/Need to talk/);
  await pressButton(buttonName);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

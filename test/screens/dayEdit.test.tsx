import { fireEventAsync, screen } from '@testing-library/react-native';

import { fillField, pickDate, pressButton, pressControl } from '@/test/support/interactions';
import { createDayEntryWrite, createPatternWrite } from '@/test/support/patterns';
import { getPlannerRecords, seedPlannerRecords } from '@/test/support/plannerRecords';
import { renderApp } from '@/test/support/renderApp';
import type { PlannerWrite } from '@/types/planner';

async function openMarch10(...entryWrites: PlannerWrite[]) {
  await seedPlannerRecords([createPatternWrite(), ...entryWrites]);
  await renderApp('/planner/calendar');
  await pressButton(/^Wed 10 March/);
}

function getEntry(date: string) {
  return getPlannerRecords('dayEntry').get(date);
}

test("names the day's position in the pattern", async () => {
  await openMarch10(createDayEntryWrite('2027-03-10', { type: 'leave' }));

  expect(screen.getByText('Your pattern: Days, day 10 of 14')).toBeOnTheScreen();
});

test('saves the type, shift, hours and note', async () => {
  await openMarch10();

  await pressControl('radio', 'Nights');
  await fillField('Hours', '10.5');
  await fillField('Note', ' Shutdown ');
  await pressButton('Save');

  expect(await screen.findByLabelText('Wed 10 March, Nights, has a note')).toBeOnTheScreen();
  expect(getEntry('2027-03-10')).toEqual({
    type: 'on',
    shiftType: 'night',
    hours: 10.5,
    note: 'Shutdown',
  });
});

test('stores no type for a day that only gets a note', async () => {
  await openMarch10();

  await fillField('Note', 'Call home');
  await pressButton('Save');

  expect(getEntry('2027-03-10')).toMatchObject({ type: null, note: 'Call home' });
});

test("deletes an entry that is set to its pattern's type", async () => {
  await openMarch10(createDayEntryWrite('2027-03-10', { type: 'sick' }));

  await pressControl('radio', 'Days');
  await pressButton('Save');

  expect(getPlannerRecords('dayEntry').size).toBe(0);
});

test('sets the type of a range and keeps the notes in it', async () => {
  await openMarch10(createDayEntryWrite('2027-03-12', { note: 'Payday' }));

  await pressControl('radio', 'Leave');
  await pickDate('Until', '2027-03-12');
  await pressButton('Save 3 days');

  expect(screen.getAllByLabelText(/March, Leave/)).toHaveLength(3);
  expect(getEntry('2027-03-12')?.note).toBe('Payday');
});

test('skips the off days of a range on request', async () => {
  await openMarch10();

  await pressControl('radio', 'Leave');
  await pickDate('Until', '2027-03-22');
  await fireEventAsync(screen.getByLabelText('Skip my days off'), 'valueChange', true);
  await pressButton('Save 6 days');

  expect(screen.getByLabelText('Sun 21 March, Off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mon 22 March, Leave')).toBeOnTheScreen();
});

test('returns a day to the pattern', async () => {
  await openMarch10(createDayEntryWrite('2027-03-10', { type: 'sick', note: 'Flu' }));

  await pressButton('Back to pattern');

  expect(await screen.findByLabelText('Wed 10 March, Days')).toBeOnTheScreen();
});

test('restores a reset day with Undo', async () => {
  await openMarch10(createDayEntryWrite('2027-03-10', { type: 'sick', note: 'Flu' }));
  await pressButton('Back to pattern');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Wed 10 March, Sick, has a note')).toBeOnTheScreen();
});

test.each([
  ['Hours', 'Enter 0 to 24.', '25'],
  ['Note', 'Use 2,000 characters or fewer.', 'x'.repeat(2001)],
])('marks a refused %s field and saves nothing', async (label, expectedMessage, text) => {
  await openMarch10();

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getPlannerRecords('dayEntry').size).toBe(0);
});

test('asks before it discards a typed note', async () => {
  await openMarch10();
  await fillField('Note', 'Call home');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call home');
});

test("keeps each day's type when only a note is added to a range", async () => {
  await openMarch10();

  await pickDate('Until', '2027-03-15');
  await fillField('Note', 'Shutdown');
  await pressButton('Save 6 days');

  expect(getEntry('2027-03-15')).toMatchObject({ type: null, note: 'Shutdown' });
});

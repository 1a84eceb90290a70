import { screen } from '@testing-library/react-native';

import { evictQueryCache } from '@/services/storage/queryPersister';
import { mockApi, setOnline } from '@/test/support/apiMock';
import { pressButton } from '@/test/support/interactions';
import {
  createShiftQuestion,
  FOLLOW_SITE_WRITE,
  mockMembership,
  ROSTER_CHANGE,
} from '@/test/support/membershipFactories';
import { createDayEntryWrite, createPatternWrite } from '@/test/support/patterns';
import { seedPlannerRecords } from '@/test/support/plannerRecords';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import type { Membership } from '@/types/memberships';

async function openFollowedCalendar(fields: Partial<Membership> = {}) {
  mockMembership(fields);
  await seedPlannerRecords([createPatternWrite(), FOLLOW_SITE_WRITE]);
  await renderApp('/planner/calendar');
  await screen.findByLabelText('Mon 8 March, Nights');
}

test('uses the pattern on days that the site has not rostered', async () => {
  await openFollowedCalendar();

  expect(screen.getByLabelText('Sun 7 March, Days')).toBeOnTheScreen();
});

test('lets a worker with no pattern follow the roster from onboarding', async () => {
  mockMembership();
  await renderApp('/planner/calendar');

  await pressButton('Follow it');

  expect(await screen.findByLabelText('Wed 10 March, Nights')).toBeOnTheScreen();
});

test('keeps the roster for an offline start four weeks later, without the query cache', async () => {
  await openFollowedCalendar({ roster: { startDate: '2027-03-08', dayCodes: 'N'.repeat(40) } });
  await setOnline(false);
  await screen.unmountAsync();
  await evictQueryCache('user-1');

  await renderApp('/planner/calendar', { now: new Date('2027-04-07T08:00') });

  expect(await screen.findByLabelText('Thu 8 April, Nights')).toBeOnTheScreen();
});

test('returns to the pattern when the membership ends', async () => {
  await openFollowedCalendar();
  mockApi('GET /memberships', { memberships: [] });

  await advanceTime(61_000);

  expect(await screen.findByLabelText('Mon 8 March, Days')).toBeOnTheScreen();
});

test('marks an edit that disagrees with the site', async () => {
  await seedPlannerRecords([createDayEntryWrite('2027-03-10', { type: 'off' })]);

  await openFollowedCalendar();

  expect(screen.getByLabelText('Wed 10 March, Off, differs from site')).toBeOnTheScreen();
});

test('marks and lists a day that a publish changed', async () => {
  await openFollowedCalendar({ rosterChanges: [ROSTER_CHANGE] });
  expect(screen.getByLabelText('Thu 11 March, Nights, changed by site')).toBeOnTheScreen();

  await pressButton('See which');

  expect(screen.getByText('Off to Nights')).toBeOnTheScreen();
});

test('clears the mark once the changes are dismissed', async () => {
  await openFollowedCalendar({ rosterChanges: [ROSTER_CHANGE] });

  await pressButton('See which');
  await pressButton('Got it');

  expect(await screen.findByLabelText('Thu 11 March, Nights')).toBeOnTheScreen();
});

test.each([
  ['attendance', 'Are you coming in?'],
  ['offer', 'Can you cover a shift?'],
] as const)('shows a pending %s question', async (kind, expectedTitle) => {
  await openFollowedCalendar({ questions: [createShiftQuestion({ kind })] });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createErrorResponse, mockApi, setOnline } from '@/test/support/apiMock';
import {
  createAttendance,
  createAttendanceEntry,
  createBackfill,
  createGap,
} from '@/test/support/attendanceFactories';
import { createSite } from '@/test/support/factories';
import { fillField, pressButton, pressControl } from '@/test/support/interactions';
import { createAbsence } from '@/test/support/membershipFactories';
import { renderApp } from '@/test/support/renderApp';
import { createMember } from '@/test/support/siteFactories';
import type { CrewAbsence, CrewAbsenceList, LeaveImpact } from '@/types/absences';
import type { AccessLevel } from '@/types/sites';

const ABSENCE_PATH = '/sites/site-1/absences/absence-1';
const IMPACT: LeaveImpact = {
  dayCodes: 'DO',
  headcounts: [11, 9],
  otherPendingCount: 2,
  headcountsIfAllApproved: [10, 7],
  shortfallMessages: ['Down to 11 on site.'],
  othersAway: [{ ...createAbsence({ status: 'approved' }), member: createMember('Hana Lee') }],
  othersAwayCount: 1,
};

async function openLeave(
  fields: Partial<CrewAbsence> = {},
  accessLevel: AccessLevel = 'superintendent',
) {
  const absence = {
    ...createAbsence(),
    member: createMember('Bree Walsh'),
    recommendation: null,
    recommendedByName: null,
    recommendationNote: '',
    ...fields,
  };
  // The server reports no shortfall to a supervisor.
  const impact = accessLevel === 'supervisor' ? { ...IMPACT, shortfallMessages: [] } : IMPACT;
  const list: CrewAbsenceList = {
    absences: [absence],
    impacts: absence.status === 'pending' ? { [absence.id]: impact } : {},
    ownMemberId: null,
  };
  mockApi('GET /sites', { sites: [createSite({ accessLevel })] });
  mockApi('GET /sites/site-1/absences', list);
  mockApi('GET /sites/site-1/members', { members: [createMember('Nia Owens')], ticketNames: [] });
  await renderApp('/roster/leave');
}

test('shows the effect on headcount and who else is away', async () => {
  await openLeave();

  await pressButton('Review');

  expect(screen.getByText(/the site is down to 11/)).toBeOnTheScreen();
  expect(screen.getByText('Down to 11 on site.')).toBeOnTheScreen();
  expect(screen.getByText('Hana Lee')).toBeOnTheScreen();
});

test('warns of other waiting requests for the same days', async () => {
  await openLeave();

  await pressButton('Review');

  expect(
    screen.getByText(
      '2 other requests are waiting for these days. With all approved, the site is down to 10.',
    ),
  ).toBeOnTheScreen();
});

test('declines with a note', async () => {
  const requests = mockApi(`POST ${ABSENCE_PATH}/decision`);
  await openLeave();

  await pressButton('Review');
  await fillField('Note (optional)', 'Shutdown week');
  await pressButton('Decline');

  expect(await screen.findByText('Leave declined for Bree Walsh')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ verdict: 'decline', note: 'Shutdown week' });
});

test('keeps the note when a decision is refused', async () => {
  mockApi(`POST ${ABSENCE_PATH}/decision`, createErrorResponse(409, 'Already withdrawn.'));
  await openLeave();

  await pressButton('Review');
  await fillField('Note (optional)', 'Enjoy');
  await pressButton('Approve');

  expect(await screen.findByText('Already withdrawn.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Enjoy')).toBeOnTheScreen();
});

test('lets a supervisor recommend', async () => {
  mockApi(`PUT ${ABSENCE_PATH}/recommendation`);
  await openLeave({}, 'supervisor');

  await pressButton('Review');
  await pressButton('Recommend');

  expect(await screen.findByText('Leave recommended for Bree Walsh')).toBeOnTheScreen();
});

test('does not ask a supervisor to review a request again', async () => {
  await openLeave({ recommendation: 'approve', recommendedByName: 'Alex Tan' }, 'supervisor');

  expect(await screen.findByText('Recommended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).not.toBeOnTheScreen();
});

test('leads from a sick report to cover for its first shift', async () => {
  const gap = createGap({ memberId: createMember('Bree Walsh').id, date: '2027-03-10' });
  mockApi('GET /sites/site-1/backfill/gaps', { gaps: [gap] });
  mockApi('GET /sites/site-1/backfill/gaps/gap-1', createBackfill({ gap }));
  await openLeave({ kind: 'sick', status: 'approved' });

  await pressButton(/Bree Walsh/);
  await pressButton('Find cover for 1 shift');

  expect(await screen.findByText('Cover for Bree Walsh')).toBeOnTheScreen();
});

test('disables decisions offline', async () => {
  await openLeave();
  await pressButton('Review');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test.each([
  ['Cancel sick report', 'Cancel it', false],
  ['Back at work from today', 'End it', true],
])('"%s" puts the member back on the roster', async (label, confirmLabel, keepsPastDays) => {
  const requests = mockApi(`POST ${ABSENCE_PATH}/cancellation`);
  await openLeave({ kind: 'sick', status: 'approved', startDate: '2027-03-08' });

  await pressButton(/Bree Walsh/);
  await pressButton(label);
  await pressButton(confirmLabel);

  expect(await screen.findByText('Bree Walsh is back on the roster')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ keepsPastDays });
});

test('tells a supervisor who can cancel approved leave', async () => {
  await openLeave({ status: 'approved' }, 'supervisor');

  await pressButton(/Bree Walsh/);

  expect(screen.getByText('Only a superintendent can cancel this.')).toBeOnTheScreen();
});

test('filters by counter', async () => {
  await openLeave();

  await pressControl('checkbox', '0 Away now');

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test('records sickness for a member without an account', async () => {
  const requests = mockApi('POST /sites/site-1/absences', createAbsence());
  await openLeave();

  await pressButton('Record leave or sickness');
  await pressControl('radio', 'Sick');
  await pressButton(/^Who: /);
  await pressButton(/Nia Owens/);
  await pressButton('Save time off');

  expect(await screen.findByText('Time off recorded for Nia Owens')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({
    memberId: 'nia',
    kind: 'sick',
    startDate: '2027-03-09',
    endDate: '2027-03-09',
    note: '',
  });
});

test('asks who is away before it records', async () => {
  await openLeave();

  await pressButton('Record leave or sickness');
  await pressButton('Save time off');

  expect(await screen.findByText('Pick who is away.')).toBeOnTheScreen();
});

test('extends a no-show on Attendance to the rest of the swing', async () => {
  const requests = mockApi('POST /sites/site-1/absences/rest-of-swing', createAbsence());
  const entry = createAttendanceEntry('Bree Walsh', { status: 'noshow' });
  mockApi('GET /sites', { sites: [createSite()] });
  mockApi('GET /sites/site-1/attendance', createAttendance([entry]));
  await renderApp('/roster/attendance');

  await pressButton(/Bree Walsh/);
  await pressButton('Rest of swing');
  await pressButton('Open the gaps');

  expect(await screen.findByText('Bree Walsh is off until Thu 11 Mar')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ memberId: 'Bree Walsh', date: '2027-03-09' });
});

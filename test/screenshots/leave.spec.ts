import { callApi, createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { createRosteredSite, openGap } from '@/test/e2e/support/attendance';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFollowingWorker } from '@/test/e2e/support/memberships';
import { publishRoster } from '@/test/e2e/support/rosters';
import { createLinkedAccount, createSiteWithMembers } from '@/test/e2e/support/sites';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

test('my crew', async ({ page, context }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/my-crew');
  await expect(page.getByText('Follow site roster')).toBeVisible();
  await captureScreen(page, 'my-crew');

  await page.getByRole('button', { name: /Declined/ }).click();
  await captureScreen(page, 'my-crew-decision');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByText('Join another site').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-crew-tickets');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Report sick' }).click();
  await captureScreen(page, 'my-crew-report-sick');

  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('Not sent yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-crew-offline');
});

test('my crew: error and no site', async ({ page }) => {
  await page.route('**/memberships', (route) => route.fulfill({ status: 500, json: {} }));
  await openApp(page, await createAccount(), '/planner/my-crew');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'my-crew-error');

  await page.unroute('**/memberships');
  await page.reload();
  await expect(page.getByLabel('Invitation link')).toBeVisible();
  await captureScreen(page, 'my-crew-empty');
});

test('cover offer before onboarding', async ({ page }) => {
  const { session, site, rosteredMember, offDutyMembers } = await createRosteredSite();
  const workerSession = await createLinkedAccount(session, site, offDutyMembers[0]);
  const gap = await openGap(session, site, rosteredMember);
  await callApi(session, `POST /sites/${site.id}/backfill/offers`, { gapId: gap.id });

  await openApp(page, workerSession, '/planner/calendar');

  await expect(page.getByText('Can you cover a shift?')).toBeVisible();
  await captureScreen(page, 'linked-offer');
});

test('calendar with site changes', async ({ page }) => {
  const { ownerSession, workerSession, site, todayCell } = await createFollowingWorker();
  await publishRoster(ownerSession, site.id, [{ ...todayCell, dayCodes: 'NNTO' }]);
  await callApi(ownerSession, `POST /sites/${site.id}/attendance/send`, { date: site.today });
  await openApp(page, workerSession, '/planner/calendar');
  await expect(page.getByText('Are you coming in?')).toBeVisible();
  await captureScreen(page, 'linked-calendar');

  await page.getByRole('button', { name: 'See which' }).click();
  await captureScreen(page, 'linked-changes');
  await page.getByRole('button', { name: 'Got it' }).click();

  await page.getByRole('button', { name: ', today' }).click();
  await page.getByRole('radio', { name: 'Sick' }).click();
  await page.getByRole('switch', { name: 'Tell my site' }).click();
  await captureScreen(page, 'linked-day-edit');
});

test('leave', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/leave');
  await expect(page.getByText('2 requests waiting')).toBeVisible();
  await captureScreen(page, 'crew-leave');

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'crew-leave-decision');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: /Will Harper/ }).click();
  await captureScreen(page, 'crew-leave-sick');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: 'Record leave or sickness' }).click();
  await page.getByRole('button', { name: 'Save time off' }).click();
  await captureScreen(page, 'crew-leave-record');
});

test('leave as a supervisor, offline', async ({ page, context }) => {
  await openApp(page, await signInSeedUser('supervisor'), '/roster/leave');
  await page.getByRole('button', { name: /Dev Patel/ }).click();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Recommend', exact: true })).toBeDisabled();
  await captureScreen(page, 'crew-leave-supervisor');
});

test('leave and absence report of a new site', async ({ page }) => {
  const { session } = await createSiteWithMembers([]);
  await openApp(page, session, '/roster/leave');
  await expect(page.getByText('No leave yet')).toBeVisible();
  await captureScreen(page, 'crew-leave-empty');

  await page.goto('/roster/absence-report');
  await expect(page.getByText('No shifts yet')).toBeVisible();
  await captureScreen(page, 'absence-report-empty');
});

const LOADING_SCREENS = [
  { name: 'my-crew', path: '/planner/my-crew', apiPattern: '**/memberships' },
  { name: 'crew-leave', path: '/roster/leave', apiPattern: '**/sites/*/absences' },
  {
    name: 'absence-report',
    path: '/roster/absence-report',
    apiPattern: '**/sites/*/absence-report*',
  },
];

for (const { name, path, apiPattern } of LOADING_SCREENS) {
  test(`${name}: loading`, async ({ page }) => {
    await page.route(apiPattern, () => {});
    await openApp(page, await signInSeedUser('superintendent'), path);
    await expect(page.getByRole('heading', { name: /My crew|Leave|Absence report/ })).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });
}

test('long names', async ({ page, openDevice }) => {
  const { session, site, members } = await createSiteWithMembers([
    {
      name: 'Maximilian Featherstonehaugh-Brown',
      role: 'Heavy Diesel Mechanic and Leading Hand',
      crewName: 'Processing plant shutdown crew',
    },
  ]);
  const memberId = members[0].id;
  await callApi(session, `PATCH /sites/${site.id}`, {
    name: 'Mount Whaleback Eastern Ridge Iron Ore Operations',
    attendanceMode: 'manual',
  });
  const workerSession = await createLinkedAccount(session, site, members[0]);
  await publishRoster(session, site.id, [{ memberId, startDate: site.today, dayCodes: 'D' }]);
  const workerPage = await openDevice();
  await openApp(workerPage, workerSession, '/planner/my-crew');
  await workerPage.getByRole('button', { name: 'Request leave' }).click();
  await workerPage.getByRole('button', { name: 'Send request' }).click();
  await expect(workerPage.getByText('Waiting', { exact: true })).toBeVisible();
  await captureScreen(workerPage, 'my-crew-long-names');

  await openApp(page, session, '/roster/leave');
  await expect(page.getByText('1 request waiting')).toBeVisible();
  await captureScreen(page, 'crew-leave-long-names');

  await page.goto('/roster/absence-report');
  await page.getByRole('button', { name: 'Show figures: By crew' }).click();
  await captureScreen(page, 'absence-report-long-names');
});

test('absence report', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/absence-report');
  await expect(page.getByText('Shifts missed')).toBeVisible();
  await captureScreen(page, 'absence-report');

  await page.getByRole('button', { name: 'Show figures: By crew' }).click();
  await captureScreen(page, 'absence-report-figures');

  await page.getByRole('radio', { name: '12 months' }).click();
  await page.getByText(/^Rates are shares/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'absence-report-cover');
});

import { addDays } from '@/domain/calendarDate';
import { callApi, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { createRosteredSite, openGap, replyInConsole } from '@/test/e2e/support/attendance';
import { expect, test } from '@/test/e2e/support/fixtures';
import { publishRoster } from '@/test/e2e/support/rosters';
import { createSiteWithMembers } from '@/test/e2e/support/sites';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

const ATTENDANCE_URL_PATTERN = /\/sites\/.+\/attendance\?/;

test('attendance and ranked cover', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/attendance');
  await expect(page.getByText('Bree Walsh said No')).toBeVisible();
  await captureScreen(page, 'attendance');

  await page.getByRole('button', { name: /^Hana Lee/ }).click();
  await captureScreen(page, 'attendance-member');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: 'Find cover for Bree Walsh' }).click();
  await expect(page.getByText('Best cover first')).toBeVisible();
  await captureScreen(page, 'backfill');
});

test('offers, cover and a late Yes', async ({ page, openDevice }) => {
  const { session, site, rosteredMember, offDutyMembers } = await createRosteredSite();
  const gap = await openGap(session, site, rosteredMember);
  const consolePage = await openDevice();
  await openApp(page, session, `/roster/backfill/${gap.id}`);
  await page.getByRole('button', { name: /Mick Shaw/ }).click();
  await captureScreen(page, 'backfill-assign');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: 'Send offers' }).click();
  await replyInConsole(consolePage, offDutyMembers[1], 'No');
  await expect(page.getByText('2 offers out')).toBeVisible();
  await captureScreen(page, 'backfill-offers');

  await replyInConsole(consolePage, offDutyMembers[0], 'Yes');
  const lateAnswer = { date: site.today, memberId: rosteredMember.id, answer: 'yes' };
  await expect(page.getByText('Nia Owens is covering')).toBeVisible();
  await callApi(session, `PUT /sites/${site.id}/attendance/answer`, lateAnswer);
  await expect(page.getByRole('button', { name: 'Keep both' })).toBeVisible();
  await captureScreen(page, 'backfill-filled');
});

test('many gaps, long names and no cover', async ({ page }) => {
  const { session, site, members } = await createSiteWithMembers([
    { name: 'Maximilian Featherstonehaugh-Brown', role: 'Heavy Diesel Maintenance Fitter' },
    { name: 'Zoë O’Connor' },
  ]);
  await callApi(session, `PATCH /sites/${site.id}`, { attendanceMode: 'manual' });
  const edits = members.map(({ id }) => ({
    memberId: id,
    startDate: site.today,
    dayCodes: 'NNNN',
  }));
  await publishRoster(session, site.id, edits);
  for (const dayIndex of [0, 1, 2, 3]) {
    await openGap(session, site, members[0], addDays(site.today, dayIndex));
  }
  await openApp(page, session, '/roster/attendance');
  await expect(page.getByText('4 gaps open')).toBeVisible();
  await captureScreen(page, 'attendance-many-gaps');

  await page.getByRole('button', { name: 'Find cover' }).first().click();
  await expect(page.getByText('No eligible cover on site')).toBeVisible();
  await captureScreen(page, 'backfill-empty');
});

test('loading, error, unpublished and offline', async ({ page, context }) => {
  const { session, site } = await createSiteWithMembers([]);
  await page.route(ATTENDANCE_URL_PATTERN, () => {});
  await openApp(page, session, '/roster/attendance');
  await expect(page.getByRole('tab', { name: 'Tomorrow' })).toBeVisible();
  await captureScreen(page, 'attendance-loading');

  await page.route(ATTENDANCE_URL_PATTERN, (route) => route.fulfill({ status: 500, json: {} }));
  await page.getByRole('tab', { name: 'Tomorrow' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'attendance-error');

  await page.unroute(ATTENDANCE_URL_PATTERN);
  await page.getByLabel('Date', { exact: true }).fill(addDays(site.today, 15));
  await page.getByLabel('Date', { exact: true }).blur();
  await expect(page.getByText('Nothing published yet')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline – roster is read-only')).toBeVisible();
  await captureScreen(page, 'attendance-unpublished-offline');
});

test('supervisor', async ({ page }) => {
  await openApp(page, await signInSeedUser('supervisor'), '/roster/attendance');
  await page.getByRole('button', { name: /^Dev Patel/ }).click();
  await expect(page.getByText('Only a superintendent can record answers')).toBeVisible();
  await captureScreen(page, 'attendance-supervisor');
});

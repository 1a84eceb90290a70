import type { Page } from '@playwright/test';

import { callApi, openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFollowingWorker } from '@/test/e2e/support/memberships';
import { editRoster, publishRoster } from '@/test/e2e/support/rosters';
import type { Session } from '@/types/auth';

function getTodayCell(page: Page) {
  return page.getByLabel(/, today/);
}

async function openShareLink(page: Page, session: Session) {
  const { token } = await callApi(session, 'POST /share', { action: 'create' });
  await page.goto(`/share/${token}`);
}

test("linked roster: a published change reaches the worker's calendar", async ({ page }) => {
  const { ownerSession, workerSession, site, todayCell } = await createFollowingWorker();
  await openApp(page, workerSession, '/planner/calendar');
  await expect(getTodayCell(page)).toHaveAccessibleName(/Days/);

  await publishRoster(ownerSession, site.id, [{ ...todayCell, dayCodes: 'N' }]);
  await page.reload();

  await expect(getTodayCell(page)).toHaveAccessibleName(/Nights.*changed by site/);
  await expect(page.getByText('Red Hill Mine changed 1 of your days')).toBeVisible();
});

test('linked roster: a published change alters the pay forecast', async ({ page }) => {
  const { ownerSession, workerSession, site, todayCell } = await createFollowingWorker();
  await openApp(page, workerSession, '/planner/pay');
  await expect(page.getByRole('group', { name: 'Gross $1,000' })).toBeVisible();

  await publishRoster(ownerSession, site.id, [{ ...todayCell, dayCodes: 'T' }]);
  await page.reload();

  await expect(page.getByRole('group', { name: 'Gross $400' })).toBeVisible();
});

test("linked roster: a published change reaches the home viewer's page", async ({ page }) => {
  const { ownerSession, workerSession, site, todayCell } = await createFollowingWorker();
  await openShareLink(page, workerSession);
  await expect(getTodayCell(page)).toHaveAccessibleName(/Days/);

  await publishRoster(ownerSession, site.id, [{ ...todayCell, dayCodes: 'N' }]);
  await page.reload();

  await expect(getTodayCell(page)).toHaveAccessibleName(/Nights/);
});

test('linked roster: a draft edit reaches nobody', async ({ page, openDevice }) => {
  const { ownerSession, workerSession, site, todayCell } = await createFollowingWorker();
  const viewerPage = await openDevice();

  await editRoster(ownerSession, site.id, [{ ...todayCell, dayCodes: 'T' }]);

  await openShareLink(viewerPage, workerSession);
  await expect(getTodayCell(viewerPage)).toHaveAccessibleName(/Days/);
  await openApp(page, workerSession, '/planner/calendar');
  await expect(getTodayCell(page)).toHaveAccessibleName(/Days/);
  await page.goto('/planner/pay');
  await expect(page.getByRole('group', { name: 'Gross $1,000' })).toBeVisible();
});

test("approved leave reaches the worker's calendar", async ({ page, openDevice }) => {
  const { ownerSession, workerSession, site } = await createFollowingWorker();
  const ownerPage = await openDevice();
  await openApp(ownerPage, ownerSession, '/roster/leave');
  await openApp(page, workerSession, '/planner/my-crew');

  await page.getByRole('button', { name: 'Request leave' }).click();
  await page.getByLabel('First day').fill(site.today);
  await page.getByRole('button', { name: 'Send request' }).click();
  await ownerPage.getByRole('button', { name: 'Review' }).click();
  await ownerPage.getByRole('button', { name: 'Approve' }).click();
  await expect(ownerPage.getByText('Leave approved for Bree Walsh')).toBeVisible();

  await page.goto('/planner/calendar');
  await expect(getTodayCell(page)).toHaveAccessibleName(/Leave/);
});

test('a sick report made offline opens a gap on reconnect', async ({
  page,
  context,
  openDevice,
}) => {
  const { ownerSession, workerSession } = await createFollowingWorker();
  const ownerPage = await openDevice();
  await openApp(ownerPage, ownerSession, '/roster/attendance');
  await openApp(page, workerSession, '/planner/my-crew');
  await page.getByRole('button', { name: 'Report sick' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Not sent yet')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('Not sent yet')).toBeHidden();
  await expect(ownerPage.getByText('Bree Walsh is off sick')).toBeVisible();
});

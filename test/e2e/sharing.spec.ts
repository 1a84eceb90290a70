import { createAccount, openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { createPatternWrite } from '@/test/support/patterns';

test('acceptance 5: a revoked link shows "This calendar is not shared"', async ({
  page,
  openDevice,
}) => {
  const session = await createAccount();
  await writePlannerRecords(session, [createPatternWrite()]);
  await openApp(page, session, '/planner/share');
  await page.getByRole('button', { name: 'Create link' }).click();
  const viewerPage = await openDevice();
  await viewerPage.goto(await page.getByText(/\/share\//).innerText());
  await expect(viewerPage.getByText(/^(Home|Leaves) (in \d+ days|tomorrow)$/)).toBeVisible();

  await page.getByRole('button', { name: 'Revoke link' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('Link revoked')).toBeVisible();
  await viewerPage.reload();

  await expect(viewerPage.getByText('This calendar is not shared')).toBeVisible();
});

test('the share page opts out of search indexes and referrers', async ({ page }) => {
  await page.goto('/share/unknown');

  await expect(page.locator('head meta[name=robots]')).toHaveAttribute('content', /noindex/);
  await expect(page.locator('head meta[name=referrer]')).toHaveAttribute('content', 'no-referrer');
});

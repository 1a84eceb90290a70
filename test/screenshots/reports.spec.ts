import { openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createSiteWithMembers } from '@/test/e2e/support/sites';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

test('audit', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/audit');
  await expect(page.getByTestId('audit-event').first()).toBeVisible();
  await captureScreen(page, 'audit-feed');

  await page.getByRole('button', { name: 'Activity: any' }).click();
  await captureScreen(page, 'audit-kinds');
  await page.getByRole('radio', { name: 'Publishing' }).click();
  await page.getByRole('button', { name: 'Dates: any' }).click();
  await captureScreen(page, 'audit-dates');
  await page.getByRole('button', { name: 'Last 30 days' }).click();
  await expect(page.getByText(/published version 3/)).toBeVisible();
  await captureScreen(page, 'audit-filtered');

  await page.getByRole('button', { name: 'Person: any' }).click();
  await page.getByRole('button', { name: /Amy Nguyen/ }).click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'audit-no-match');
});

test('fly list', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/fly-list');
  await page.getByRole('radio', { name: /, 1\d in/ }).click();
  await expect(page.getByRole('heading', { name: 'Flying in' })).toBeVisible();
  await captureScreen(page, 'fly-list-changeover');

  await page.route('**/fly-list?*', (route) => route.fulfill({ status: 500, json: {} }));
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'fly-list-error');

  await page.route('**/fly-list?*', () => {});
  await page.getByRole('button', { name: 'Next week' }).click();
  await captureScreen(page, 'fly-list-loading');
});

test('fly list before the first publish', async ({ page }) => {
  const { session } = await createSiteWithMembers([]);
  await openApp(page, session, '/roster/fly-list');
  await expect(page.getByText('No published roster')).toBeVisible();
  await captureScreen(page, 'fly-list-unpublished');
});

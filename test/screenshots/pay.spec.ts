import { getTaxYear } from '@/domain/tax';
import { createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFollowingWorker } from '@/test/e2e/support/memberships';
import { writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { publishRoster } from '@/test/e2e/support/rosters';
import { createWorker } from '@/test/e2e/support/worker';
import { captureScreen } from '@/test/screenshots/support/captureScreen';
import { createPayProfileWrite } from '@/test/support/payRecords';

test('pay', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/pay');
  await expect(page.getByText('Estimated take-home')).toBeVisible();
  await captureScreen(page, 'pay');

  await page.getByTestId('bar-chart').locator('rect[opacity]').nth(4).click({ force: true });
  await expect(page.getByRole('button', { name: 'Whole year' })).toBeVisible();
  await captureScreen(page, 'pay-month');

  await page.getByText('It is not tax advice').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pay-table');

  await page.getByRole('button', { name: 'Simulate' }).click();
  await page.getByRole('button', { name: /^Leading hand offer/ }).click();
  await page.getByText('Take-home in this scenario').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pay-simulate');

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(page, 'pay-scenario-name');
});

test('pay without a rate', async ({ page }) => {
  await openApp(page, await createWorker(), '/planner/pay');
  await expect(page.getByText('See what your swing pays')).toBeVisible();
  await captureScreen(page, 'pay-empty');

  await page.getByRole('button', { name: 'Add my rate' }).click();
  await page.getByRole('textbox', { name: 'Day rate' }).fill('12,000');
  await page.getByRole('button', { name: 'Save rates' }).click();
  await captureScreen(page, 'pay-rates-refused');

  await page.getByRole('switch', { name: 'Use my own tax brackets' }).click();
  await page.getByRole('button', { name: 'Add a bracket' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'pay-rates-brackets');
});

test('pay without a swing', async ({ page }) => {
  const session = await createAccount();
  await writePlannerRecords(session, [createPayProfileWrite()]);
  await openApp(page, session, '/planner/pay');
  await expect(page.getByRole('button', { name: 'Set my swing' })).toBeVisible();
  await captureScreen(page, 'pay-no-swing');
});

test('pay with site leave and no swing', async ({ page }) => {
  const { ownerSession, workerSession, site, todayCell } = await createFollowingWorker();
  await publishRoster(ownerSession, site.id, [{ ...todayCell, dayCodes: 'L' }]);
  await writePlannerRecords(workerSession, [
    createPayProfileWrite({ isLeavePaid: true, taxYear: getTaxYear(site.today) }),
  ]);
  await openApp(page, workerSession, '/planner/pay');
  await expect(page.getByRole('button', { name: 'Add swing' })).toBeVisible();
  await captureScreen(page, 'pay-uncounted-leave');
});

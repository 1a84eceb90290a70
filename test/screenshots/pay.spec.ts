import { openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createWorker } from '@/test/e2e/support/worker';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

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

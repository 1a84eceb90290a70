import { openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createWorker } from '@/test/e2e/support/worker';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

test('wellness', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/wellness');
  await expect(page.getByText('By day of swing')).toBeVisible();
  await captureScreen(page, 'wellness');

  await page.getByRole('button', { name: /^Gym/ }).click();
  await captureScreen(page, 'wellness-habit');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Need to talk?' }).click();
  await captureScreen(page, 'wellness-help-lines');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Check-in history' }).click();
  await captureScreen(page, 'wellness-history');

  await page
    .getByRole('button', { name: /mood \d/ })
    .nth(1)
    .click();
  await captureScreen(page, 'wellness-past-check-in');
});

test('wellness on the first day', async ({ page }) => {
  await openApp(page, await createWorker(), '/planner/wellness');
  await expect(page.getByText('Start your first habit')).toBeVisible();
  await captureScreen(page, 'wellness-empty');

  await page.getByRole('button', { name: 'Add habit' }).click();
  await captureScreen(page, 'wellness-add-habit');
});

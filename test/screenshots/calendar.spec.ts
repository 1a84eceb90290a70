import { createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

test('onboarding', async ({ page }) => {
  await openApp(page, await createAccount(), '/planner/calendar');
  await expect(page.getByRole('button', { name: 'Use this swing' })).toBeVisible();
  await captureScreen(page, 'onboarding');

  await page.getByRole('radio', { name: 'Weekly' }).click();
  await captureScreen(page, 'onboarding-weekly');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: 'Add a block' }).click();
  await captureScreen(page, 'onboarding-custom');

  await page.getByRole('radio', { name: 'More' }).click();
  await page.getByRole('radio', { name: '8/6-7/7' }).click();
  await captureScreen(page, 'onboarding-more');
});

test('calendar', async ({ page, context }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/calendar');
  const todayCell = page.getByRole('button', { name: ', today' });
  await expect(todayCell).toBeVisible();
  await captureScreen(page, 'calendar-month');

  await page.getByRole('tab', { name: 'Year' }).click();
  await captureScreen(page, 'calendar-year');

  await page.getByRole('tab', { name: 'Month' }).click();
  await page.getByRole('button', { name: 'Am I home on' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Christmas' }).click();
  await captureScreen(page, 'calendar-home-check');

  await page.getByRole('button', { name: 'Show on calendar' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Public holiday' }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-offline');

  await page.getByRole('button', { name: /\b25 December/ }).click();
  await page.getByRole('radio', { name: 'Sick' }).click();
  await page.getByLabel('Note', { exact: true }).fill('Saw the site medic');
  await captureScreen(page, 'calendar-day-edit');

  await page.getByRole('textbox', { name: 'Hours' }).fill('25');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'calendar-day-edit-refused');
});

test('my swing', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/swing');
  await expect(page.getByText('All my swings')).toBeVisible();
  await captureScreen(page, 'swing');

  await page.getByRole('button', { name: 'Correct this swing' }).click();
  await captureScreen(page, 'swing-correct');
});

test('leave planner', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/leave-planner');
  await expect(page.getByText(/^Take 14 days/)).toBeVisible();
  await captureScreen(page, 'leave-planner');
});

test('leave planner without a swing', async ({ page }) => {
  await openApp(page, await createAccount(), '/planner/leave-planner');
  await expect(page.getByText('No swing yet')).toBeVisible();
  await captureScreen(page, 'leave-planner-empty');
});

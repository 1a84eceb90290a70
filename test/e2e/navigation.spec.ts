import { openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('the page title follows the open screen', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/pay');
  await page.getByRole('button', { name: 'Simulate' }).click();
  await expect(page).toHaveTitle('Simulate · Flyday');

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page).toHaveTitle('Pay · Flyday');
});

test('a sidebar destination has no back button', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/swing');

  await expect(page.getByRole('heading', { name: 'My swing', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeHidden();
});

test('the sidebar keeps Pay current while Simulate is open', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/simulate');

  const payButton = page.getByRole('navigation').getByRole('button', { name: 'Pay' });
  await expect(payButton).toHaveAttribute('aria-current', 'page');
});

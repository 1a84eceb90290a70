import { createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('the page title follows the open screen', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/pay');
  await page.getByRole('button', { name: 'Simulate' }).click();
  await expect(page).toHaveTitle('Simulate · Flyday');

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page).toHaveTitle('Pay · Flyday');
});

for (const [title, path] of [
  ['My swing', '/planner/swing'],
  ['Notifications', '/notifications'],
]) {
  test(`the sidebar destination ${title} has no back button`, async ({ page }) => {
    await openApp(page, await signInSeedUser('worker'), path);

    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeHidden();
  });
}

test('the title stays at the same edge with one column and with two', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/pay');
  const payBox = await page.getByRole('heading', { name: 'Pay', exact: true }).boundingBox();

  await page.getByRole('navigation').getByRole('button', { name: 'Tickets' }).click();

  const ticketsBox = await page.getByRole('heading', { name: 'Tickets', level: 1 }).boundingBox();
  expect(ticketsBox!.x).toBe(payBox!.x);
});

test('the sidebar keeps Pay current while Simulate is open', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/simulate');

  const payButton = page.getByRole('navigation').getByRole('button', { name: 'Pay' });
  await expect(payButton).toHaveAttribute('aria-current', 'page');
});

test('the sidebar offers Your site instead of the roster to a user with no site', async ({
  page,
}) => {
  await openApp(page, await createAccount(), '/create-site');

  await expect(page.getByRole('navigation').getByRole('button')).toHaveText([
    /Your site/,
    /Notifications/,
    /Settings/,
  ]);
});

test('a toast starts at the same edge as the title', async ({ page }) => {
  await openApp(page, await createAccount(), '/planner/tickets');
  await page.getByRole('button', { name: 'Add ticket' }).click();
  await page.getByLabel('Name', { exact: true }).fill('White Card');

  await page.getByRole('button', { name: 'Save ticket' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const titleBox = await page.getByRole('heading', { name: 'Tickets', level: 1 }).boundingBox();
  expect((await page.getByRole('alert').boundingBox())!.x).toBe(titleBox!.x);
});

import { createEmailAddress, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await captureScreen(page, 'auth-sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await captureScreen(page, 'auth-create-account');

  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await captureScreen(page, 'auth-code');
});

for (const side of ['planner', 'roster']) {
  test(`${side} More menu`, async ({ page }) => {
    await openApp(
      page,
      await signInSeedUser(side === 'planner' ? 'worker' : 'superintendent'),
      `/${side}/more`,
    );
    await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
    await captureScreen(page, `more-${side}`);
  });
}

test('not found', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/missing');
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('failed download of the signed-in routes', async ({ page }) => {
  test.skip(Boolean(process.env.E2E_WEB_URL), 'Metro serves one bundle');
  await page.route(/FullRouter/, (route) => route.abort());
  await openApp(page, await signInSeedUser('worker'));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'app-download-failed');
});

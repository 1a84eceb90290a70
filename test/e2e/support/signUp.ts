import { expect, type Page } from '@playwright/test';

import { createEmailAddress, readSignInCode } from '@/test/e2e/support/accounts';

/** Goes from Create an account, through the emailed code, to the welcome step. */
export async function verifyEmail(page: Page, email = createEmailAddress()) {
  await expect(page.getByRole('heading', { name: 'Create an account' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await expect(page.getByRole('heading', { name: 'Welcome to Flyday' })).toBeVisible();
}

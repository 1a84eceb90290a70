import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { callApi, createAccount, createEmailAddress, openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { verifyEmail } from '@/test/e2e/support/signUp';
import { createSiteWithMembers } from '@/test/e2e/support/sites';
import { createDayEntryWrite } from '@/test/support/patterns';

test('a new user creates an account with a password and reaches onboarding', async ({ page }) => {
  const credentials = { email: createEmailAddress(), password: 'correct horse' };
  await page.goto('/');

  await page.getByRole('button', { name: 'Create an account' }).click();
  await verifyEmail(page, credentials.email);
  await page.getByLabel('Your name').fill('Jamie Lee');
  await page.getByLabel('Password (optional)').fill(credentials.password);
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('button', { name: 'Use this swing' })).toBeVisible();
  const { user } = await callApi(null, 'POST /auth/login', credentials);
  expect(user.displayName).toBe('Jamie Lee');
});

test('acceptance 12: with the default side set to Roster, a relaunch opens the Roster tab', async ({
  page,
  context,
}) => {
  const { session } = await createSiteWithMembers([{ name: 'Priya Nair' }]);
  await openApp(page, session, '/settings');
  await page.getByRole('radio', { name: 'Roster' }).click();
  await expect(page.getByRole('radio', { name: 'Roster' })).toBeChecked();

  await page.close();
  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto('/');

  await expect(relaunchedPage.getByRole('tab', { name: 'Roster', selected: true })).toBeVisible();
  await expect(relaunchedPage).toHaveURL(/\/roster\/grid/);
});

test('the data export downloads as a zip', async ({ page }) => {
  const session = await createAccount();
  await writePlannerRecords(session, [createDayEntryWrite('2027-03-10', { type: 'sick' })]);
  await openApp(page, session, '/settings');

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();

  const zip = await JSZip.loadAsync(await readFile(await (await downloading).path()));
  expect(await zip.file('csv/dayEntries.csv')!.async('string')).toContain('2027-03-10,sick');
});

test('deleting the account returns to Sign-in and revokes the token', async ({ page }) => {
  const session = await createAccount();
  await openApp(page, session, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(callApi(session, 'GET /me')).rejects.toThrow('401');
});

test('an account deleted on another device leaves this one', async ({ page }) => {
  const session = await createAccount();
  await openApp(page, session, '/settings');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();

  await callApi(session, 'DELETE /me');
  await page.getByRole('radio', { name: 'Roster' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(
    session.user.id,
  );
});

test('a name changed without signal reaches the server on reconnect', async ({ page, context }) => {
  const session = await createAccount();
  await openApp(page, session, '/settings');
  await page.getByRole('button', { name: /^Name/ }).click();
  await context.setOffline(true);
  await page.getByLabel('Your name').fill('Jamie Park');
  await page.getByRole('button', { name: 'Save name' }).click();
  await expect(page.getByText('Offline · 1 edit waiting to sync')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(async () => (await callApi(session, 'GET /me')).displayName).toBe('Jamie Park');
});

test('signing out without signal also signs out the other tab', async ({ page, context }) => {
  await openApp(page, await createAccount(), '/settings');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  const secondTab = await context.newPage();
  await secondTab.goto('/settings');
  await expect(secondTab.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline · edits save on this device')).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(secondTab.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

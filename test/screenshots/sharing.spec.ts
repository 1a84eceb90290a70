import { callApi, createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { API_URL } from '@/test/e2e/support/urls';
import { captureScreen } from '@/test/screenshots/support/captureScreen';
import { createPatternWrite } from '@/test/support/patterns';

async function getSeedShareUrl(): Promise<string> {
  return (await callApi(await signInSeedUser('worker'), 'GET /share')).url;
}

test('share', async ({ page, context }) => {
  await openApp(page, await createAccount(), '/planner/share');
  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  await captureScreen(page, 'share-private');

  await page.getByRole('button', { name: 'Create link' }).click();
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeVisible();
  await captureScreen(page, 'share-public');

  await context.setOffline(true);
  await captureScreen(page, 'share-offline');
});

test('home viewer', async ({ page }) => {
  await page.goto(await getSeedShareUrl());
  await expect(page.getByRole('tab', { name: 'Year' })).toBeVisible();
  await captureScreen(page, 'viewer');

  await page.goto('/share/revoked');
  await expect(page.getByText('This calendar is not shared')).toBeVisible();
  await captureScreen(page, 'viewer-not-shared');
});

test('home viewer while the server fails', async ({ page }) => {
  await page.route(`${API_URL}/share/*`, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto(await getSeedShareUrl());
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'viewer-error');
});

test('home together', async ({ page }) => {
  const session = await createAccount();
  await writePlannerRecords(session, [createPatternWrite({ onDays: 8, offDays: 6 })]);
  await openApp(page, session, '/planner/home-together');
  await page.getByLabel('Their share link').fill('sam');
  await page.getByRole('button', { name: 'Find our days' }).click();
  await captureScreen(page, 'home-together-refused');

  await page.getByLabel('Their share link').fill(await getSeedShareUrl());
  await page.getByRole('button', { name: 'Find our days' }).click();
  await expect(page.getByText(/together in the next 12 months/)).toBeVisible();
  await captureScreen(page, 'home-together');
});

import type { BrowserContext } from '@playwright/test';

import { ACCOUNT_DESTINATIONS, DESTINATIONS } from '@/constants/navigation';
import { openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { waitForServiceWorker } from '@/test/e2e/support/serviceWorker';
import { createWorker } from '@/test/e2e/support/worker';
import { createPayProfileWrite } from '@/test/support/payRecords';

const SIGNED_IN_CHUNK_PATTERN = /FullRouter/;
const PLANNER_ROUTES = [
  ...DESTINATIONS.planner,
  ...ACCOUNT_DESTINATIONS,
  { path: '/planner/more', label: 'More' },
  { path: '/planner/simulate', label: 'Simulate' },
  { path: '/planner/check-ins', label: 'Check-ins' },
  { path: '/planner/tickets/unknown', label: 'Ticket' },
];

test.skip(Boolean(process.env.E2E_WEB_URL), 'Metro serves no service worker');

/** Opens the app once with signal, closes it and goes offline. */
async function installAppAndGoOffline(context: BrowserContext) {
  const page = await context.newPage();
  await openApp(page, await createWorker([createPayProfileWrite()]));
  await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
  await waitForServiceWorker(page);
  await page.close();
  await context.setOffline(true);
}

test('the app starts with no signal on every planner route', async ({ page, context }) => {
  await installAppAndGoOffline(context);

  for (const { path, label } of PLANNER_ROUTES) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: label, exact: true, level: 1 })).toBeVisible();
  }
});

test('the fonts load with no signal', async ({ page, context }) => {
  await installAppAndGoOffline(context);

  await page.goto('/');

  const getFontStatuses = () => [...document.fonts].map(({ status }) => status);
  await expect.poll(() => page.evaluate(getFontStatuses)).toEqual(Array(5).fill('loaded'));
});

test('an edit made with no signal survives a relaunch with no signal', async ({
  page,
  context,
}) => {
  await installAppAndGoOffline(context);
  await page.goto('/');
  await page.getByRole('button', { name: ', today' }).click();
  await page.getByRole('radio', { name: 'Sick' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.close();
  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto('/');

  await expect(relaunchedPage.getByRole('button', { name: 'Sick, today' })).toBeVisible();
  await expect(relaunchedPage.getByText('Offline · 1 edit waiting to sync')).toBeVisible();
});

test('sign-in opens without the code of the signed-in routes', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto('/');

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  expect(requestedUrls).not.toContainEqual(expect.stringMatching(SIGNED_IN_CHUNK_PATTERN));
});

test('a failed download of the signed-in routes can be retried', async ({ page }) => {
  await page.route(SIGNED_IN_CHUNK_PATTERN, (route) => route.abort(), { times: 1 });
  await openApp(page, await createWorker());
  await expect(page.getByText("Flyday didn't finish loading")).toBeVisible();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});

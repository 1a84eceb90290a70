import type { Page } from '@playwright/test';

import { createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { API_URL } from '@/test/e2e/support/urls';
import { captureScreen } from '@/test/screenshots/support/captureScreen';
import { createPatternWrite } from '@/test/support/patterns';

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('welcome', async ({ page }) => {
  const { token, user } = await createAccount();
  const newUser = { ...user, displayName: '' };
  await page.route(`${API_URL}/me`, (route) => route.fulfill({ json: newUser }));
  await openApp(page, { token, user: newUser });
  await captureWithText(page, 'Welcome to Flyday', 'welcome');

  await clickButton(page, 'Get started');
  await captureWithText(page, 'Fill this in.', 'welcome-refused');
});

test('settings', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/settings');
  await captureWithText(page, 'Signed in as', 'settings');

  await page.getByText(/^Flyday \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-account');

  await clickButton(page, 'Password');
  await captureWithText(page, 'Current password', 'settings-password');
  await clickButton(page, /^Close$/);

  await clickButton(page, 'Delete account');
  await captureWithText(page, 'Transfer or delete', 'settings-delete-owner');
});

test('settings offline with a long name', async ({ page, context }) => {
  await openApp(
    page,
    await createAccount('Wolfgang Alexander Featherstonehaugh-Papadopoulos'),
    '/settings',
  );
  await clickButton(page, 'Delete account');
  await captureWithText(page, 'Your planner is erased', 'settings-delete');
  await clickButton(page, /^Close$/);

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Roster' }).click();
  await page.getByText('Signed in as').scrollIntoViewIfNeeded();
  await captureWithText(page, '1 edit waiting to sync', 'settings-offline');

  await clickButton(page, 'Sign out');
  await captureWithText(page, 'Sign out now?', 'settings-sign-out');
});

test('notifications', async ({ page }) => {
  const notifications = [
    ['gap', 'Gap on Wed 10 Mar', "Priya Nair (Fitter, A crew) can't make the night shift."],
    ['roster', 'Red Hill Mine changed your roster', '3 days changed, from Mon 15 Mar.'],
    ['leave', 'Leave approved', '5–18 Jul at Red Hill Mine.'],
    [
      'ticket',
      'High Risk Work Licence (Forklift, Dogging and Rigging) expires in 30 days',
      'Renew it, then update the date in your wallet.',
    ],
  ].map(([kind, title, body], index) => {
    const createdAt = `2027-03-0${9 - index}T10:12:00Z`;
    return {
      id: kind,
      siteId: null,
      kind,
      title,
      body,
      path: '/',
      createdAt,
      readAt: index < 2 ? null : createdAt,
    };
  });
  await page.route(`${API_URL}/notifications`, (route) =>
    route.fulfill({ json: { notifications, unreadCount: 2 } }),
  );
  await openApp(page, await createAccount(), '/notifications');
  await captureWithText(page, '2 unread', 'notifications');
});

test('first sync, then an empty notification list', async ({ page }) => {
  await page.route(`${API_URL}/sync`, (route) => route.fulfill({ status: 503, json: {} }));
  await openApp(page, await createAccount(), '/notifications');
  await captureWithText(page, "That didn't load", 'sync-first-error');

  await page.unrouteAll();
  await captureWithText(page, "You're all caught up", 'notifications-empty');
});

test('the password form without signal', async ({ page, context }) => {
  await openApp(page, await createAccount(), '/settings');
  await clickButton(page, /^Password/);
  await expect(page.getByLabel('New password')).toBeVisible();
  await context.setOffline(true);
  await captureWithText(
    page,
    'You need signal to change your password',
    'settings-password-offline',
  );
});

test('a rejected edit', async ({ page }) => {
  const session = await createAccount();
  await writePlannerRecords(session, [createPatternWrite()]);
  // The form accepts only valid hours, so the request is altered on its way to the server.
  await page.route(`${API_URL}/sync`, (route, request) =>
    route.continue({ postData: request.postData()?.replace('"hours":null', '"hours":25') }),
  );
  await openApp(page, session, '/planner/calendar?month=2027-03');
  await clickButton(page, 'Wed 10 March,');
  await page.getByRole('textbox', { name: 'Note' }).fill('Swapped with Priya');
  await clickButton(page, /^Save$/);
  await captureWithText(page, "1 edit couldn't be saved", 'sync-rejected');

  await clickButton(page, 'Review');
  await captureWithText(page, 'Edits not saved', 'sync-rejected-review');
});

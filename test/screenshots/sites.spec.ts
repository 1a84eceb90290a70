import type { Page } from '@playwright/test';

import { createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createInvitationToken, createSiteWithMembers } from '@/test/e2e/support/sites';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('create or join a site', async ({ page }) => {
  await openApp(page, await createAccount(), '/create-site');
  await expect(page.getByLabel('Site name')).toBeVisible();
  await captureScreen(page, 'site-create');

  await clickButton(page, 'Create site');
  await expect(page.getByText('Fill this in.')).toBeVisible();
  await captureScreen(page, 'site-create-refused');

  await page.getByRole('tab', { name: 'Join a site' }).click();
  await captureScreen(page, 'site-join');
});

test('crew', async ({ page, context }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/crew');
  await expect(page.getByText('Bree Walsh')).toBeVisible();
  await captureScreen(page, 'crew');

  await clickButton(page, /^Bree Walsh/);
  await captureScreen(page, 'crew-member');

  await clickButton(page, 'Edit details');
  await page.getByRole('radio', { name: /^Superintendent/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'crew-member-edit');
  await clickButton(page, 'Close');
  await clickButton(page, 'Close');

  await clickButton(page, 'Add');
  await captureScreen(page, 'crew-member-add');
  await clickButton(page, 'Close');

  await page.getByLabel('Search').fill('c crew');
  await expect(page.getByText('Mick Shaw')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline – roster is read-only')).toBeVisible();
  await captureScreen(page, 'crew-offline');
});

test('crew as a supervisor', async ({ page }) => {
  await openApp(page, await signInSeedUser('supervisor'), '/roster/crew');
  await expect(page.getByText('Bree Walsh')).toBeVisible();
  await captureScreen(page, 'crew-supervisor');

  await clickButton(page, /switch site/);
  await captureScreen(page, 'site-switcher');
});

test('crew loading, failed and empty', async ({ page }) => {
  const { session } = await createSiteWithMembers([]);
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route('**/members', (route) => failure.then(() => route.abort()));
  await openApp(page, session, '/roster/crew');
  await expect(page.getByRole('heading', { name: 'Crew' })).toBeVisible();
  await captureScreen(page, 'crew-loading');

  failRequests();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'crew-error');

  await page.unroute('**/members');
  await page.reload();
  await expect(page.getByText('No crew yet')).toBeVisible();
  await captureScreen(page, 'crew-empty');
});

test('crew tickets', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/crew-tickets');
  await expect(page.getByText('Bree Walsh')).toBeVisible();
  await captureScreen(page, 'crew-tickets');

  await clickButton(page, /^Cody Ngata, Confined Space/);
  await captureScreen(page, 'crew-tickets-edit');
  await clickButton(page, 'Close');

  await clickButton(page, 'Cody Ngata Fitter');
  await captureScreen(page, 'crew-tickets-member');
  await clickButton(page, 'Close');

  await clickButton(page, 'Set by role');
  await captureScreen(page, 'crew-tickets-role');
  await clickButton(page, 'Close');

  await page.getByRole('checkbox', { name: /Expired/ }).click();
  await captureScreen(page, 'crew-tickets-expired');
});

test('crew tickets before any are tracked', async ({ page }) => {
  const { session } = await createSiteWithMembers([{}]);
  await openApp(page, session, '/roster/crew-tickets');
  await expect(page.getByText('No tickets tracked yet')).toBeVisible();
  await captureScreen(page, 'crew-tickets-empty');

  await clickButton(page, 'Add ticket');
  await captureScreen(page, 'crew-tickets-add');
});

test('site settings and Paywall', async ({ page }) => {
  const { session } = await createSiteWithMembers([], 'free');
  await openApp(page, session, '/roster/site-settings');
  await expect(page.getByText('Fatigue limit')).toBeVisible();
  await captureScreen(page, 'site-settings');

  await clickButton(page, 'Upgrade');
  await expect(page.getByText('Get the site plan')).toBeVisible();
  await captureScreen(page, 'site-paywall');
  await clickButton(page, 'Close');

  await clickButton(page, /^Fatigue limit/);
  await captureScreen(page, 'site-details');
  await clickButton(page, 'Close');

  await clickButton(page, /^Delete site/);
  await captureScreen(page, 'site-delete');
});

test('invitation for a member with a long name', async ({ page, openDevice }) => {
  const { session, site, members } = await createSiteWithMembers([
    {
      name: 'Maximilian Featherstonehaugh-Brown',
      role: 'Heavy Diesel Mechanic and Leading Hand',
      crewName: 'Processing plant shutdown crew',
    },
  ]);
  await openApp(page, session, '/roster/crew');
  await clickButton(page, /^Maximilian/);
  await clickButton(page, 'Invite');
  await expect(page.getByText('Send on WhatsApp')).toBeVisible();
  await captureScreen(page, 'site-invitation-link');
  await clickButton(page, 'Close');
  await captureScreen(page, 'crew-long-names');

  const inviteePage = await openDevice();
  await inviteePage.goto(`/join/${await createInvitationToken(session, site, members[0])}`);
  await expect(inviteePage.getByText('Create a free account')).toBeVisible();
  await captureScreen(inviteePage, 'site-invitation');

  await inviteePage.goto('/join/unknown');
  await expect(inviteePage.getByText('This invitation has ended')).toBeVisible();
  await captureScreen(inviteePage, 'site-invitation-ended');
});

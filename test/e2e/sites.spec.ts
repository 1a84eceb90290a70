import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { callApi, createAccount, openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createLinkedAccount, createPhone, createSiteWithMembers } from '@/test/e2e/support/sites';

async function submitSiteForm(page: Page, siteName: string) {
  await page.getByLabel('Site name').fill(siteName);
  await page.getByRole('checkbox', { name: /agreed to be messaged/ }).click();
  await page.getByRole('button', { name: 'Create site' }).click();
}

async function submitMemberForm(page: Page, memberName: string) {
  await page.getByLabel('Name', { exact: true }).fill(memberName);
  await page.getByLabel('Mobile').fill(createPhone());
  await page.getByLabel('Role').fill('Fitter');
  await page.getByLabel('Crew name').fill('A crew');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('a new superintendent creates a site and adds a member', async ({ page }) => {
  await openApp(page, await createAccount(), '/roster/grid');

  await submitSiteForm(page, 'Blue Lake Gas');
  await page.getByRole('button', { name: 'Add a crew member' }).click();
  await submitMemberForm(page, 'Bree Walsh');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Bree Walsh Fitter' })).toBeVisible();
});

test('an 11th member opens the Paywall and is added after the purchase', async ({ page }) => {
  const { session } = await createSiteWithMembers(Array(10).fill({}), 'free');
  await openApp(page, session, '/roster/crew?sheet=add');

  await submitMemberForm(page, 'Bree Walsh');
  await page.getByRole('button', { name: 'Get the site plan' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('11 people in 1 crew')).toBeVisible();
});

test('a second site opens the Paywall, and the switcher then has both', async ({ page }) => {
  const { session } = await createSiteWithMembers([{ name: 'Bree Walsh' }], 'free');
  await openApp(page, session, '/roster/crew');
  await page.getByRole('button', { name: 'Red Hill Mine, switch site' }).click();
  await page.getByRole('button', { name: 'Create a site' }).click();

  await submitSiteForm(page, 'Blue Lake Gas');
  await page.getByRole('button', { name: 'Get the site plan' }).click();
  await expect(page.getByText('No crew yet')).toBeVisible();

  await page.getByRole('button', { name: 'Blue Lake Gas, switch site' }).click();
  await page.getByRole('radio', { name: /Red Hill Mine/ }).click();
  await expect(page.getByRole('button', { name: 'Bree Walsh Fitter' })).toBeVisible();
});

test('the invitations file has a link for each member', async ({ page }) => {
  const { session } = await createSiteWithMembers([{}, {}]);
  await openApp(page, session, '/roster/crew');
  const downloadEvent = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Invite everyone' }).click();
  await page.getByRole('button', { name: 'Download' }).click();

  const csvText = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csvText.match(/\/join\/\w+/g)).toHaveLength(2);
});

test('an archived supervisor loses the open site and its cached copy', async ({ page }) => {
  const { session, site, members } = await createSiteWithMembers([
    { accessLevel: 'supervisor' },
    { name: 'Bree Walsh' },
  ]);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, await createLinkedAccount(session, site, members[0]), '/roster/crew');
  await expect(page.getByText('Bree Walsh')).toBeVisible();
  await expect.poll(readStorage).toContain('Bree Walsh');

  await callApi(session, `DELETE /sites/${site.id}/members/${members[0].id}`);

  await expect(page.getByRole('button', { name: 'Create site' })).toBeVisible();
  await expect.poll(readStorage).not.toContain('Bree Walsh');
});

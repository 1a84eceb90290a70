import type { Page } from '@playwright/test';

import { addDays } from '@/domain/calendarDate';
import { callApi, createAccount, openApp } from '@/test/e2e/support/accounts';
import { replyInConsole } from '@/test/e2e/support/attendance';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getMemberRow } from '@/test/e2e/support/grid';
import { uploadCsv } from '@/test/e2e/support/imports';
import { verifyEmail } from '@/test/e2e/support/signUp';
import {
  createInvitationToken,
  createPhone,
  createSiteWithMembers,
} from '@/test/e2e/support/sites';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

function clickTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

async function clickSidebarItems(page: Page, labels: string[]) {
  for (const label of labels) {
    const item = page.getByRole('navigation').getByRole('button', { name: label, exact: true });
    await item.click();
    await expect(item).toHaveAttribute('aria-current', 'page');
  }
}

async function signUp(page: Page, startingSide: 'Planner' | 'Roster') {
  await page.goto('/');
  await clickButton(page, 'Create an account');
  await verifyEmail(page);
  await page.getByLabel('Your name').fill('Jamie Lee');
  await page.getByRole('radio', { name: new RegExp(startingSide) }).click();
  await clickButton(page, 'Get started');
}

/** Returns "Member 001" to "Member 100" in A crew, and the next 200 in B crew. */
function createCrewRows() {
  const phonePrefix = createPhone().slice(0, -3);
  return Array.from({ length: 300 }, (_, index) => {
    const serial = String(index + 1).padStart(3, '0');
    const crewName = index < 100 ? 'A crew' : 'B crew';
    return { name: `Member ${serial}`, phone: phonePrefix + serial, crewName };
  });
}

test("a new worker's edit without signal reaches the person at home", async ({
  page,
  context,
  openDevice,
}) => {
  await test.step('fill the year in four taps from the starting side', async () => {
    await signUp(page, 'Planner');
    await page.getByRole('radio', { name: '8/6' }).click();
    await clickButton(page, 'Use this swing');
    await expect(page.getByText('On site · Day 1 of 8')).toBeVisible();
  });

  await test.step('edit today offline, then reconnect', async () => {
    await context.setOffline(true);
    await clickButton(page, /, Days.*today/);
    await page.getByRole('radio', { name: 'Nights' }).click();
    await clickButton(page, /^Save$/);
    await expect(page.getByText(/Offline · .* waiting to sync/)).toBeVisible();
    await context.setOffline(false);
  });

  await test.step('open the share link on a device without an account', async () => {
    await clickTab(page, 'More');
    await clickButton(page, /^Share/);
    await clickButton(page, 'Create link');
    const viewerPage = await openDevice();
    await viewerPage.goto(await page.getByText(/\/share\//).innerText());
    await expect(viewerPage.getByText('Home in 8 days')).toBeVisible();
    await expect(viewerPage.getByLabel(/, Nights.*today/)).toBeVisible();
  });
});

test('a new superintendent imports 300 crew, publishes and covers a no-show', async ({
  page,
  openDevice,
}) => {
  test.slow();
  const crewRows = createCrewRows();

  await test.step('create a site', async () => {
    await signUp(page, 'Roster');
    await page.getByLabel('Site name').fill('Blue Lake Gas');
    await page.getByRole('checkbox', { name: /agreed to be messaged/ }).click();
    await clickButton(page, 'Create site');
  });

  await test.step('import the crew through the Paywall', async () => {
    const lines = crewRows.map(
      ({ name, phone, crewName }) => `${name},${phone},Fitter,${crewName}`,
    );
    await clickButton(page, 'Import from Excel or CSV');
    await uploadCsv(page, ['Name,Mobile,Role,Crew', ...lines]);
    await clickButton(page, 'Preview rows');
    await clickButton(page, 'Commit import');
    await clickButton(page, 'Get the site plan');
    await expect(page.getByText('300 people imported')).toBeVisible();
  });

  await test.step('start A crew today and B crew tomorrow', async () => {
    await clickButton(page, 'Open the roster grid');
    await clickButton(page, 'Pick a swing');
    await clickButton(page, 'Apply to 100 people');
    await expect(page.getByText('200 people have no roster yet.')).toBeVisible();
    await clickButton(page, 'Pick a swing');
    const anchorDateInput = page.getByLabel('First day on shift');
    await anchorDateInput.fill(addDays(await anchorDateInput.inputValue(), 1));
    await clickButton(page, 'Apply to 200 people');
  });

  await test.step('publish and send requests', async () => {
    await clickButton(page, /^Publish$/);
    await page.getByRole('radio', { name: 'Only when I send them' }).click();
    await clickButton(page, 'Publish version 1');
    await clickTab(page, 'Today');
    await clickButton(page, 'Send requests');
    await expect(page.getByRole('checkbox', { name: '100 Pending' })).toBeVisible();
  });

  await test.step('cover a no-show', async () => {
    await clickButton(page, 'Member 001');
    await clickButton(page, 'Mark no-show');
    await page.getByRole('dialog').getByRole('button', { name: 'Find cover' }).click();
    await clickButton(page, 'Send offers');
    await replyInConsole(await openDevice(), crewRows[100], 'Yes');
    await expect(page.getByText('Member 101 is covering')).toBeVisible();
  });
});

test('an invited supervisor signs up, and the app then opens on their own crew', async ({
  page,
}) => {
  const { session, site, members } = await createSiteWithMembers([
    { name: 'Alex Tan', accessLevel: 'supervisor' },
    { name: 'Bree Walsh' },
    { name: 'Gus Hill', crewName: 'B crew' },
  ]);
  await page.goto(`/join/${await createInvitationToken(session, site, members[0])}`);

  await clickButton(page, 'Create a free account');
  await verifyEmail(page);
  await expect(page.getByLabel('Your name')).toHaveValue('Alex Tan');
  await clickButton(page, 'Get started');
  await clickButton(page, 'Join this site');
  await expect(page).toHaveURL(/\/roster\/grid/);
  await page.goto('/');

  await expect(getMemberRow(page, 'Bree Walsh')).toBeVisible();
  await expect(getMemberRow(page, 'Gus Hill')).toBeHidden();
});

test("the next account on a device does not see the previous account's site", async ({ page }) => {
  const { session } = await createSiteWithMembers([{ name: 'Bree Walsh' }]);
  const nextSession = await createAccount();
  await callApi(nextSession, 'PUT /me/password', { password: 'correct horse' });
  await openApp(page, session, '/roster/grid');
  await expect(getMemberRow(page, 'Bree Walsh')).toBeVisible();

  await clickTab(page, 'More');
  await clickButton(page, /^Settings/);
  await clickButton(page, 'Sign out');
  await page.getByRole('textbox', { name: 'Email' }).fill(nextSession.user.email);
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await clickButton(page, 'Sign in');
  await clickTab(page, 'Roster');

  await expect(page.getByRole('button', { name: 'Create site' })).toBeVisible();
});

for (const [sheetName, buttonName] of [
  ['member', 'Bree Walsh Fitter'],
  ['new member', 'Add'],
]) {
  test(`the browser's Back closes the ${sheetName} sheet`, async ({ page }) => {
    const { session } = await createSiteWithMembers([{ name: 'Bree Walsh' }]);
    await openApp(page, session, '/roster/grid');
    await clickTab(page, 'Crew');
    await clickButton(page, buttonName);
    await expect(page.getByRole('dialog')).toBeVisible();

    await page.goBack();

    await expect(page).toHaveURL(/\/roster\/grid/);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('returning to the grid through the sidebar leaves one grid mounted', async ({ page }) => {
    const { session } = await createSiteWithMembers([{ name: 'Bree Walsh' }]);
    await openApp(page, session, '/roster/grid');
    await expect(getMemberRow(page, 'Bree Walsh')).toBeVisible();

    await clickSidebarItems(page, ['Fly list', 'Roster grid', 'Settings', 'Roster grid']);

    await expect(getMemberRow(page, 'Bree Walsh')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Roster grid', includeHidden: true })).toHaveCount(
      1,
    );
  });

  test("the browser's Back retraces the sidebar's screens", async ({ page }) => {
    const { session } = await createSiteWithMembers([{}]);
    await openApp(page, session, '/roster/attendance');
    await expect(page.getByRole('heading', { name: 'Attendance' })).toBeVisible();
    await clickSidebarItems(page, ['Fly list', 'Leave', 'Settings', 'Audit']);

    for (const expectedTitle of ['Settings', 'Leave', 'Fly list', 'Attendance']) {
      await page.goBack();
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(expectedTitle);
    }
  });

  test("after a reload, the browser's Back returns to the previous sidebar screen", async ({
    page,
  }) => {
    const { session } = await createSiteWithMembers([{}]);
    await openApp(page, session, '/roster/grid');
    await expect(getMemberRow(page, 'Member 1')).toBeVisible();
    await clickSidebarItems(page, ['Fly list', 'Audit']);
    await expect(page).toHaveURL(/\/roster\/audit/);

    await page.reload();
    await expect(page.getByRole('heading', { name: 'Audit' })).toBeVisible();
    await page.goBack();

    await expect(page.getByRole('heading', { name: 'Fly list' })).toBeVisible();
  });
});

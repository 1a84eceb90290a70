import type { Page } from '@playwright/test';

import { createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { openImportScreen, uploadCsv } from '@/test/e2e/support/imports';
import { createPhone } from '@/test/e2e/support/sites';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function clickTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** page.goBack would wait for a navigation that the app may cancel. */
function pressBrowserBack(page: Page) {
  return page.evaluate(() => history.back());
}

/** Opens Leave, then Crew, then Add member with a name typed. */
async function startAddingMember(page: Page) {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/leave');
  await clickTab(page, 'Crew');
  await clickButton(page, 'Add');
  await page.getByLabel('Name', { exact: true }).fill('Amy');
}

async function startImport(page: Page) {
  await uploadCsv(page, ['Name,Mobile,Position,Team', `Amy,${createPhone()},Fitter,A crew`]);
  await clickButton(page, 'Preview rows');
}

test.describe('unsaved changes', () => {
  test('Back and then Keep editing leave the text in a sheet', async ({ page }) => {
    await startAddingMember(page);

    await pressBrowserBack(page);
    await clickButton(page, 'Keep editing');

    await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Amy');
    await expect(page).toHaveURL('/roster/crew?sheet=add');
  });

  test('Back and then Discard open the previous screen', async ({ page }) => {
    await startAddingMember(page);

    await pressBrowserBack(page);
    await clickButton(page, 'Discard');

    await expect(page).toHaveTitle('Leave · Flyday');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('Back asks before it leaves a form that fills the screen', async ({ page }) => {
    await openApp(page, await signInSeedUser('superintendent'), '/roster/crew');
    await clickButton(page, /switch site/);
    await clickButton(page, 'Create a site');
    await page.getByLabel('Site name').fill('Red Hill');

    await pressBrowserBack(page);

    await expect(page.getByText('Discard your changes?')).toBeVisible();
  });

  test('switching sides asks before it leaves a form', async ({ page }) => {
    await openApp(page, await createAccount(), '/create-site');
    await page.getByLabel('Site name').fill('Red Hill');

    await clickTab(page, 'Planner');

    await expect(page.getByText('Discard your changes?')).toBeVisible();
  });

  test('closing the browser tab asks first', async ({ page }) => {
    await startAddingMember(page);
    const dialogEvent = page.waitForEvent('dialog');

    await page.close({ runBeforeUnload: true });

    const dialog = await dialogEvent;
    expect(dialog.type()).toBe('beforeunload');
    // An open dialog can fail the closing of the browser context.
    await dialog.dismiss();
  });
});

test('Back closes two stacked sheets', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/leave');
  await clickTab(page, 'Crew');
  await clickButton(page, /^Bree Walsh/);
  await clickButton(page, 'Edit details');

  await pressBrowserBack(page);

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('Back after switching sides returns to the last screen', async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/crew');
  await clickTab(page, 'Leave');
  await clickTab(page, 'Planner');
  await expect(page).toHaveURL('/planner/calendar');

  await pressBrowserBack(page);

  await expect(page).toHaveTitle('Leave · Flyday');
});

test('Back after revisiting a tab returns to the last screen', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/calendar');
  await clickTab(page, 'Pay');
  await clickTab(page, 'Tickets');
  await clickTab(page, 'Pay');
  await expect(page).toHaveURL('/planner/pay');

  await pressBrowserBack(page);

  await expect(page).toHaveTitle('Tickets · Flyday');
});

test('Back after an import returns to Import / export', async ({ page }) => {
  await openImportScreen(page, []);
  await startImport(page);
  await clickButton(page, 'Commit import');
  await clickButton(page, 'See the crew');
  await expect(page).toHaveURL('/roster/crew');

  await pressBrowserBack(page);

  await expect(page).toHaveTitle('Import / export · Flyday');
});

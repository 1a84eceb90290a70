import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getQuarterStart } from '@/domain/quarter';
import { callApi } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  chooseFile,
  openImportScreen,
  pauseCommitResponse,
  previewLargeFile,
  throttleUploads,
  uploadCsv,
} from '@/test/e2e/support/imports';
import { createPhone } from '@/test/e2e/support/sites';
import type { Roster } from '@/types/rosters';
import type { MemberList } from '@/types/sites';

const HEADER = 'Name,Mobile,Position,Team';

function createLine(name: string, phone = createPhone()) {
  return `${name},${phone},Fitter,A crew`;
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('acceptance 11: a bad phone is flagged and the other rows import after confirmation', async ({
  page,
}) => {
  const { session, site } = await openImportScreen(page, []);
  await uploadCsv(page, [HEADER, createLine('Amy'), createLine('Bob', '0412'), createLine('Cam')]);
  await clickButton(page, 'Preview rows');
  await expect(page.getByRole('group', { name: 'Row 3' })).toContainText("“0412” isn't valid");

  await clickButton(page, 'Commit import');
  await clickButton(page, 'Skip and import');

  await expect(page.getByText('2 people imported')).toBeVisible();
  const { members }: MemberList = await callApi(session, `GET /sites/${site.id}/members`);
  expect(members.map(({ name }) => name)).toEqual(['Amy', 'Cam']);
});

test("a finished import still shows each skipped row's error", async ({ page }) => {
  await openImportScreen(page, []);
  await uploadCsv(page, [HEADER, createLine('Amy'), createLine('Bob', '0412')]);
  await clickButton(page, 'Preview rows');

  await clickButton(page, 'Commit import');
  await clickButton(page, 'Skip and import');

  await expect(page.getByText('1 person imported')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Row 3' })).toContainText("“0412” isn't valid");
});

test('the preview outlasts the Paywall, and a purchase resumes the commit', async ({ page }) => {
  await openImportScreen(page, [], 'free');
  const lines = Array.from({ length: 11 }, (_, index) => createLine(`Member ${index}`));
  await uploadCsv(page, [HEADER, ...lines]);
  await clickButton(page, 'Preview rows');

  await clickButton(page, 'Commit import');
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByText('11 rows ready')).toBeVisible();
  await clickButton(page, 'Commit import');
  await clickButton(page, 'Get the site plan');

  await expect(page.getByText('11 people imported')).toBeVisible();
});

test('a commit whose response is lost can be retried', async ({ page }) => {
  await openImportScreen(page, []);
  await uploadCsv(page, [HEADER, createLine('Amy')]);
  await clickButton(page, 'Preview rows');
  await page.route('**/import/commit', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, 'Commit import');
  await expect(page.getByText("Can't reach Flyday")).toBeVisible();

  await clickButton(page, 'Commit import');

  await expect(page.getByText('1 person imported')).toBeVisible();
});

test('a corrected file keeps the columns that were matched by hand', async ({ page }) => {
  await openImportScreen(page, []);
  await uploadCsv(page, ['Name,Mobile,Position,Gang', createLine('Amy', '0412')]);
  await page.getByRole('combobox', { name: 'Gang' }).selectOption({ label: 'Crew' });
  await clickButton(page, 'Preview rows');
  await expect(page.getByText('0 rows ready')).toBeVisible();

  await uploadCsv(page, ['Name,Mobile,Position,Gang', createLine('Amy')], 'Upload again');

  await expect(page.getByText('1 row ready')).toBeVisible();
});

test('a swing column fills the roster grid', async ({ page }) => {
  const { session, site } = await openImportScreen(page, []);
  const quarterStart = getQuarterStart(site.today);
  await uploadCsv(page, [`${HEADER},Swing,First day`, `${createLine('Amy')},8/6,${quarterStart}`]);
  await clickButton(page, 'Preview rows');

  await clickButton(page, 'Commit import');
  await clickButton(page, 'Open the roster grid');

  await expect(page).toHaveURL(/roster\/grid/);
  const roster: Roster = await callApi(session, `GET /sites/${site.id}/rosters/${quarterStart}`);
  expect(roster.rows[0].dayCodes.slice(0, 15)).toBe('DDDDDDDDOOOOOOD');
});

test('a file dropped on the page starts an import', async ({ page }) => {
  await openImportScreen(page, []);
  const dataTransfer = await page.evaluateHandle(
    (content) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([content], 'crew.csv'));
      return transfer;
    },
    `${HEADER}\n${createLine('Amy')}`,
  );

  await page.getByText('Or drop it here').dispatchEvent('drop', { dataTransfer });

  await expect(page.getByText('4 columns matched')).toBeVisible();
});

test('a downloaded crew workbook previews as updates', async ({ page }) => {
  await openImportScreen(page, [{ name: '=1+1' }]);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Export crew as Excel'),
  ]);

  await chooseFile(page, 'Choose a file', 'Crew.xlsx', await readFile(await download.path()));
  await page.getByRole('switch', { name: 'Update existing crew' }).click();
  await clickButton(page, 'Preview rows');

  await expect(page.getByRole('group', { name: 'Row 2' })).toContainText('=1+1Update');
});

test("choosing a workbook's second sheet previews its rows", async ({ page }) => {
  await openImportScreen(page, []);
  const workbook = await readFile('test/fixtures/mineAndPortSheets.xlsx');
  await chooseFile(page, 'Choose a file', 'Crew.xlsx', workbook);

  await page.getByRole('combobox', { name: 'Sheet' }).selectOption('Port');
  await expect(page.getByText('Rigger')).toBeVisible();
  await clickButton(page, 'Preview rows');

  await expect(page.getByRole('group', { name: 'Row 2' })).toContainText('Bob');
});

test('an unrecognized swing imports once a pattern is chosen for it', async ({ page }) => {
  const { site } = await openImportScreen(page, []);
  await uploadCsv(page, [`${HEADER},Swing,First day`, `${createLine('Amy')},2-Jan,${site.today}`]);

  await clickButton(page, /Excel turned this swing into a date/);
  await clickButton(page, 'Use this pattern');
  await clickButton(page, 'Preview rows');

  await expect(page.getByText('1 row ready')).toBeVisible();
});

test('a commit shows how much of the file has been sent', async ({ page }) => {
  await previewLargeFile(page);
  await throttleUploads(page);

  await clickButton(page, 'Commit import');

  await expect(page.getByRole('progressbar', { name: 'File sent' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );
});

test('a commit says that it is saving once the file has been sent', async ({ page }) => {
  await previewLargeFile(page);
  await pauseCommitResponse(page);

  await clickButton(page, 'Commit import');

  await expect(page.getByText('Saving 2,000 rows')).toBeVisible();
});

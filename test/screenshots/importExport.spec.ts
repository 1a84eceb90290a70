import { openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  chooseFile,
  openImportScreen,
  pauseCommitResponse,
  previewLargeFile,
  throttleUploads,
  uploadCsv,
} from '@/test/e2e/support/imports';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

const CREW_LINES = [
  'Red Hill Mine shutdown crew',
  'Employee,Mobile,Position,Team,Reports to,Tickets,Swing,First day,First Aid expiry,Camp room',
  'Alex Tan,0413 555 101,Supervisor,A crew,,First Aid,2/1,4/1/2027,30/6/2028,A12',
  'Bree Walsh,413555102,Fitter,A crew,Alex Tan,First Aid; White Card,2/1,4/1/2027,Yes,A14',
  'Cody Ngata,6.14136E+10,Fitter,A crew,Alex Tan,,8/6,6/1/2027,,A15',
  'Maximiliana Featherstonehaugh-Wolstenholme,0413 555 104,Heavy Diesel Mechanic,B crew,,,,,,',
  'Erin Moss,0413 555 105,Operator,B crew,,,2-Feb,11/1/2027,,B2',
];

test('import steps', async ({ page }) => {
  test.slow();
  await openImportScreen(page, []);
  await expect(page.getByRole('button', { name: 'Export roster as Excel' })).toBeVisible();
  await captureScreen(page, 'import-start');

  await chooseFile(page, 'Choose a file', 'Crew.csv', Buffer.from('Name\nZoë', 'latin1'));
  await expect(page.getByText("This file isn't UTF-8 text")).toBeVisible();
  await captureScreen(page, 'import-refused');

  await uploadCsv(page, CREW_LINES);
  await expect(page.getByText('Swings in this file')).toBeVisible();
  await captureScreen(page, 'import-options');
  await page.getByText('A12').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-columns');

  await page.getByRole('button', { name: 'Preview rows' }).click();
  await expect(page.getByText('3 rows ready')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await page.getByRole('button', { name: 'Commit import' }).click();
  await page.getByRole('button', { name: 'Skip and import' }).click();
  await expect(page.getByText('3 people imported')).toBeVisible();
  await captureScreen(page, 'import-finished');
});

test('commit progress', async ({ page }) => {
  await previewLargeFile(page);
  await throttleUploads(page);
  await pauseCommitResponse(page);
  await page.getByRole('button', { name: 'Commit import' }).click();
  await expect(page.getByText('Sending the file')).toBeVisible();
  await captureScreen(page, 'import-sending');

  await expect(page.getByText('Saving 2,000 rows')).toBeVisible();
  await captureScreen(page, 'import-saving');
});

test('export for a supervisor, offline', async ({ page, context }) => {
  await openApp(page, await signInSeedUser('supervisor'), '/roster/import-export');
  await expect(page.getByRole('button', { name: 'Export roster as Excel' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline – roster is read-only')).toBeVisible();
  await captureScreen(page, 'import-supervisor-offline');
});

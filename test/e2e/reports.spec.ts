import { readFile } from 'node:fs/promises';

import { openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { editRoster, publishRoster } from '@/test/e2e/support/rosters';
import { createSiteWithMembers } from '@/test/e2e/support/sites';

test('the audit feed filters by activity, person and date', async ({ page }) => {
  const { session, site, members } = await createSiteWithMembers([
    { name: 'Bree Walsh' },
    { name: 'Finn Doyle' },
  ]);
  for (const { id } of members) {
    await editRoster(session, site.id, [{ memberId: id, startDate: site.today, dayCodes: 'N' }]);
  }
  await openApp(page, session, '/roster/audit');

  await page.getByRole('button', { name: 'Activity: any' }).click();
  await page.getByRole('radio', { name: 'Roster edits' }).click();
  await page.getByRole('button', { name: 'Person: any' }).click();
  await page.getByRole('button', { name: /Finn Doyle/ }).click();
  await page.getByRole('button', { name: 'Dates: any' }).click();
  await page.getByRole('button', { name: 'Last 7 days' }).click();

  await expect(page.getByTestId('audit-event')).toHaveText([
    /Morgan Reid set Finn Doyle to nights/,
  ]);
});

test('the fly list exports as CSV', async ({ page }) => {
  const { session, site, members } = await createSiteWithMembers([{ name: 'Bree Walsh' }]);
  await publishRoster(session, site.id, [
    { memberId: members[0].id, startDate: site.today, dayCodes: 'TDD' },
  ]);
  await openApp(page, session, '/roster/fly-list');
  const downloadPromise = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export CSV' }).click();

  const csvText = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csvText).toContain(`${site.today},Flies in,Bree Walsh,Fitter,A crew`);
});

import { getQuarterStart } from '@/domain/quarter';
import { callApi, openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { publishRoster } from '@/test/e2e/support/rosters';
import { createSiteWithMembers } from '@/test/e2e/support/sites';
import type { Roster } from '@/types/rosters';

async function createSiteWithTwoVersions() {
  const { session, site, members } = await createSiteWithMembers([
    { name: 'Bree Walsh' },
    { name: 'Finn Doyle' },
  ]);
  const startDate = getQuarterStart(site.today);
  for (const rows of [
    ['DDDDD', 'NNNNN'],
    ['DLLDD', 'NNNNT'],
  ]) {
    const edits = rows.map((dayCodes, index) => ({
      memberId: members[index].id,
      startDate,
      dayCodes,
    }));
    await publishRoster(session, site.id, edits);
  }
  return { session, rosterRoute: `GET /sites/${site.id}/rosters/${startDate}` };
}

test('acceptance 7: versions that differ in 3 cells list exactly 3 changes', async ({ page }) => {
  const { session } = await createSiteWithTwoVersions();
  await openApp(page, session, '/roster/versions');

  await page.getByRole('button', { name: 'Compare version 2' }).click();

  await expect(page.getByTestId('roster-change')).toHaveText([
    /Bree Walsh\w{3} 2 /,
    /Bree Walsh\w{3} 3 /,
    /Finn Doyle\w{3} 5 /,
  ]);
});

test('starting a draft from version 1 opens the grid with its days', async ({ page }) => {
  const { session, rosterRoute } = await createSiteWithTwoVersions();
  await openApp(page, session, '/roster/more');
  await page.getByText('Versions', { exact: true }).click();

  await page.getByRole('button', { name: 'Start a draft from version 1' }).click();

  await expect(page).toHaveURL(/\/roster\/grid\?quarter=/);
  const roster: Roster = await callApi(session, rosterRoute);
  expect(roster.draft?.number).toBe(3);
  expect(roster.rows.map((row) => row.dayCodes.slice(0, 5))).toEqual(['DDDDD', 'NNNNN']);
});

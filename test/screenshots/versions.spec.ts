import { getQuarterStart } from '@/domain/quarter';
import { openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { publishRoster } from '@/test/e2e/support/rosters';
import { createSiteWithMembers } from '@/test/e2e/support/sites';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

test('versions and compare', async ({ page, context }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/versions');
  await expect(page.getByText('What the crew see')).toBeVisible();
  await captureScreen(page, 'versions-list');

  await page.getByRole('button', { name: 'Start a draft from version 2' }).click();
  await expect(page.getByText('Replace draft 4?')).toBeVisible();
  await captureScreen(page, 'versions-restore');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Compare version 3' }).click();
  await expect(page.getByText('Bree Walsh')).toBeVisible();
  await captureScreen(page, 'versions-compare');

  await page.getByRole('button', { name: /^Compare from/ }).click();
  await captureScreen(page, 'versions-picker');

  await context.setOffline(true);
  await page.getByRole('radio', { name: /Version 1/ }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'versions-compare-offline');
});

test('no versions, then a long diff', async ({ page }) => {
  const { session, site, members } = await createSiteWithMembers([
    { name: 'Maximilian Featherstonehaugh-Brown' },
  ]);
  await openApp(page, session, '/roster/versions');
  await expect(page.getByText('Nothing published yet')).toBeVisible();
  await captureScreen(page, 'versions-empty');

  const edit = { memberId: members[0].id, startDate: getQuarterStart(site.today) };
  await publishRoster(session, site.id, [{ ...edit, dayCodes: 'DDDDDDDOOOOOOO'.repeat(5) }]);
  await publishRoster(session, site.id, [{ ...edit, dayCodes: 'N'.repeat(21).padEnd(70, '-') }]);
  await page.getByRole('button', { name: 'Compare version 2' }).click();
  await expect(page.getByTestId('roster-change').first()).toBeVisible();
  await captureScreen(page, 'versions-compare-runs');
});

import type { Page } from '@playwright/test';

import { getQuarterStart } from '@/domain/quarter';
import { callApi, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getMemberRow } from '@/test/e2e/support/grid';
import { createSiteWithMembers } from '@/test/e2e/support/sites';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function openSeededGrid(page: Page) {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/grid');
  await expect(getMemberRow(page, 'Bree Walsh')).toBeVisible();
}

test('grid', async ({ page, context }) => {
  await openSeededGrid(page);
  await captureScreen(page, 'grid-filled');

  await clickButton(page, /^\d+ warnings?$/);
  await captureScreen(page, 'grid-warnings');

  await clickButton(page, /^Fatigue limit/);
  await captureScreen(page, 'grid-selection');

  await clickButton(page, /Change the selection/);
  await captureScreen(page, 'grid-selection-sheet');
  await clickButton(page, 'Back to the grid');
  await clickButton(page, 'Done');

  await clickButton(page, /Show the whole quarter/);
  await captureScreen(page, 'grid-quarter-zoom');

  await clickButton(page, /Show days/);
  await context.setOffline(true);
  await expect(page.getByText('Offline – roster is read-only')).toBeVisible();
  await captureScreen(page, 'grid-offline');
});

test('grid sheets', async ({ page }) => {
  await openSeededGrid(page);
  await clickButton(page, 'Publish');
  await expect(page.getByText('Added', { exact: true })).toBeVisible();
  await captureScreen(page, 'grid-publish');
  await clickButton(page, 'Close');

  await clickButton(page, 'Roster options');
  await captureScreen(page, 'grid-options');

  await clickButton(page, 'Minimums on site');
  await captureScreen(page, 'grid-minimums');
  await clickButton(page, 'Close');

  await clickButton(page, 'Search and filter');
  await page.getByRole('textbox', { name: 'Search' }).fill('Zed');
  await captureScreen(page, 'grid-no-match');

  await clickButton(page, 'Filter');
  await captureScreen(page, 'grid-filter');
});

test('first roster, with long names', async ({ page }) => {
  const { session } = await createSiteWithMembers([
    { name: 'Alex Tan', role: 'Supervisor' },
    {
      name: 'Wilhelmina Papadopoulos-Featherstonehaugh',
      role: 'Heavy diesel mechanic and leading hand',
      crewName: 'Fixed plant shutdown maintenance night crew',
    },
  ]);
  await openApp(page, session, '/roster/grid');
  await expect(page.getByText('Start with a swing')).toBeVisible();
  await captureScreen(page, 'grid-first-roster');

  await clickButton(page, 'Pick a swing');
  await captureScreen(page, 'grid-preset');

  await clickButton(page, 'Apply to 1 person');
  await expect(page.getByText('Preset applied')).toBeVisible();
  await expect(page.getByText('Preset applied')).toBeHidden();
  await clickButton(page, 'Publish');
  await captureScreen(page, 'grid-first-publish');
  await clickButton(page, 'Close');

  await page.route('**/edits', (route) => route.abort());
  await clickButton(page, /^Select Wilhelmina/);
  await clickButton(page, 'Set to Nights');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'grid-unsaved');
});

test('grid without crew or data', async ({ page }) => {
  const { session } = await createSiteWithMembers([]);
  await page.route('**/rosters/*', () => {});
  await openApp(page, session, '/roster/grid');
  await expect(page.getByRole('button', { name: 'Roster options' })).toBeVisible();
  await captureScreen(page, 'grid-loading');

  await page.route('**/rosters/*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'grid-error');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('No crew yet')).toBeVisible();
  await captureScreen(page, 'grid-no-crew');
});

test('supervisor grid', async ({ page }) => {
  await openApp(page, await signInSeedUser('supervisor'), '/roster/grid');
  await expect(getMemberRow(page, 'Bree Walsh')).toBeVisible();
  await captureScreen(page, 'grid-supervisor');
});

test('published version', async ({ page }) => {
  const session = await signInSeedUser('superintendent');
  const [site] = (await callApi(session, 'GET /sites')).sites;
  const roster = await callApi(
    session,
    `GET /sites/${site.id}/rosters/${getQuarterStart(site.today)}`,
  );
  await openApp(page, session, `/roster/versions/${roster.publishedVersion.id}`);
  await expect(getMemberRow(page, 'Bree Walsh')).toBeVisible();
  await captureScreen(page, 'grid-version');
});

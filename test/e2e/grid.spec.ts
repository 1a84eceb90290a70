import type { Page, Route } from '@playwright/test';

import { callApi, openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import {
  clickCell,
  dragAcrossCells,
  dragFillHandle,
  getCellCenter,
  getMemberRow,
} from '@/test/e2e/support/grid';
import { editRoster } from '@/test/e2e/support/rosters';
import { createSiteWithMembers } from '@/test/e2e/support/sites';
import { API_URL } from '@/test/e2e/support/urls';
import type { Point } from '@/types/grid';
import type { Roster } from '@/types/rosters';

const QUARTER_START = '2050-07-01';
const GRID_PATH = `/roster/grid?quarter=${QUARTER_START}`;
const WIDE_VIEWPORT = { width: 1440, height: 900 };

/** Opens draft 1, in which Alex Tan starts the quarter with DDN and Bree Walsh is not rostered. */
async function openDraft(page: Page) {
  const { session, site, members } = await createSiteWithMembers([
    { name: 'Alex Tan' },
    { name: 'Bree Walsh' },
  ]);
  await editRoster(session, site.id, [
    { memberId: members[0].id, startDate: QUARTER_START, dayCodes: 'DDN' },
  ]);
  await openApp(page, session, GRID_PATH);
  await expect(getMemberRow(page, 'Alex Tan')).toBeVisible();

  const readSiteApi = (path: string) => callApi(session, `GET /sites/${site.id}${path}`);
  const readRoster = (): Promise<Roster> => readSiteApi(`/rosters/${QUARTER_START}`);
  const readSavedCodes = async () =>
    (await readRoster()).rows.map(({ dayCodes }) => dayCodes.replace(/-+$/, ''));
  return { session, readSiteApi, readRoster, readSavedCodes };
}

async function pressKeys(page: Page, keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

test.use({ viewport: WIDE_VIEWPORT, permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 6: an edit after publishing creates draft 2 and two audit lines', async ({
  page,
}) => {
  const { readSiteApi, readRoster } = await openDraft(page);
  const earlierEventCount = (await readSiteApi('/audit')).events.length;

  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Publish version 1' }).click();
  await expect(page.getByText('Version 1 is published.')).toBeVisible();
  await clickCell(page, ['Alex Tan', '2050-07-01']);
  await page.getByRole('button', { name: 'Set to Leave' }).click();

  await expect(page.getByText('Draft 2 · 1 cell changed')).toBeVisible();
  expect((await readSiteApi('/audit')).events).toHaveLength(earlierEventCount + 2);
  await page.goto(`/roster/versions/${(await readRoster()).publishedVersion!.id}`);
  await expect(getMemberRow(page, 'Alex Tan')).toHaveAccessibleName(/: Days 1 Jul to 2 Jul,/);
  await expect(page.getByText(/^Locked\./)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Set to Leave' })).toBeHidden();
});

test('a mouse drag across rows selects a range to fill', async ({ page }) => {
  const { readSavedCodes } = await openDraft(page);

  await dragAcrossCells(page, ['Alex Tan', '2050-07-03'], ['Bree Walsh', '2050-07-05']);
  await page.getByRole('button', { name: 'Set to Travel' }).click();

  await expect.poll(readSavedCodes).toEqual(['DDTTT', '--TTT']);
});

test('the fill handle repeats the selected days', async ({ page }) => {
  const { readSavedCodes } = await openDraft(page);

  await dragAcrossCells(page, ['Alex Tan', '2050-07-01'], ['Alex Tan', '2050-07-03']);
  await dragFillHandle(page, ['Alex Tan', '2050-07-03'], ['Alex Tan', '2050-07-08']);

  await expect.poll(readSavedCodes).toEqual(['DDNDDNDD', '']);
});

test('arrow keys, Shift and a letter key fill a range', async ({ page }) => {
  const { readSavedCodes } = await openDraft(page);

  await pressKeys(page, ['ArrowDown', 'ArrowRight', 'Shift+ArrowRight', 'Shift+ArrowDown', 'o']);

  await expect.poll(readSavedCodes).toEqual(['DOO', '-OO']);
});

test('the keyboard undoes and redoes', async ({ page }) => {
  const { readSavedCodes } = await openDraft(page);
  await clickCell(page, ['Bree Walsh', '2050-07-01']);
  await pressKeys(page, ['t', 'ArrowRight', 's']);

  await pressKeys(page, ['ControlOrMeta+z', 'ControlOrMeta+z', 'ControlOrMeta+Shift+z']);

  await expect.poll(readSavedCodes).toEqual(['DDN', 'T']);
});

test('30 September can be rostered', async ({ page }) => {
  const { readSavedCodes } = await openDraft(page);

  await clickCell(page, ['Bree Walsh', '2050-09-30']);
  await page.keyboard.press('d');

  await expect.poll(readSavedCodes).toEqual(['DDN', `${'-'.repeat(91)}D`]);
});

test('copy puts tab-separated cells on the clipboard', async ({ page }) => {
  await openDraft(page);

  await dragAcrossCells(page, ['Alex Tan', '2050-07-02'], ['Bree Walsh', '2050-07-03']);
  await page.keyboard.press('ControlOrMeta+c');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('D\tN\n-\t-');
});

test("paste takes a spreadsheet's cells", async ({ page }) => {
  const { readSavedCodes } = await openDraft(page);
  await page.evaluate(() => navigator.clipboard.writeText('R&R\tAL\r\nNS\tT\r\n'));

  await clickCell(page, ['Alex Tan', '2050-07-02']);
  await page.keyboard.press('ControlOrMeta+v');

  await expect.poll(readSavedCodes).toEqual(['DOL', '-NT']);
});

test('paste refuses text that is not a day type', async ({ page }) => {
  await openDraft(page);
  await page.evaluate(() => navigator.clipboard.writeText('N\tFitter'));

  await clickCell(page, ['Alex Tan', '2050-07-01']);
  await page.keyboard.press('ControlOrMeta+v');

  await expect(page.getByText("Nothing was pasted. “Fitter” isn't a day type")).toBeVisible();
  await expect(getMemberRow(page, 'Alex Tan')).toHaveAccessibleName(/: Days 1 Jul to 2 Jul,/);
});

test("two tabs keep each other's unsent edits", async ({ page, context }) => {
  const { readSavedCodes } = await openDraft(page);
  const otherTab = await context.newPage();
  await otherTab.goto(GRID_PATH);
  await expect(getMemberRow(otherTab, 'Alex Tan')).toBeVisible();
  await context.route('**/edits', (route) => route.fulfill({ status: 503, json: {} }));
  await clickCell(page, ['Alex Tan', '2050-07-01']);
  await page.keyboard.press('l');
  await clickCell(otherTab, ['Bree Walsh', '2050-07-01']);
  await otherTab.keyboard.press('n');

  await page.close();
  await context.unroute('**/edits');

  await expect.poll(readSavedCodes).toEqual(['LDN', 'N']);
});

test("a tab's newer edit waits for another tab's stalled request", async ({ page, context }) => {
  const { readSavedCodes } = await openDraft(page);
  const otherTab = await context.newPage();
  await otherTab.goto(GRID_PATH);
  await clickCell(otherTab, ['Bree Walsh', '2050-07-01']);
  const stalledRoute = new Promise<Route>((resolve) =>
    page.route('**/edits', resolve, { times: 1 }),
  );
  await clickCell(page, ['Bree Walsh', '2050-07-01']);
  await page.keyboard.press('l');
  const route = await stalledRoute;

  await otherTab.keyboard.press('n');
  await expect
    .poll(() => otherTab.evaluate(async () => (await navigator.locks.query()).pending))
    .toHaveLength(1);
  await route.continue();

  await expect.poll(readSavedCodes).toEqual(['DDN', 'N']);
});

test("another editor's change arrives live", async ({ page, openDevice }) => {
  const { session } = await openDraft(page);
  const otherPage = await openDevice({ viewport: WIDE_VIEWPORT });
  await openApp(otherPage, session, GRID_PATH);

  await clickCell(otherPage, ['Bree Walsh', '2050-07-01']);
  await otherPage.keyboard.press('n');

  await expect(getMemberRow(page, 'Bree Walsh')).toHaveAccessibleName(/: Nights 1 Jul,/);
});

test('a cold start without the API shows the cached roster as read-only', async ({ page }) => {
  await openDraft(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('DDN-')),
  );
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByText('Offline – roster is read-only')).toBeVisible();
  await expect(getMemberRow(page, 'Alex Tan')).toHaveAccessibleName(/: Days 1 Jul to 2 Jul,/);
  await expect(page.getByRole('button', { name: 'Set to Leave' })).toBeHidden();
});

test('the last of 2,000 members is reachable by scrolling, with few rows mounted', async ({
  page,
}) => {
  const { session } = await createSiteWithMembers([]);
  const rows = Array.from({ length: 2000 }, (_, rowIndex) => ({
    memberId: String(rowIndex),
    name: `Member ${rowIndex + 1}`,
    role: 'Fitter',
    crewName: 'A crew',
    dayCodes: ''.padEnd(92, 'DDDDDDDDOOOOOO'),
    publishedDayCodes: null,
    overrides: [],
  }));
  await page.route(`**/rosters/${QUARTER_START}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), rows } });
  });
  await openApp(page, session, GRID_PATH);
  await getMemberRow(page, 'Member 1').hover();

  await page.mouse.wheel(0, 100_000);

  await expect(getMemberRow(page, 'Member 2000')).toBeInViewport();
  await expect(page.getByText('8 Jul', { exact: true })).toBeInViewport();
  expect(await page.getByRole('img', { name: /^Member/ }).count()).toBeLessThan(40);
});

test.describe('in a phone browser', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  // Playwright's touchscreen only taps, so a drag goes through the DevTools protocol.
  async function createFinger(page: Page) {
    const devTools = await page.context().newCDPSession(page);
    const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
      pressAt: (point: Point) => dispatchTouch('touchStart', [point]),
      moveTo: (point: Point) => dispatchTouch('touchMove', [point]),
      liftOff: () => dispatchTouch('touchEnd', []),
    };
  }

  test('a swipe scrolls the days and selects nothing', async ({ page }) => {
    await openDraft(page);
    const finger = await createFinger(page);
    const { y } = await getCellCenter(page, ['Bree Walsh', '2050-07-01']);

    await Promise.all([finger.pressAt({ x: 350, y }), finger.moveTo({ x: 300, y })]);
    await finger.moveTo({ x: 150, y });
    await finger.liftOff();

    await expect(page.getByRole('group', { name: 'Roster grid' })).not.toHaveJSProperty(
      'scrollLeft',
      0,
    );
    await expect(page.getByRole('button', { name: 'Select Bree Walsh' })).toBeInViewport({
      ratio: 1,
    });
    await expect(page.getByTestId('fill-handle')).toBeHidden();
  });

  test('a drag held at the edge scrolls on to the last day', async ({ page }) => {
    await openDraft(page);
    const finger = await createFinger(page);
    const startPoint = await getCellCenter(page, ['Bree Walsh', '2050-07-02']);

    await finger.pressAt(startPoint);
    await expect(page.getByTestId('fill-handle')).toBeVisible();
    await finger.moveTo({ x: 385, y: startPoint.y });
    await expect(page.getByRole('group', { name: 'Roster grid' })).toHaveJSProperty(
      'scrollLeft',
      2666,
    );
    await finger.liftOff();

    await expect(page.getByText('2 Jul – 30 Sep · 91 days')).toBeVisible();
  });
});

import type { Page } from '@playwright/test';

import { createAccount, openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { readPlannerRecords, writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { createPatternWrite } from '@/test/support/patterns';

async function createWorker(anchorDate = '2027-03-01') {
  const session = await createAccount();
  await writePlannerRecords(session, [createPatternWrite({ onDays: 14, offDays: 7, anchorDate })]);
  return session;
}

/** Checks each cell from firstDay to lastDay against labelSuffix, such as "March, Off". */
async function expectDays(page: Page, firstDay: number, lastDay: number, labelSuffix: string) {
  for (let day = firstDay; day <= lastDay; day++) {
    await expect(
      page.getByRole('button', { name: new RegExp(` ${day} ${labelSuffix}`) }),
    ).toBeVisible();
  }
}

test('acceptance 1: 2/2 from 1 March shows 1–14 March on and 15–28 March off', async ({ page }) => {
  await openApp(page, await createAccount(), '/planner/calendar?month=2027-03');

  await page.getByRole('radio', { name: '2/2' }).click();
  await page.getByLabel('First day on shift').fill('2027-03-01');
  await page.getByRole('button', { name: 'Use this swing' }).click();

  await expectDays(page, 1, 14, 'March, Days');
  await expectDays(page, 15, 28, 'March, Off');
});

test('daylight saving in Sydney does not move a swing', async ({ openDevice }) => {
  const page = await openDevice({ timezoneId: 'Australia/Sydney' });

  await openApp(page, await createWorker('2026-09-28'), '/planner/calendar?month=2026-10');

  await expectDays(page, 1, 11, 'October, Days');
  await expectDays(page, 12, 18, 'October, Off');
});

test('14/7 anchored on 1 March has 22–28 February off', async ({ page }) => {
  await openApp(page, await createWorker('2027-03-01'), '/planner/calendar?month=2027-02');

  await expectDays(page, 22, 28, 'February, Off');
});

test('a day edited at 05:30 in Perth is the same date in Toronto', async ({ openDevice }) => {
  const session = await createWorker();
  const perthPage = await openDevice({ timezoneId: 'Australia/Perth' });
  await perthPage.clock.setSystemTime(new Date('2026-11-10T05:30:00+08:00'));
  await openApp(perthPage, session, '/planner/calendar');

  await perthPage.getByRole('button', { name: ', today' }).click();
  await perthPage.getByRole('radio', { name: 'Sick' }).click();
  await perthPage.getByRole('button', { name: 'Save' }).click();
  await expect.poll(async () => (await readPlannerRecords(session, 'dayEntry')).size).toBe(1);

  const torontoPage = await openDevice({ timezoneId: 'America/Toronto' });
  await openApp(torontoPage, session, '/planner/calendar?month=2026-11');
  await expect(torontoPage.getByRole('button', { name: 'Tue 10 November, Sick' })).toBeVisible();
});

test('a swipe to the left shows the next month', async ({ page }) => {
  await openApp(page, await createWorker(), '/planner/calendar?month=2027-03');
  const { x, y } = (await page.getByRole('button', { name: 'Sat 20 March' }).boundingBox())!;

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 25, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'April 2027' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

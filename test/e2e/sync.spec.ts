import type { Page } from '@playwright/test';

import { createAccount, openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { readPlannerRecords, writePlannerRecords } from '@/test/e2e/support/plannerRecords';
import { API_URL } from '@/test/e2e/support/urls';
import { createPatternWrite } from '@/test/support/patterns';
import type { Session } from '@/types/auth';

const API_PATTERN = `${API_URL}/**`;

async function createWorker() {
  const session = await createAccount();
  await writePlannerRecords(session, [createPatternWrite({ onDays: 8, offDays: 6 })]);
  return session;
}

async function openMarch(page: Page, session: Session) {
  await openApp(page, session, '/planner/calendar?month=2027-03');
  await expect(page.getByRole('button', { name: 'Wed 10 March,' })).toBeVisible();
}

async function saveSickDay(page: Page, dayName: string) {
  await page.getByRole('button', { name: `${dayName},` }).click();
  await page.getByRole('radio', { name: 'Sick' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: `${dayName}, Sick` })).toBeVisible();
}

async function readEntryDates(session: Session) {
  return [...(await readPlannerRecords(session, 'dayEntry')).keys()];
}

test('acceptance 2: an offline edit shows as pending, then reaches a second device', async ({
  page,
  context,
  openDevice,
}) => {
  const session = await createWorker();
  await openMarch(page, session);
  await context.setOffline(true);
  await expect(page.getByText('Offline · edits save on this device')).toBeVisible();

  await saveSickDay(page, 'Wed 10 March');
  await expect(page.getByText('Offline · 1 edit waiting to sync')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(() => readEntryDates(session)).toEqual(['2027-03-10']);
  await expect(page.getByText('waiting to sync')).toBeHidden();
  const secondDevice = await openDevice();
  await openMarch(secondDevice, session);
  await expect(secondDevice.getByRole('button', { name: 'Wed 10 March, Sick' })).toBeVisible();
});

test('edits from two tabs survive closing the app while the API is unreachable', async ({
  page,
  context,
}) => {
  const session = await createWorker();
  await openMarch(page, session);
  await context.route(API_PATTERN, (route) => route.abort());
  const secondTab = await context.newPage();
  await openMarch(secondTab, session);
  await saveSickDay(page, 'Wed 10 March');
  await saveSickDay(secondTab, 'Thu 11 March');

  await Promise.all([page.close(), secondTab.close()]);
  const relaunchedTab = await context.newPage();
  await openMarch(relaunchedTab, session);

  await expect(relaunchedTab.getByText('Offline · 2 edits waiting to sync')).toBeVisible();
  await context.unroute(API_PATTERN);
  await expect.poll(() => readEntryDates(session)).toEqual(['2027-03-10', '2027-03-11']);
});

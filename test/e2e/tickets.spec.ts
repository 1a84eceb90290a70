import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { readPlannerRecords } from '@/test/e2e/support/plannerRecords';
import { createWorker } from '@/test/e2e/support/worker';
import { createTicketWrite } from '@/test/support/ticketRecords';

async function startTicket(page: Page, name: string) {
  await page.getByRole('button', { name: 'Add ticket' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

async function choosePhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
}

async function expectFullScreenPhoto(page: Page) {
  await page.getByRole('button', { name: 'Open photo full screen' }).click();
  await expect(page.getByAltText('Forklift, full size')).toHaveJSProperty('naturalWidth', 1024);
}

test('acceptance 4: a ticket that expires in 20 days is due soon and shows its reminder', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-03-09T10:00Z');
  await openApp(page, await createWorker(), '/planner/tickets');

  await startTicket(page, 'Forklift');
  await page.getByLabel('Expiry date').fill('2027-03-29');
  await page.getByRole('button', { name: 'Save ticket' }).click();

  await page.getByRole('button', { name: /Forklift.*Due soon/i }).click();
  await expect(page.getByText('Mon 22 Mar 2027, 9:00 am')).toBeVisible();
});

test('a photo added offline opens offline, and then on a second device', async ({
  page,
  openDevice,
}) => {
  const session = await createWorker();
  await openApp(page, session, '/planner/tickets');
  await startTicket(page, 'Forklift');
  await page.context().setOffline(true);

  await choosePhoto(page);
  await page.getByRole('button', { name: 'Save ticket' }).click();
  await page.getByRole('button', { name: /Forklift/ }).click();
  await expectFullScreenPhoto(page);

  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.context().setOffline(false);
  await upload;
  await expect.poll(async () => (await readPlannerRecords(session, 'ticket')).size).toBe(1);

  const secondPage = await openDevice();
  await openApp(secondPage, session, '/planner/tickets');
  await secondPage.getByRole('button', { name: /Forklift/ }).click();
  await expect(secondPage.getByAltText('Photo of Forklift')).toBeVisible();
  await secondPage.context().setOffline(true);
  await expectFullScreenPhoto(secondPage);
});

test('Zoom in enlarges a full-screen photo by half', async ({ page }) => {
  await openApp(page, await createWorker(), '/planner/tickets');
  await startTicket(page, 'Forklift');
  await choosePhoto(page);
  await expectFullScreenPhoto(page);
  const photo = page.getByAltText('Forklift, full size');
  const getPhotoWidth = async () => (await photo.boundingBox())!.width;
  const initialWidth = await getPhotoWidth();

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(getPhotoWidth).toBe(initialWidth * 1.5);
});

test('swiping deletes a ticket, and Undo restores it', async ({ page }) => {
  await openApp(
    page,
    await createWorker([createTicketWrite(randomUUID(), { name: 'Forklift' })]),
    '/planner/tickets',
  );
  const row = page.getByRole('button', { name: /Forklift/ });
  const { x, y, width } = (await row.boundingBox())!;

  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('No tickets yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeVisible();
});

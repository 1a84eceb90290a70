import { randomUUID } from 'node:crypto';

import { openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createWorker } from '@/test/e2e/support/worker';
import { captureScreen } from '@/test/screenshots/support/captureScreen';
import { createTicketWrite } from '@/test/support/ticketRecords';

test('tickets', async ({ page }) => {
  await openApp(page, await signInSeedUser('worker'), '/planner/tickets');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await captureScreen(page, 'tickets');

  await page.getByRole('button', { name: /Working at Heights/ }).click();
  await expect(page.getByAltText('Photo of Working at Heights')).toBeVisible();
  await captureScreen(page, 'tickets-details');

  await page.getByRole('button', { name: 'Open photo full screen' }).click();
  await captureScreen(page, 'tickets-photo');

  await page.getByRole('button', { name: 'Close photo' }).click();
  await page.getByRole('button', { name: 'Edit ticket' }).click();
  await captureScreen(page, 'tickets-edit');
});

test('an empty wallet', async ({ page }) => {
  await openApp(page, await createWorker(), '/planner/tickets');
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await captureScreen(page, 'tickets-empty');

  await page.getByRole('button', { name: 'Add ticket' }).click();
  await page.getByRole('button', { name: 'Save ticket' }).click();
  await captureScreen(page, 'tickets-add-refused');
});

test('a full wallet with long names, offline', async ({ page }) => {
  const name = 'Operate Elevating Work Platform, Boom Length 11 Metres or More';
  const writes = Array.from({ length: 8 }, (_, index) =>
    createTicketWrite(randomUUID(), {
      name,
      expiryDate: `${2024 + index}-12-01`,
      photoId: randomUUID(),
    }),
  );
  await openApp(page, await createWorker(writes), '/planner/tickets');
  await expect(page.getByText('Needs attention')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'tickets-long-names');

  await page.getByRole('button', { name }).first().click();
  await captureScreen(page, 'tickets-photo-missing');
});

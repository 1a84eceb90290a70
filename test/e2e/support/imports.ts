import { expect, type Page } from '@playwright/test';

import { openApp } from '@/test/e2e/support/accounts';
import { createSiteWithMembers } from '@/test/e2e/support/sites';

/** Creates a site and opens its Import / export screen. */
export async function openImportScreen(
  page: Page,
  ...siteArguments: Parameters<typeof createSiteWithMembers>
) {
  const { session, site } = await createSiteWithMembers(...siteArguments);
  await openApp(page, session, '/roster/import-export');
  return { session, site };
}

export async function chooseFile(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export function uploadCsv(page: Page, lines: string[], buttonName = 'Choose a file') {
  return chooseFile(page, buttonName, 'Shutdown crew.csv', Buffer.from(lines.join('\n')));
}

/** Creates a site and previews a file of 2,000 valid rows. */
export async function previewLargeFile(page: Page) {
  await openImportScreen(page, []);
  const lines = Array.from(
    { length: 2000 },
    (_, index) => `Member ${index},0${413_000_000 + index},Fitter,A crew`,
  );
  await uploadCsv(page, ['Name,Mobile,Role,Crew', ...lines]);
  await page.getByRole('button', { name: 'Preview rows' }).click();
  await expect(page.getByText('2,000 rows ready')).toBeVisible();
}

export async function throttleUploads(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 5000,
  });
}

/** page.route would pause the request before its upload; this pauses it afterwards. */
export async function pauseCommitResponse(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  devTools.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method === 'OPTIONS') void devTools.send('Fetch.continueRequest', { requestId });
  });
  await devTools.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/import/commit', requestStage: 'Response' }],
  });
}

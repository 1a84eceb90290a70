import type { Page } from '@playwright/test';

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

import type { Page } from '@playwright/test';

/** Resolves once the service worker has stored the app and controls page. */
export async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

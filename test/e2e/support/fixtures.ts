import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

interface Fixtures {
  pageErrors: string[];
  /** Opens another device: a page with its own storage. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

// The browser itself logs these for a refused or offline request.
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection/;

async function prepareContext(context: BrowserContext, pageErrors: string[]) {
  context.on('weberror', (webError) => pageErrors.push(webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      pageErrors.push(message.text());
  });
  // Against a running Metro, a saved file would otherwise reload the page during a test.
  if (process.env.E2E_WEB_URL) await context.routeWebSocket(/\/(hot|message)$/, () => {});
}

/** Playwright's test, which also fails on an uncaught exception or a console error. */
export const test = base.extend<Fixtures>({
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      await prepareContext(context, pageErrors);
      await provide(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepareContext(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };

import { openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { captureScreen } from '@/test/screenshots/support/captureScreen';

test('crash', async ({ page, pageErrors }) => {
  await page.route('**/sites/*/absence-report*', (route) => route.fulfill({ json: {} }));
  await openApp(page, await signInSeedUser('superintendent'), '/roster/absence-report');
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  // Against a running Metro, Expo covers the page with its own error overlay.
  await page.evaluate(() => document.querySelector('#error-overlay')?.remove());
  await captureScreen(page, 'crash');

  // splice removes the expected errors, which would otherwise fail the fixture's check.
  expect(pageErrors.splice(0).join()).toContain('shiftCount');
});

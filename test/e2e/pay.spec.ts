import { openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createWorker } from '@/test/e2e/support/worker';
import { createPayProfileWrite } from '@/test/support/payRecords';

test.beforeEach(async ({ page }) => {
  const profileWrite = createPayProfileWrite({ dayRate: 1000, superRate: 0.12, savingsPct: 0.1 });
  await openApp(page, await createWorker([profileWrite]), '/planner/pay');
});

test('acceptance 3: simulating +100 raises gross by 100 × on days and leaves the base', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Simulate' }).click();

  await page.getByRole('textbox', { name: 'Day rate change' }).fill('+100');

  await expect(page.getByRole('row', { name: /^Gross:/ }).getByRole('cell')).toHaveText([
    '$183,000',
    '$201,300',
    '+$18,300',
  ]);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('183 days on site at $1,000 a day')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Gross $183,000' })).toBeVisible();
});

test('tapping a bar of the chart shows that month', async ({ page }) => {
  const firstBar = page.getByTestId('bar-chart').locator('rect[opacity]').first();

  // The chart's own touch surface covers its bars.
  await firstBar.click({ force: true });

  await expect(page.getByRole('group', { name: 'Gross $17,000' })).toBeVisible();
});

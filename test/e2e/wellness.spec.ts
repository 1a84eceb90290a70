import { openApp } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { readPlannerRecords } from '@/test/e2e/support/plannerRecords';
import { createWorker } from '@/test/e2e/support/worker';

test('a habit tick and a check-in made offline reach a second device', async ({
  page,
  openDevice,
}) => {
  const session = await createWorker();
  await openApp(page, session, '/planner/wellness');
  await page.getByRole('button', { name: 'Add habit' }).click();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Gym', exact: true }).click();
  await page.getByRole('button', { name: 'Save habit' }).click();
  await page.getByRole('checkbox', { name: 'Gym done today' }).click();
  await page.getByRole('radiogroup', { name: 'Mood' }).getByRole('radio', { name: '4' }).click();
  await page.getByRole('radiogroup', { name: 'Fatigue' }).getByRole('radio', { name: '3' }).click();
  await page.context().setOffline(false);
  await expect.poll(async () => (await readPlannerRecords(session, 'wellbeingLog')).size).toBe(1);

  const secondPage = await openDevice();
  await openApp(secondPage, session, '/planner/wellness');
  await expect(secondPage.getByText('Every day · 1 day streak')).toBeVisible();
  await expect(secondPage.getByText('Score 71')).toBeVisible();
});

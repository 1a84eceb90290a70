import type { Page } from '@playwright/test';

import { createAccount, openApp, signInSeedUser } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';

// More than any screen below has, so that the focus wraps around.
const TAB_PRESS_COUNT = 60;

test.use({ viewport: { width: 1440, height: 900 } });

async function openCalendar(page: Page) {
  await openApp(page, await signInSeedUser('worker'), '/planner/calendar');
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();
}

async function listTabStopNames(page: Page) {
  const names: string[] = [];
  for (let pressIndex = 0; pressIndex < TAB_PRESS_COUNT; pressIndex += 1) {
    await page.keyboard.press('Tab');
    const name = await page.evaluate(
      () => document.activeElement!.ariaLabel ?? document.activeElement!.textContent,
    );
    names.push(name);
  }
  return names;
}

for (const key of ['Space', 'Enter']) {
  test(`${key} selects a tab`, async ({ page }) => {
    await openCalendar(page);

    await page.getByRole('tab', { name: 'Year' }).press(key);

    await expect(page.getByRole('tab', { name: 'Year', selected: true })).toBeVisible();
  });

  test(`${key} checks a radio`, async ({ page }) => {
    await openApp(page, await createAccount(), '/planner/calendar');
    const radio = page.getByRole('radio', { name: 'Nights', exact: true });

    await radio.press(key);

    await expect(radio).toBeChecked();
  });

  test(`${key} toggles a checkbox once`, async ({ page }) => {
    await openApp(page, await signInSeedUser('superintendent'), '/roster/leave');
    const checkbox = page.getByRole('checkbox', { name: /Waiting/ });

    await checkbox.press(key);

    await expect(checkbox).toBeChecked();
  });
}

test('Tab shows a focus ring', async ({ page }) => {
  await openCalendar(page);

  await page.getByRole('button', { name: 'Next month' }).press('Tab');

  await expect(page.locator(':focus')).toHaveCSS('outline', 'rgb(27, 110, 243) solid 2px');
});

test("the site switcher's focus ring ends above the title's letters", async ({ page }) => {
  await openApp(page, await signInSeedUser('superintendent'), '/roster/crew');
  const titleBox = await page.getByRole('heading', { name: 'Crew', exact: true }).boundingBox();

  const switcherBox = await page.getByRole('button', { name: /switch site/ }).boundingBox();

  const expectedLeading = 5;
  expect(switcherBox!.y + switcherBox!.height).toBeLessThan(titleBox!.y + expectedLeading);
});

test('Escape closes a sheet and returns the focus to its button', async ({ page }) => {
  await openCalendar(page);
  const button = page.getByRole('button', { name: /Am I home on/ });
  await button.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button).toBeFocused();
});

for (const destination of ['Pay', 'My swing', 'Settings']) {
  test(`Tab skips the calendar while ${destination} covers it`, async ({ page }) => {
    await openCalendar(page);
    await page.getByRole('navigation').getByRole('button', { name: destination }).press('Enter');
    await expect(page.getByRole('heading', { name: destination, exact: true })).toBeVisible();

    const tabStopNames = await listTabStopNames(page);

    expect(tabStopNames).toContain('Planner');
    expect(tabStopNames).not.toContain('Next month');
  });
}

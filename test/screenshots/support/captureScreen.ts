import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const HEIGHTS_BY_WIDTH: Record<string, number> = { 360: 640, 390: 844, 1440: 900 };
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '390').split(',');
const REPAINT_DELAY_MS = 300;

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/**
 * Saves screenshots/<width>/<name>-<theme>.png for both themes and each of SCREENSHOT_WIDTHS.
 * With SCREENSHOT_AXE=1, an axe violation also fails the test.
 */
export async function captureScreen(page: Page, name: string) {
  const originalViewport = page.viewportSize()!;
  for (const width of WIDTHS) {
    await page.setViewportSize({ width: Number(width), height: HEIGHTS_BY_WIDTH[width] });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DELAY_MS);
      const path = `screenshots/${width}/${name}-${colorScheme}.png`;
      await page.screenshot({ path });
      if (process.env.SCREENSHOT_AXE)
        expect.soft(await listAccessibilityViolations(page), path).toEqual([]);
    }
  }
  await page.setViewportSize(originalViewport);
}

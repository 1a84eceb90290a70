import type { Page } from '@playwright/test';

import { countDaysBetween } from '@/domain/calendarDate';
import { countQuarterDays, getQuarterStart } from '@/domain/quarter';
import type { Point } from '@/types/grid';

type Cell = [memberName: string, date: string];

/** The accessible name of a row lists its runs, such as "Alex Tan: Days 1 Jul to 7 Jul". */
export function getMemberRow(page: Page, memberName: string) {
  return page.getByRole('img', { name: `${memberName}:` });
}

async function getCellBox(page: Page, [memberName, date]: Cell) {
  const rowBox = (await getMemberRow(page, memberName).boundingBox())!;
  const quarterStart = getQuarterStart(date);
  const width = rowBox.width / countQuarterDays(quarterStart);
  return { ...rowBox, x: rowBox.x + countDaysBetween(quarterStart, date) * width, width };
}

export async function getCellCenter(page: Page, cell: Cell): Promise<Point> {
  const { x, y, width, height } = await getCellBox(page, cell);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function clickCell(page: Page, cell: Cell) {
  const { x, y } = await getCellCenter(page, cell);
  await page.mouse.click(x, y);
}

async function dragMouse(page: Page, startPoint: Point, endPoint: Point) {
  await page.mouse.move(startPoint.x, startPoint.y);
  await page.mouse.down();
  await page.mouse.move(endPoint.x, endPoint.y, { steps: 4 });
  await page.mouse.up();
}

export async function dragAcrossCells(page: Page, startCell: Cell, endCell: Cell) {
  await dragMouse(page, await getCellCenter(page, startCell), await getCellCenter(page, endCell));
}

export async function dragFillHandle(page: Page, lastSelectedCell: Cell, endCell: Cell) {
  const { x, y, width, height } = await getCellBox(page, lastSelectedCell);
  await dragMouse(
    page,
    { x: x + width - 2, y: y + height - 2 },
    await getCellCenter(page, endCell),
  );
}

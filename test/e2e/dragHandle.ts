import type { Locator, Page } from "@playwright/test";
import { expect } from "./fixtures";

/** Drags a sortable row by `handle` onto the row that contains `target`. */
export async function dragHandle(page: Page, handle: Locator, target: Locator) {
  // The grid ignores a touch until it has measured its rows and positioned them absolutely.
  await expect(page.locator('[style*="position: absolute"]').filter({ has: handle })).toBeVisible();
  await handle.hover();
  const [handleBox, targetBox] = [await handle.boundingBox(), await target.boundingBox()];
  await page.mouse.down();
  // A row is scaled up once the hold has activated its drag.
  await expect.poll(async () => (await handle.boundingBox()).width).toBeGreaterThan(handleBox.width);
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y + targetBox.height / 2, { steps: 20 });
  // The order changes on a later frame.
  await expect.poll(async () => (await target.boundingBox()).y).not.toBe(targetBox.y);
  await page.mouse.up();
}

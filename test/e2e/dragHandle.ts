import type { Locator, Page } from "@playwright/test";
import { expect, getButton } from "./fixtures";

/** Drags a sortable row by `handle` onto the row that contains `target`. */
export async function dragHandle(page: Page, handle: Locator, target: Locator) {
  await expect(handle).toBeVisible();
  await expect(page.getByTestId("sortable-placeholder")).toHaveCount(0);
  let handleBox, targetBox;
  // The grid ignores a hold that starts before it has measured its rows, and does not show when it has.
  await expect(async () => {
    if (handleBox) {
      // Releasing an ignored hold counts as a tap, which opens the move sheet.
      await page.mouse.up();
      await getButton(page, "Close").click();
    }
    await handle.hover();
    [handleBox, targetBox] = [await handle.boundingBox(), await target.boundingBox()];
    await page.mouse.down();
    // A row is scaled up once the hold has activated its drag.
    await expect
      .poll(async () => (await handle.boundingBox()).width, { timeout: 3_000 })
      .toBeGreaterThan(handleBox.width);
  }).toPass({ timeout: 20_000 });
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y + targetBox.height / 2, { steps: 20 });
  // The order changes on a later frame.
  await expect.poll(async () => (await target.boundingBox()).y).not.toBe(targetBox.y);
  await page.mouse.up();
}

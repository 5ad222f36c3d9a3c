import type { Page } from "@playwright/test";
import { expect, getButton, getVisibleText } from "./fixtures";

/** Presses "Copy link" and resolves to the clipboard's text. */
export async function copyLink(page: Page) {
  await getButton(page, "Copy link").click();
  await expect(getVisibleText(page, "Link copied")).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

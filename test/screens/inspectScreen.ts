import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, getButton, test } from "../e2e/fixtures";

const RESIZE_WAIT_MS = 300;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 1280, height: 812 },
  { width: 375, height: 812 },
];

export const LONG_PERSON_NAME = "Maximiliana Featherstonehaugh-Oyelaran";
export const LONG_DOG_NAME = "Sir Reginald Wigglesworth the Third";
export const LONG_TITLE = "Settle on the mat while visitors come through the front door and sit down";

/** A color scheme change takes one frame to reach React and another to paint. */
function waitForPaint(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function saveScreenshots(page: Page, name: string, colorScheme: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    // A sortable list measures its rows again, on a timer, after a resize.
    await page.waitForTimeout(RESIZE_WAIT_MS);
    await page.screenshot({ path: `screenshots/${colorScheme}-${viewport.width}/${name}.png` });
  }
}

async function expectNoSeriousViolations(page: Page, name: string, colorScheme: string) {
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // Only contrast differs between the two color schemes.
  const { violations } = await (colorScheme === "dark" ? axe.withRules("color-contrast") : axe).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
  expect.soft(seriousViolations, `axe violations on "${name}" (${colorScheme})`).toEqual([]);
}

/** Saves the visible screen at each width under `npm run screenshots`, and checks it with axe under `npm test`. */
export async function inspectScreen(page: Page, name: string) {
  await expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);
  const inspect = test.info().project.name === "screenshots" ? saveScreenshots : expectNoSeriousViolations;
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await inspect(page, name, colorScheme);
  }
}

/** Opens a sheet with the button `buttonName`, inspects it and closes it. */
export async function inspectSheet(page: Page, buttonName: string, name: string) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, "Close").last()).toBeVisible();
  await inspectScreen(page, name);
  await getButton(page, "Close").last().click();
}

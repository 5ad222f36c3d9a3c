import type { Page } from "@playwright/test";

export function getTaskRow(page: Page, title: string) {
  return page.getByTestId("task-row").filter({ hasText: title, visible: true });
}

export function openTaskRow(page: Page, title: string) {
  return getTaskRow(page, title).getByRole("button").first().click();
}

export function getRadio(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true });
}

export function getReminderBanner(page: Page) {
  return page.getByTestId("reminder-banner").filter({ visible: true });
}

/** The `openApp` options that start the page's clock at `epochMs`. */
export function startClockAt(epochMs: number) {
  return { preparePage: (page: Page) => page.clock.install({ time: epochMs }) };
}

/** Moves the clock without running timers, as in the background, then returns the app to the foreground. */
export async function resumeAppAt(page: Page, epochMs: number) {
  await page.clock.setSystemTime(epochMs);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

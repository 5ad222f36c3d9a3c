import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { initializeAdmin } from "../../dev/seed/admin";
import type { SeededUser } from "../../dev/seed/users";
import { createSignedInStorage, PHONE_OPTIONS, setOnline } from "../support/browser";

type OpenAppOptions = BrowserContextOptions & {
  /** Runs before the first navigation, for example to install `page.clock`. */
  preparePage?: (page: Page) => Promise<unknown>;
};

type Fixtures = {
  /** Opens `path` on a device of its own, signed in as `user` or, with null, signed out. */
  openApp: (user: SeededUser | null, path?: string, options?: OpenAppOptions) => Promise<Page>;
  /** Patterns of the console errors that a test causes on purpose. Any other console error fails it. */
  expectedConsoleErrors: RegExp[];
};

/** Chromium itself logs each request that the server refuses, such as a wrong password or a paywall. */
export const REFUSED_REQUEST_ERROR = /Failed to load resource: the server responded with a status of 4\d\d/;
const OFFLINE_REQUEST_ERROR = /Failed to load resource: net::ERR_INTERNET_DISCONNECTED/;
/** The emulator can lose a channel's session just after it starts. The SDK then opens a new channel. */
const LOST_CHANNEL_ERROR = /status of 400 .*Firestore\/(Listen|Write)\/channel.*&RID=rpc&/;

initializeAdmin();

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  expectedConsoleErrors: async ({}, provide) => provide([OFFLINE_REQUEST_ERROR, LOST_CHANNEL_ERROR]),
  openApp: async ({ browser, expectedConsoleErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];
    await provide(async (user, path = "/", { preparePage, ...options } = {}) => {
      const storageState = user ? await createSignedInStorage(user) : undefined;
      const context = await browser.newContext({ ...PHONE_OPTIONS, storageState, ...options });
      contexts.push(context);
      context.on(
        "console",
        (message) =>
          message.type() === "error" && consoleErrors.push(`${message.text()} (${message.location().url})`),
      );
      context.on("weberror", (webError) =>
        consoleErrors.push(webError.error().stack ?? webError.error().message),
      );
      const page = await context.newPage();
      await setOnline(page, true);
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });
    const unexpectedErrors = consoleErrors.filter(
      (text) => !expectedConsoleErrors.some((pattern) => pattern.test(text)),
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedErrors).toEqual([]);
  },
});

/** Earlier screens of the stack stay in the document, so text is matched only where it is visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export { expect, setOnline };

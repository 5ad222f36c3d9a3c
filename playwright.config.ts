import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./test/support/chromium";

export default defineConfig({
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    // The same walk through every screen serves both; `inspectScreen` acts on the project's name.
    { name: "accessibility", testDir: "test/screens", timeout: 300_000 },
    { name: "screenshots", testDir: "test/screens", timeout: 300_000 },
  ],
  tsconfig: "tsconfig.json",
  fullyParallel: true,
  forbidOnly: true,
  // Workers share one set of emulators, and a CI machine can have as few as two cores.
  workers: process.env.CI ? 1 : 2,
  retries: 0,
  reporter: "list",
  timeout: 120_000,
  // The emulator starts a process for a function's first call, which takes seconds on a busy machine.
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumLaunchOptions, actionTimeout: 20_000, screenshot: "only-on-failure" },
  globalSetup: "./test/support/webServer.ts",
});

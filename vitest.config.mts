import path from "node:path";
import { defineConfig } from "vitest/config";

const emulatorTimeouts = {
  testTimeout: 90_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 30_000, interval: 100 } },
};

// Vitest runs the *.test.ts files; Jest renders the *.test.tsx files under the phone presets.
export default defineConfig({
  resolve: { alias: { "@": path.join(import.meta.dirname, "src") } },
  test: {
    maxWorkers: 2,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["{src,functions/src,dev,scripts,test/unit}/**/*.test.ts"],
          testTimeout: 60_000,
        },
      },
      { extends: true, test: { name: "rules", include: ["test/rules/**/*.test.ts"], ...emulatorTimeouts } },
      {
        extends: true,
        test: { name: "functions", include: ["test/functions/**/*.test.ts"], ...emulatorTimeouts },
      },
    ],
  },
});

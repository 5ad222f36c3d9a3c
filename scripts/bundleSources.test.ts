import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { listBundleErrors } from "./bundleSources";

const APP_MAP = "dist/_expo/static/js/web/index.js.map";
const FUNCTIONS_MAP = "functions/lib/index.js.map";

let rootDirectory: string;

function writeSourceMap(fileName: string, sourceMap: object) {
  const filePath = path.join(rootDirectory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(sourceMap));
}

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), "bundles-"));
  writeSourceMap(APP_MAP, { sources: ["/index.tsx", "/src/device/clock.ts"] });
  writeSourceMap(FUNCTIONS_MAP, { sources: ["../src/index.ts", "../../src/domain/dates.ts"] });
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test("a dependency's own dev directory is allowed", () => {
  writeSourceMap(APP_MAP, { sources: ["/node_modules/library/dev/index.js"] });
  expect(listBundleErrors(rootDirectory)).toEqual([]);
});

test("a stand-in in the app is reported", () => {
  writeSourceMap(APP_MAP, { sources: ["/dev/client/billing.ts"] });
  expect(listBundleErrors(rootDirectory)).toEqual([`${APP_MAP} includes dev/client/billing.ts`]);
});

test("an absolute path in an indexed source map is reported", () => {
  writeSourceMap(APP_MAP, { sections: [{ map: { sources: [path.join(rootDirectory, "dev/ports.ts")] } }] });
  expect(listBundleErrors(rootDirectory)).toEqual([`${APP_MAP} includes dev/ports.ts`]);
});

test("a test file in the functions is reported", () => {
  writeSourceMap(FUNCTIONS_MAP, { sources: ["../../test/support/server.ts"] });
  expect(listBundleErrors(rootDirectory)).toEqual([`${FUNCTIONS_MAP} includes test/support/server.ts`]);
});

test("a missing build fails the check", () => {
  rmSync(path.join(rootDirectory, "dist"), { recursive: true });
  expect(listBundleErrors(rootDirectory)).toEqual(['dist has no source maps; run "npm run build" first']);
});

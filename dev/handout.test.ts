import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "handout-"));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runHandoutCommand(text) {
  const filePath = path.join(temporaryDirectory, "handout.txt");
  writeFileSync(filePath, text);
  return spawnSync("npm", ["run", "-s", "handout", "--", filePath], { encoding: "utf8" });
}

test("prints the proposals as a JSON array", () => {
  const { stdout } = runHandoutCommand("Sit\n1. Lure.\n2. Feed.\nSuccess: Sits on cue.");
  expect(JSON.parse(stdout)).toEqual([
    { type: "activity", title: "Sit", body: "Success criteria: Sits on cue.", steps: ["Lure.", "Feed."] },
  ]);
});

test("prints a refusal and exits with status 1", () => {
  expect(runHandoutCommand("")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining("is empty"),
  });
});

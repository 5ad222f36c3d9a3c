import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { bundleFunctions } from "../../scripts/bundleFunctions";
import {
  getFunctionsUrl,
  getLoopbackUrl,
  getProcessPorts,
  LOOPBACK_HOST,
  PORTS,
  PROJECT_ID,
  type StackName,
} from "../ports";
import { startBackgroundProcess, type BackgroundProcess } from "./backgroundProcess";
import { assertCommandsInstalled, assertPortsFree } from "./prerequisites";

export const BUILD_DIRECTORY = ".build";

/** Starts the emulators and points the Admin SDK of this process, and of its children, at them. */
export async function startEmulators(stackName: StackName, extraArgs: string[]): Promise<BackgroundProcess> {
  const ports = PORTS[stackName];
  assertCommandsInstalled();
  await assertPortsFree(ports);
  await bundleFunctions("dev/functions/index.ts", "dev/functions");
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  // The CLI finds its hub through a file in the temporary directory, which two stacks must not share.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "treatpouch-"));
  process.once("exit", () => rmSync(temporaryDirectory, { recursive: true, force: true }));
  process.env.METADATA_SERVER_DETECTION = "none";

  const emulators = startBackgroundProcess({
    command: "firebase",
    args: [
      "emulators:start",
      "--config",
      `firebase.${stackName}.json`,
      "--project",
      PROJECT_ID,
      "--non-interactive",
      ...extraArgs,
    ],
    // Without the parallel limit, simultaneous calls each start a worker process.
    env: { FUNCTIONS_EMULATOR_PARALLEL: "4", FUNCTIONS_DISCOVERY_TIMEOUT: "120", TMPDIR: temporaryDirectory },
    logFile: path.join(BUILD_DIRECTORY, `emulators-${stackName}.log`),
    readyPattern: /All emulators ready/,
  });
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  return emulators;
}

async function requestEmulator(method: string, url: string): Promise<void> {
  const response = await fetch(url, { method });
  if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}`);
}

export function runScheduledFunction(name: string): Promise<void> {
  return requestEmulator("POST", `${getFunctionsUrl(getProcessPorts())}/devRunSchedule?name=${name}`);
}

/** Runs a bulk import with Firestore triggers off, because the emulator handles only a few events a second. */
export async function runWithoutTriggers<Result>(importData: () => Promise<Result>): Promise<Result> {
  const hubUrl = getLoopbackUrl(getProcessPorts().hub);
  await requestEmulator("PUT", `${hubUrl}/functions/disableBackgroundTriggers`);
  try {
    return await importData();
  } finally {
    await requestEmulator("PUT", `${hubUrl}/functions/enableBackgroundTriggers`);
  }
}

/** Deletes every Auth user and Firestore document. */
export async function clearEmulators(): Promise<void> {
  const { auth, firestore } = getProcessPorts();
  const projectPath = `/emulator/v1/projects/${PROJECT_ID}`;
  await requestEmulator("DELETE", `${getLoopbackUrl(auth)}${projectPath}/accounts`);
  await requestEmulator("DELETE", `${getLoopbackUrl(firestore)}${projectPath}/databases/(default)/documents`);
}

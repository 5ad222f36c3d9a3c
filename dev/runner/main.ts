// The `npm run dev` entry: emulators, stand-ins, demo data, schedules and Expo.
import { existsSync } from "node:fs";
import path from "node:path";
import { DEMO_LOGINS, hasDemoData, seedDemoData } from "../demo/demoData";
import { getAppUrl, getLoopbackUrl, PORTS } from "../ports";
import { TEST_PASSWORD } from "../seed/users";
import { startStandInServer } from "../standIns/server";
import { onShutdownSignal, startBackgroundProcess, type BackgroundProcess } from "./backgroundProcess";
import { BUILD_DIRECTORY, runScheduledFunction, runWithoutTriggers, startEmulators } from "./emulators";
import { exitWithError, SetupError } from "./prerequisites";

const DATA_DIRECTORY = ".emulator-data";
const SCHEDULE_INTERVAL_MS = 60_000;
const SCHEDULED_FUNCTION_NAMES = [
  "generateDailyTasks",
  "failOverdueDrafts",
  "syncGoogleCalendars",
  "resumeAccountDeletions",
];
const APP_URL = getAppUrl(PORTS.dev);

const runningProcesses: BackgroundProcess[] = [];
let shutdown: Promise<unknown> | undefined;

/** Stops each process once: a second interrupt would make the emulators quit without saving. */
function stopProcesses(): Promise<unknown> {
  return (shutdown ??= Promise.all(runningProcesses.map((running) => running.stop())));
}

async function runSchedules(): Promise<void> {
  for (const name of SCHEDULED_FUNCTION_NAMES) await runScheduledFunction(name);
}

async function prepareBackend(emulators: BackgroundProcess): Promise<void> {
  await emulators.ready;
  if (!(await hasDemoData())) {
    console.log("Loading demo data…");
    await runWithoutTriggers(seedDemoData);
  }
  await runSchedules();
  setInterval(() => void runSchedules().catch(console.error), SCHEDULE_INTERVAL_MS);
}

/** Requests the page's scripts, so that the address is printed only after Metro has built them. */
async function prepareWebBundle(expo: BackgroundProcess): Promise<void> {
  await expo.ready;
  const html = await (await fetch(APP_URL, { headers: { accept: "text/html" } })).text();
  for (const [, source = ""] of html.matchAll(/<script src="([^"]+)"/g)) {
    const response = await fetch(new URL(source, APP_URL));
    if (!response.ok) throw new SetupError(`The web bundle failed to build: ${await response.text()}`);
    await response.arrayBuffer();
  }
}

function printInstructions(): void {
  const logins = DEMO_LOGINS.map(({ email, description }) => `  ${email.padEnd(26)}${description}`);
  console.log(`
Treatpouch is ready at ${APP_URL}

Test logins (password: ${TEST_PASSWORD})
${logins.join("\n")}

Test inbox: ${getLoopbackUrl(PORTS.dev.standIns)}/mail
Logs are in ${BUILD_DIRECTORY}/. Press Ctrl-C to stop; data is kept in ${DATA_DIRECTORY}/.`);
}

async function runDevStack(): Promise<void> {
  console.log("Starting the emulators and Expo. The first start takes a minute or two.");
  const hasSavedData = existsSync(path.join(DATA_DIRECTORY, "firebase-export-metadata.json"));
  const emulators = await startEmulators("dev", [
    ...["--only", "auth,firestore,functions", "--export-on-exit", DATA_DIRECTORY],
    ...(hasSavedData ? ["--import", DATA_DIRECTORY] : []),
  ]);
  const expo = startBackgroundProcess({
    command: "expo",
    args: [
      "start",
      "dev",
      "--port",
      String(PORTS.dev.app),
      "--localhost",
      "--dev-client",
      "--scheme",
      "treatpouch",
    ],
    // Metro cannot serve a lazy chunk from outside dev/, so the dev bundle is one file.
    env: {
      EXPO_NO_METRO_LAZY: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      BROWSER: "none",
    },
    logFile: path.join(BUILD_DIRECTORY, "expo.log"),
    readyPattern: /Waiting on/,
  });
  runningProcesses.push(emulators, expo);
  await Promise.all([
    startStandInServer(PORTS.dev.standIns),
    prepareBackend(emulators),
    prepareWebBundle(expo),
  ]);
  printInstructions();
  await Promise.race(runningProcesses.map((running) => running.exited));
  throw new SetupError(`The emulators or Expo exited. See the logs in ${BUILD_DIRECTORY}/.`);
}

onShutdownSignal(async () => {
  console.log("\nSaving data and stopping…");
  await stopProcesses();
  process.exit(0);
});

runDevStack().catch(async (error: unknown) => {
  if (shutdown) return;
  await stopProcesses();
  exitWithError(error);
});

// Usage: tsx test/support/withEmulators.ts <emulator,emulator> <command> [args…]
import { spawn } from "node:child_process";
import { once } from "node:events";
import { PORTS } from "../../dev/ports";
import { onShutdownSignal } from "../../dev/runner/backgroundProcess";
import { startEmulators } from "../../dev/runner/emulators";
import { exitWithError } from "../../dev/runner/prerequisites";
import { startStandInServer } from "../../dev/standIns/server";

async function runCommandWithEmulators([emulatorNames, command, ...args]: string[]) {
  const emulators = await startEmulators("test", ["--only", emulatorNames]);
  onShutdownSignal(() => emulators.stop().then(() => process.exit(130)));
  await startStandInServer(PORTS.test.standIns);
  await emulators.ready;
  const child = spawn(command, args, { stdio: "inherit" });
  process.once("exit", () => child.kill("SIGINT"));
  const [exitCode] = await once(child, "exit").finally(emulators.stop);
  process.exit(exitCode ?? 1);
}

runCommandWithEmulators(process.argv.slice(2)).catch(exitWithError);

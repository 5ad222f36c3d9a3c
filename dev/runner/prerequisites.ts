import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { LOOPBACK_HOST } from "../ports";

/** A set-up problem whose message is complete without a stack trace. */
export class SetupError extends Error {}

const REQUIRED_COMMANDS = [
  {
    command: "java",
    args: ["-version"],
    advice: "Java 17 or later is missing. The Firestore emulator needs it.",
  },
  {
    command: "firebase",
    args: ["--version"],
    advice: "The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14",
  },
];

export function assertCommandsInstalled(): void {
  for (const { command, args, advice } of REQUIRED_COMMANDS) {
    if (spawnSync(command, args, { stdio: "ignore" }).status !== 0) throw new SetupError(advice);
  }
}

export async function assertPortsFree(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, "listening").catch(() => {
      throw new SetupError(`Port ${port} (${name}) is in use. Stop the program that uses it and try again.`);
    });
    await once(server.close(), "close");
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}

import { spawn } from "node:child_process";
import { createWriteStream } from "node:fs";
import { SetupError } from "./prerequisites";

const STOP_TIMEOUT_MS = 30_000;

export type BackgroundProcess = {
  /** Resolves when the output matches `readyPattern`, and rejects if the process exits first. */
  ready: Promise<void>;
  exited: Promise<void>;
  /** Interrupts the process, waits for it and then kills whatever it left running. */
  stop: () => Promise<void>;
};

type ProcessOptions = {
  command: string;
  args: string[];
  env: Record<string, string>;
  logFile: string;
  readyPattern: RegExp;
};

/** Starts a command in a process group of its own, so that Ctrl-C reaches it only through `stop`. */
export function startBackgroundProcess({
  command,
  args,
  env,
  logFile,
  readyPattern,
}: ProcessOptions): BackgroundProcess {
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    detached: true,
    stdio: ["ignore", "pipe", "pipe"],
  });
  const log = createWriteStream(logFile);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  const exited = new Promise<void>((resolve) => child.once("exit", () => resolve()));
  const ready = new Promise<void>((resolve, reject) => {
    child.stdout.on("data", (chunk: Buffer) => readyPattern.test(chunk.toString()) && resolve());
    void exited.then(() =>
      reject(new SetupError(`"${command} ${args[0]}" exited before it was ready. See ${logFile}.`)),
    );
  });

  function killGroup(): void {
    try {
      if (child.pid) process.kill(-child.pid, "SIGKILL");
    } catch {
      // The group is already empty.
    }
  }
  process.once("exit", killGroup);

  async function stopProcess(): Promise<void> {
    const timer = setTimeout(killGroup, STOP_TIMEOUT_MS);
    child.kill("SIGINT");
    await exited;
    clearTimeout(timer);
    killGroup();
  }

  return { ready, exited, stop: stopProcess };
}

/** Calls `shutDown` once, however many interrupt or termination signals arrive. */
export function onShutdownSignal(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => void (shutdown ??= shutDown()));
}

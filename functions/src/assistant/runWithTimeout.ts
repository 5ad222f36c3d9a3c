import { once } from "node:events";

/** Rejects after `timeoutMs`, even when `operation` ignores its abort signal. */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const signal = AbortSignal.timeout(timeoutMs);
  const timeout = once(signal, "abort").then(() =>
    Promise.reject(new Error(`Operation exceeded timeoutMs ${timeoutMs}`)),
  );
  return Promise.race([operation(signal), timeout]);
}

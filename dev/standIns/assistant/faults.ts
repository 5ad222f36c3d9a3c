import { once } from "node:events";

/** Text that makes the stand-in misbehave for the one request that contains it. */
export const FAULT_MARKERS = {
  slow: "[assistant:slow]",
  failing: "[assistant:failing]",
  malformed: "[assistant:malformed]",
} as const;

/**
 * Resolves to the result of `createOutput`, unless `requestText` contains a fault marker. A slow request
 * stays pending until `signal` aborts it.
 */
export async function runWithFaults(
  requestText: string,
  signal: AbortSignal,
  createOutput: () => unknown,
): Promise<unknown> {
  if (requestText.includes(FAULT_MARKERS.slow) && !signal.aborted) await once(signal, "abort");
  signal.throwIfAborted();
  if (requestText.includes(FAULT_MARKERS.failing))
    throw new Error(`requestText contains the fault marker ${FAULT_MARKERS.failing}`);
  return requestText.includes(FAULT_MARKERS.malformed) ? { unexpectedField: true } : createOutput();
}

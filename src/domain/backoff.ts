const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** The exponential delay before the retry that follows `failureCount` consecutive failures. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
}

import { useRef, useState } from "react";
import { showToast } from "@/components/ui/Toast";
import { AppError, getUserMessage } from "@/domain/errors";
import { runWithPaywall } from "../paywall/paywallRequest";

export type Action<Args extends unknown[]> = {
  /** Never rejects. Resolves to false after a failure, a declined paywall or a repeated tap. */
  run: (...args: Args) => Promise<boolean>;
  isRunning: boolean;
  /** The last failure, in words for an ErrorBanner. */
  error: string | null;
};

function reportFailure(error: unknown): string {
  if (!(error instanceof AppError)) console.error(error);
  return getUserMessage(error);
}

/**
 * Tracks an asynchronous user action. On a "proRequired" error it opens the paywall and, after a purchase,
 * runs `perform` again from the start, so `perform` has to be safe to repeat.
 */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // Two taps can arrive before React renders the busy state.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      return await runWithPaywall(() => perform(...args));
    } catch (caught) {
      setError(reportFailure(caught));
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning, error };
}

/** Reports the failure of a one-tap write that has no form around it: `saveRecord(…).catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
  showToast({ message: reportFailure(error) });
}

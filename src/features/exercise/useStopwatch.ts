import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 500;

export type Stopwatch = { elapsedMs: number; isRunning: boolean; setIsRunning: (isRunning: boolean) => void };

/** Starts on mount. It adds clock differences and not tick counts, because timers pause in the background. */
export function useStopwatch(): Stopwatch {
  const [elapsedMs, setElapsedMs] = useState(0);
  const [isRunning, setIsRunning] = useState(true);

  useEffect(() => {
    if (!isRunning) return;
    let previousTickAt = Date.now();
    const timer = setInterval(() => {
      const deltaMs = Date.now() - previousTickAt;
      previousTickAt += deltaMs;
      setElapsedMs((currentMs) => currentMs + deltaMs);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { elapsedMs, isRunning, setIsRunning };
}

/** After the app returns to the foreground, the SDK can take this long to notice a dead connection. */
export const DISCONNECT_DETECTION_MS = 120_000;

export type SyncClock = {
  setIsInForeground: (isInForeground: boolean) => void;
  /** The latest time at which a listener that still counts as live is known to have been in sync. */
  getLastSyncMs: () => number;
};

/** A suspended app receives nothing, and learns that its connection is gone only after it resumes. */
export function createSyncClock(): SyncClock {
  let suspension = { startMs: 0, endMs: -Infinity };

  function getLastSyncMs(): number {
    return Date.now() < suspension.endMs + DISCONNECT_DETECTION_MS ? suspension.startMs : Date.now();
  }

  return {
    getLastSyncMs,
    setIsInForeground(isInForeground) {
      suspension = { startMs: getLastSyncMs(), endMs: isInForeground ? Date.now() : Infinity };
    },
  };
}

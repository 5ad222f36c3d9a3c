import { getBackoffDelayMs } from "@/domain/backoff";
import type { AccountStore } from "../store";
import { cacheSlice } from "./cacheSlice";
import { createSyncClock, type SyncClock } from "./syncClock";
import { isTargetWithin, type CachedRecord, type Target } from "./target";

/** A listener outlives its last subscriber by this long, so that going back to a screen costs no reads. */
export const IDLE_TIMEOUT_MS = 60_000;
/** A listener without a server snapshot for this long counts as failed. */
export const CONNECT_TIMEOUT_MS = 15_000;

export type ListenerObserver = {
  onRecords: (records: CachedRecord[]) => void;
  onDisconnect: () => void;
  /** The listener has ended and has to be started again. */
  onError: (error: { isPermissionDenied: boolean }) => void;
};

export type Subscription = {
  key: string;
  target: Target;
  keepOffline: boolean;
  /** Returns the function that stops the listener. */
  startListener: (observer: ListenerObserver) => () => void;
};

export type ListenerRegistry = {
  subscribe: (subscription: Subscription) => () => void;
  /** Drops the cached copy of a document and of everything beneath it. */
  evictDocument: (documentPath: string) => void;
  retryFailed: () => void;
  /** Restarts each listener whose document was last reported as missing. `listenToDocument` gives the reason. */
  recheckMissingDocuments: () => void;
  setIsInForeground: SyncClock["setIsInForeground"];
  closeAll: () => void;
};

type Timer = ReturnType<typeof setTimeout>;

type Listener = {
  subscription: Subscription;
  subscriberCount: number;
  failureCount: number;
  stop?: () => void;
  /** The connect timeout or the retry delay; a listener never has both. */
  statusTimer?: Timer;
  idleTimer?: Timer;
};

/** Shares one server listener per cache key, copies its results into the store and retries it on failure. */
export function createListenerRegistry(store: AccountStore): ListenerRegistry {
  const { actions } = cacheSlice;
  const listeners = new Map<string, Listener>();
  const { getLastSyncMs, setIsInForeground } = createSyncClock();

  function reportInterruption(key: string, connection: "connecting" | "failed"): void {
    store.dispatch(actions.interruptConnection({ key, connection, lastSyncMs: getLastSyncMs() }));
  }

  function setStatusTimer(listener: Listener, callback: () => void, delayMs: number): void {
    clearTimeout(listener.statusTimer);
    listener.statusTimer = setTimeout(callback, delayMs);
  }

  function hasUnsentSet({ path, documentId }: Target): boolean {
    const { writes } = store.getState().outbox;
    return writes.some(
      (write) =>
        write.operation === "set" &&
        !write.isRefused &&
        write.path === path &&
        write.documentId === documentId,
    );
  }

  function restartListener(listener: Listener): void {
    const { key, target, startListener } = listener.subscription;
    const startConnectTimeout = (): void =>
      setStatusTimer(listener, () => reportInterruption(key, "failed"), CONNECT_TIMEOUT_MS);
    listener.stop?.();
    startConnectTimeout();
    // A listener that starts during its document's creation can hide that document from queries too.
    if (hasUnsentSet(target)) {
      listener.stop = store.subscribe(() => {
        if (!hasUnsentSet(target)) restartListener(listener);
      });
      return;
    }
    listener.stop = startListener({
      onRecords(records) {
        clearTimeout(listener.statusTimer);
        listener.failureCount = 0;
        store.dispatch(actions.receiveRecords({ key, records, nowMs: Date.now() }));
      },
      onDisconnect() {
        if (store.getState().cache.connections[key] !== "live") return;
        reportInterruption(key, "connecting");
        startConnectTimeout();
      },
      onError({ isPermissionDenied }) {
        if (isPermissionDenied) store.dispatch(actions.clearEntry({ key }));
        if (listener.subscriberCount === 0) return closeListener(listener);
        listener.failureCount += 1;
        reportInterruption(key, "failed");
        setStatusTimer(listener, () => restartListener(listener), getBackoffDelayMs(listener.failureCount));
      },
    });
  }

  function closeListener(listener: Listener): void {
    const { key } = listener.subscription;
    listener.stop?.();
    clearTimeout(listener.statusTimer);
    clearTimeout(listener.idleTimer);
    listeners.delete(key);
    store.dispatch(actions.closeEntry({ key }));
  }

  function hasFailed(listener: Listener): boolean {
    return store.getState().cache.connections[listener.subscription.key] === "failed";
  }

  function isDocumentMissing({ subscription: { key, target } }: Listener): boolean {
    return target.documentId !== undefined && store.getState().cache.entries[key]?.records.length === 0;
  }

  function releaseListener(listener: Listener): void {
    listener.subscriberCount -= 1;
    if (listener.subscriberCount > 0 || !listeners.has(listener.subscription.key)) return;
    if (hasFailed(listener)) closeListener(listener);
    else listener.idleTimer = setTimeout(() => closeListener(listener), IDLE_TIMEOUT_MS);
  }

  return {
    subscribe(subscription) {
      const { key, target, keepOffline } = subscription;
      const existing = listeners.get(key);
      const isListening = JSON.stringify(existing?.subscription.target) === JSON.stringify(target);
      const listener = existing ?? { subscription, subscriberCount: 0, failureCount: 0 };
      listeners.set(key, listener);
      listener.subscription = subscription;
      listener.subscriberCount += 1;
      clearTimeout(listener.idleTimer);
      if (!isListening || (keepOffline && !store.getState().cache.entries[key]?.keepOffline)) {
        store.dispatch(actions.openEntry({ key, target, keepOffline, nowMs: Date.now() }));
      }
      if (!isListening) restartListener(listener);
      return () => releaseListener(listener);
    },
    evictDocument(documentPath) {
      for (const [key, entry] of Object.entries(store.getState().cache.entries)) {
        if (!isTargetWithin(entry.target, documentPath)) continue;
        store.dispatch(actions.clearEntry({ key }));
        // The user may still have access in another role; the server decides.
        const listener = listeners.get(key);
        if (listener) restartListener(listener);
      }
    },
    retryFailed: () => [...listeners.values()].filter(hasFailed).forEach(restartListener),
    recheckMissingDocuments: () => [...listeners.values()].filter(isDocumentMissing).forEach(restartListener),
    setIsInForeground,
    closeAll: () => listeners.forEach(closeListener),
  };
}

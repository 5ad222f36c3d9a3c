import { getBackoffDelayMs } from "@/domain/backoff";
import { AppError } from "@/domain/errors";
import { cacheSlice } from "../cache/cacheSlice";
import type { PersistedStore } from "../store";
import { outboxSlice } from "./outboxSlice";
import type { QueuedWrite, Write } from "./write";

/** Resolves to "refused" when the server rejects the write permanently, and rejects on any other failure. */
export type SendWrite = (write: Write) => Promise<"accepted" | "refused">;

export type Outbox = {
  /** Shows the write at once and resolves when it is saved on the device. */
  enqueue: (write: Write) => Promise<void>;
  /** Sends now, without waiting for the backoff delay. */
  flush: () => void;
  retryRefused: (writeId: string) => void;
  discardRefused: (writeId: string) => void;
  /** Resolves when nothing is left to send, or after `timeoutMs`. */
  waitUntilDrained: (timeoutMs: number) => Promise<void>;
  stop: () => void;
};

/** Sends saved writes one at a time and in order. A write leaves the queue only when accepted or discarded. */
export function createOutbox(
  { store, persistor, isWriteSaved }: PersistedStore,
  sendWrite: SendWrite,
): Outbox {
  const { actions } = outboxSlice;
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextWrite(): QueuedWrite | undefined {
    return store.getState().outbox.writes.find((write) => !write.isRefused);
  }

  async function deliverWrite(write: QueuedWrite): Promise<void> {
    const result = await sendWrite(write);
    if (isStopped) return;
    if (result === "refused") {
      store.dispatch(actions.setRefused({ writeId: write.id, isRefused: true }));
      return;
    }
    // The cache is saved first, so that the write is on the device in one form or the other at every moment.
    store.dispatch(cacheSlice.actions.applyAcceptedWrite(write));
    await persistor.flush();
    store.dispatch(actions.removeWrite(write.id));
  }

  async function sendQueuedWrites(): Promise<void> {
    isSending = true;
    try {
      for (
        let write = findNextWrite();
        write && isWriteSaved(write.id) && !isStopped;
        write = findNextWrite()
      ) {
        await deliverWrite(write);
        failureCount = 0;
      }
    } catch {
      failureCount += 1;
      retryTimer = setTimeout(flushQueue, getBackoffDelayMs(failureCount));
    } finally {
      isSending = false;
    }
  }

  function flushQueue(): void {
    clearTimeout(retryTimer);
    if (!isSending) void sendQueuedWrites();
  }

  return {
    async enqueue(write) {
      store.dispatch(actions.appendWrite(write));
      await persistor.flush();
      const isQueued = store.getState().outbox.writes.some(({ id }) => id === write.id);
      const hasSaveFailed = isQueued && !isWriteSaved(write.id);
      if (hasSaveFailed) store.dispatch(actions.removeWrite(write.id));
      flushQueue();
      if (hasSaveFailed) throw new AppError("storageFailed");
    },
    flush: flushQueue,
    retryRefused(writeId) {
      store.dispatch(actions.setRefused({ writeId, isRefused: false }));
      flushQueue();
    },
    discardRefused: (writeId) => store.dispatch(actions.removeWrite(writeId)),
    async waitUntilDrained(timeoutMs) {
      if (!findNextWrite()) return;
      await new Promise<void>((resolve) => {
        const timer = setTimeout(finishWaiting, timeoutMs);
        const unsubscribe = store.subscribe(() => {
          if (!findNextWrite()) finishWaiting();
        });
        function finishWaiting(): void {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        }
      });
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

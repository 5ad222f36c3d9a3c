import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createMemoryStorage } from "../../../test/unit/memoryStorage";
import { outboxSlice } from "../outbox/outboxSlice";
import { openPersistedStore } from "../store";
import {
  CONNECT_TIMEOUT_MS,
  createListenerRegistry,
  IDLE_TIMEOUT_MS,
  type ListenerObserver,
} from "./listenerRegistry";
import { createQuerySelector } from "./querySelector";
import { DISCONNECT_DETECTION_MS } from "./syncClock";

const target = { path: "dogs/biscuit/logs" };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function subscribeWithOneRecord() {
  const { store } = await openPersistedStore("sam", createMemoryStorage());
  const registry = createListenerRegistry(store);
  const observers: ListenerObserver[] = [];
  const stopListener = vi.fn();
  const subscription = {
    key: "logs",
    target,
    keepOffline: true,
    startListener(observer: ListenerObserver) {
      observers.push(observer);
      return stopListener;
    },
  };
  const unsubscribe = registry.subscribe(subscription);
  observers[0].onRecords([{ id: "log1" }]);
  const selectResult = createQuerySelector("logs", target);
  return {
    registry,
    subscription,
    observers,
    stopListener,
    unsubscribe,
    getResult: () => selectResult(store.getState()),
  };
}

test("two subscribers share one listener", async () => {
  const { registry, subscription, observers } = await subscribeWithOneRecord();
  registry.subscribe(subscription);
  expect(observers).toHaveLength(1);
});

test("a listener stops after its idle timeout", async () => {
  const { unsubscribe, stopListener } = await subscribeWithOneRecord();
  unsubscribe();
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  expect(stopListener).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(stopListener).toHaveBeenCalledOnce();
});

test("a failed listener restarts after 1, 2 and 4 seconds", async () => {
  const { observers } = await subscribeWithOneRecord();
  for (const [index, delayMs] of [1_000, 2_000, 4_000].entries()) {
    observers[index].onError({ isPermissionDenied: false });
    vi.advanceTimersByTime(delayMs - 1);
    expect(observers).toHaveLength(index + 1);
    vi.advanceTimersByTime(1);
    expect(observers).toHaveLength(index + 2);
  }
});

test("a lost connection keeps the records and reports when they were last in sync", async () => {
  const { observers, getResult } = await subscribeWithOneRecord();
  vi.advanceTimersByTime(5_000);
  const disconnectedAt = Date.now();
  observers[0].onDisconnect();
  vi.advanceTimersByTime(CONNECT_TIMEOUT_MS);
  expect(getResult()).toEqual({
    records: [{ id: "log1" }],
    hasSynced: true,
    hasFailed: true,
    staleSince: disconnectedAt,
  });
});

function suspendApp(registry, durationMs) {
  registry.setIsInForeground(false);
  vi.advanceTimersByTime(durationMs);
  registry.setIsInForeground(true);
}

test.each([1, 2])(
  "a disconnect noticed after %i suspensions dates from the first",
  async (suspensionCount) => {
    const { registry, observers, getResult } = await subscribeWithOneRecord();
    vi.advanceTimersByTime(5_000);
    const suspendedAt = Date.now();
    for (let index = 0; index < suspensionCount; index += 1) suspendApp(registry, 40 * 60_000);
    vi.advanceTimersByTime(10_000);

    observers[0].onDisconnect();

    expect(getResult().staleSince).toBe(suspendedAt);
  },
);

test("records that arrive after a suspension count as a sync", async () => {
  const { registry, observers, getResult } = await subscribeWithOneRecord();
  suspendApp(registry, 40 * 60_000);
  observers[0].onRecords([]);

  observers[0].onDisconnect();

  expect(getResult().staleSince).toBe(Date.now());
});

test("a disconnect long after a suspension dates from the disconnect", async () => {
  const { registry, observers, getResult } = await subscribeWithOneRecord();
  suspendApp(registry, 40 * 60_000);
  vi.advanceTimersByTime(DISCONNECT_DETECTION_MS);

  observers[0].onDisconnect();

  expect(getResult().staleSince).toBe(Date.now());
});

test("a refusal drops the cached records", async () => {
  const { observers, getResult } = await subscribeWithOneRecord();
  observers[0].onError({ isPermissionDenied: true });
  expect(getResult()).toMatchObject({ records: [], hasFailed: true });
});

test("evicting a dog drops the records beneath it", async () => {
  const { registry, getResult } = await subscribeWithOneRecord();
  registry.evictDocument("dogs/biscuit");
  expect(getResult().records).toEqual([]);
});

test("a recheck restarts only the listener of a missing document", async () => {
  const { registry, subscription, observers } = await subscribeWithOneRecord();
  const startListener = vi.fn(() => vi.fn());
  registry.subscribe({
    ...subscription,
    key: "account",
    target: { path: "accounts", documentId: "sam" },
    startListener,
  });
  registry.recheckMissingDocuments();
  expect([observers.length, startListener.mock.calls.length]).toEqual([1, 2]);
});

test.each([
  ["accepted", outboxSlice.actions.removeWrite("write1")],
  ["refused", outboxSlice.actions.setRefused({ writeId: "write1", isRefused: true })],
])("the listener of a document that is being saved starts once the write is %s", async (_, finishWrite) => {
  const { store } = await openPersistedStore("sam", createMemoryStorage());
  const documentTarget = { path: "users/sam/elements", documentId: "touch" };
  store.dispatch(
    outboxSlice.actions.appendWrite({
      ...documentTarget,
      id: "write1",
      operation: "set",
      fields: {},
      description: "",
    }),
  );
  const startListener = vi.fn(() => vi.fn());
  createListenerRegistry(store).subscribe({
    key: "touch",
    target: documentTarget,
    keepOffline: false,
    startListener,
  });
  expect(startListener).not.toHaveBeenCalled();

  store.dispatch(finishWrite);

  expect(startListener).toHaveBeenCalledOnce();
});

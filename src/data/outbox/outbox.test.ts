import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createMemoryStorage } from "../../../test/unit/memoryStorage";
import { openPersistedStore } from "../store";
import { createOutbox, type SendWrite } from "./outbox";
import type { Write } from "./write";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function buildWrite(id: string): Write {
  return { id, operation: "set", path: "dogs/biscuit/logs", documentId: id, fields: {}, description: id };
}

async function openOutbox(sendWrite: SendWrite, storage = createMemoryStorage(), userId = "sam") {
  const persistedStore = await openPersistedStore(userId, storage);
  return {
    ...persistedStore,
    outbox: createOutbox(persistedStore, sendWrite),
    listWrites: () => persistedStore.store.getState().outbox.writes,
  };
}

const sendWhileOffline: SendWrite = () => new Promise(() => {});

async function saveOfflineWrites(...ids: string[]) {
  const values = new Map<string, string>();
  const { outbox, erase } = await openOutbox(sendWhileOffline, createMemoryStorage(values));
  for (const id of ids) await outbox.enqueue(buildWrite(id));
  return { values, erase };
}

test("a write is in storage before it is sent", async () => {
  const values = new Map<string, string>();
  let keysWhenSent: string[] = [];
  const { outbox } = await openOutbox(async () => {
    keysWhenSent = [...values.keys()];
    return "accepted";
  }, createMemoryStorage(values));
  await outbox.enqueue(buildWrite("first"));
  expect(keysWhenSent).toContain("treatpouch:v1:sam:outbox:first");
});

test("writes keep their order across a restart", async () => {
  const { values } = await saveOfflineWrites("c", "a", "b");
  const { listWrites } = await openOutbox(sendWhileOffline, createMemoryStorage(new Map([...values].sort())));
  expect(listWrites().map((write) => write.id)).toEqual(["c", "a", "b"]);
});

test("a write is not dropped for failing too often", async () => {
  const sendWrite = vi.fn().mockRejectedValue(new Error("unavailable"));
  const { outbox, listWrites } = await openOutbox(sendWrite);
  await outbox.enqueue(buildWrite("first"));
  await vi.advanceTimersByTimeAsync(2 * 60 * 60_000);
  expect(sendWrite.mock.calls.length).toBeGreaterThan(100);
  expect(listWrites()).toMatchObject([{ id: "first", isRefused: false }]);
});

test("a refused write is kept for its author and does not block the next one", async () => {
  const { outbox, listWrites } = await openOutbox(async ({ id }) =>
    id === "first" ? "refused" : "accepted",
  );
  await Promise.all([outbox.enqueue(buildWrite("first")), outbox.enqueue(buildWrite("second"))]);
  await outbox.waitUntilDrained(1_000);
  expect(listWrites()).toMatchObject([{ id: "first", isRefused: true }]);
});

test("a write that cannot be saved is reported and never sent", async () => {
  const sendWrite = vi.fn();
  const fullStorage = {
    ...createMemoryStorage(),
    setItem: (key: string) =>
      key.includes(":outbox:") ? Promise.reject(new Error("full")) : Promise.resolve(),
  };
  const { outbox } = await openOutbox(sendWrite, fullStorage);
  await expect(outbox.enqueue(buildWrite("first"))).rejects.toMatchObject({ code: "storageFailed" });
  expect(sendWrite).not.toHaveBeenCalled();
});

test("a failed read at start loses no saved write", async () => {
  const { values } = await saveOfflineWrites("first");
  let isReadable = false;
  const opening = openOutbox(
    sendWhileOffline,
    createMemoryStorage(values, (operation) => {
      if (operation === "read" && !isReadable) throw new Error("locked");
    }),
  );
  await vi.advanceTimersByTimeAsync(10_000);
  isReadable = true;
  await vi.advanceTimersByTimeAsync(10_000);
  expect((await opening).listWrites()).toMatchObject([{ id: "first" }]);
});

test("two browser tabs do not overwrite each other's writes", async () => {
  const storage = createMemoryStorage();
  const tabs = [await openOutbox(sendWhileOffline, storage), await openOutbox(sendWhileOffline, storage)];
  await tabs[0].outbox.enqueue(buildWrite("first"));
  await tabs[1].outbox.enqueue(buildWrite("second"));
  expect((await openOutbox(sendWhileOffline, storage)).listWrites()).toHaveLength(2);
});

test("another account on the device does not get the writes", async () => {
  const { values } = await saveOfflineWrites("first");
  expect((await openOutbox(sendWhileOffline, createMemoryStorage(values), "priya")).listWrites()).toEqual([]);
});

test("erasing leaves nothing of the account in storage", async () => {
  const { values, erase } = await saveOfflineWrites("first");
  await erase();
  await vi.advanceTimersByTimeAsync(10_000);
  expect([...values.keys()]).toEqual([]);
});

test("erasing the cache keeps the unsent writes", async () => {
  const { values, erase } = await saveOfflineWrites("first");
  await erase("cache");
  expect([...values.keys()].sort()).toEqual(["treatpouch:v1:sam:local", "treatpouch:v1:sam:outbox:first"]);
});

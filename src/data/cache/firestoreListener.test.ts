import { onSnapshot } from "firebase/firestore";
import { expect, test, vi } from "vitest";
import { z } from "zod";
import { startFirestoreListener } from "./firestoreListener";

vi.mock("firebase/firestore", () => ({ doc: vi.fn(), onSnapshot: vi.fn(() => vi.fn()) }));
vi.mock("../firebase", () => ({ getFirebase: () => ({}) }));

/** Delivers a snapshot to the most recently started listener. */
function emitSnapshot({ exists, fromCache = false }) {
  vi.mocked(onSnapshot).mock.lastCall[2]({ exists: () => exists, data: () => ({}), metadata: { fromCache } });
}

function listenToExistingDocument() {
  const observer = { onRecords: vi.fn(), onDisconnect: vi.fn(), onError: vi.fn() };
  startFirestoreListener({ path: "availability", documentId: "home" }, z.object({}), observer);
  emitSnapshot({ exists: true });
  return observer;
}

test("an empty snapshot from the SDK's cache does not replace the record", () => {
  const { onRecords } = listenToExistingDocument();
  emitSnapshot({ exists: false, fromCache: true });
  expect(onRecords).toHaveBeenLastCalledWith([{ id: "home" }]);
});

test("a deletion that a new listener contradicts is never reported", () => {
  const { onRecords } = listenToExistingDocument();
  emitSnapshot({ exists: false });
  emitSnapshot({ exists: true });
  expect(onRecords).not.toHaveBeenCalledWith([]);
});

test("a deletion that a new listener confirms is reported", () => {
  const { onRecords } = listenToExistingDocument();
  emitSnapshot({ exists: false });
  emitSnapshot({ exists: false });
  expect(onRecords).toHaveBeenLastCalledWith([]);
});

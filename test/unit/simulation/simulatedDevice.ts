import { createListenerRegistry, type ListenerRegistry } from "@/data/cache/listenerRegistry";
import { createQuerySelector } from "@/data/cache/querySelector";
import type { Target } from "@/data/cache/target";
import { createOutbox, type Outbox } from "@/data/outbox/outbox";
import type { Write } from "@/data/outbox/write";
import { openPersistedStore, type AccountStore } from "@/data/store";
import { createMemoryStorage } from "../memoryStorage";
import type { SimulatedServer } from "./simulatedServer";

type Request = { write: Write; acknowledge: () => void; fail: () => void };

/** What is lost when the app is killed. */
type AppProcess = {
  session?: { store: AccountStore; outbox: Outbox; listeners: ListenerRegistry };
  request?: Request;
  snapshotSenders: Map<string, () => void>;
};

function createTarget(path: string, date?: string): Target {
  return { path, where: date ? [["date", "==", date]] : [] };
}

/** A phone running the real store, outbox and listener registry over simulated storage and network. */
export class SimulatedDevice {
  isOnline = true;
  isStorageFailing = false;
  clockOffsetMs = 0;
  private readonly disk = new Map<string, string>();
  private process: AppProcess = { snapshotSenders: new Map() };

  constructor(
    readonly userId: string,
    private readonly server: SimulatedServer,
  ) {}

  get isRunning() {
    return this.process.session !== undefined;
  }

  get unsentCount() {
    return this.process.session?.store.getState().outbox.writes.length;
  }

  /** Kills the app, mid-operation if one is under way, and starts it again. */
  restart() {
    this.process.session?.outbox.stop();
    this.process.session?.listeners.closeAll();
    const process: AppProcess = { snapshotSenders: new Map() };
    this.process = process;
    const storage = createMemoryStorage(this.disk, async () => {
      await new Promise((resolve) => setTimeout(resolve, 1));
      if (this.process !== process) await new Promise(() => {});
      if (this.isStorageFailing) throw new Error("Simulated storage failure");
    });
    void openPersistedStore(this.userId, storage).then((persistedStore) => {
      const outbox = createOutbox(
        persistedStore,
        (write) =>
          new Promise((resolve, reject) => {
            process.request = {
              write,
              acknowledge: () => resolve("accepted"),
              fail: () => reject(new Error("Simulated timeout")),
            };
          }),
      );
      process.session = {
        store: persistedStore.store,
        outbox,
        listeners: createListenerRegistry(persistedStore.store),
      };
      outbox.flush();
    });
  }

  enqueue(write: Write) {
    return this.process.session.outbox.enqueue(write);
  }

  /** Takes the request that the outbox is waiting on, if the network can carry it. */
  takeRequest() {
    if (!this.isOnline) return undefined;
    this.process.session?.outbox.flush();
    const { request } = this.process;
    this.process.request = undefined;
    return request;
  }

  /** Returns what a screen showing the query would render, and keeps listening to it. */
  readRecords(path: string, date?: string) {
    const { session, snapshotSenders } = this.process;
    const target = createTarget(path, date);
    const key = JSON.stringify(target);
    if (!snapshotSenders.has(key)) {
      session.listeners.subscribe({
        key,
        target,
        keepOffline: true,
        startListener: (observer) => {
          snapshotSenders.set(key, () => this.server.sendSnapshot(observer, path, date));
          return () => snapshotSenders.delete(key);
        },
      });
    }
    return createQuerySelector(key, target)(session.store.getState()).records;
  }

  receiveSnapshot(path: string, date?: string) {
    if (!this.isOnline || !this.isRunning) return;
    this.readRecords(path, date);
    this.process.snapshotSenders.get(JSON.stringify(createTarget(path, date)))();
  }
}

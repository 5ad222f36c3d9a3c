import { applyWrites } from "@/data/cache/applyWrites";
import type { ListenerObserver } from "@/data/cache/listenerRegistry";
import type { Target } from "@/data/cache/target";
import type { Write } from "@/data/outbox/write";
import type { Collection } from "@/domain/collections";
import type { WithId } from "@/domain/records/fields";

// Replaces the three modules that reach Firebase, so that screens run on the real store and outbox under Jest.

let storedWrites: Write[] = [];
const listeners = new Set<() => void>();
const pausedPaths = new Set<string>();

function notifyListeners() {
  listeners.forEach((listener) => listener());
}

function storeWrite(write: Write) {
  storedWrites.push(write);
  notifyListeners();
}

export const fakeBackend = {
  userId: null as string | null,
  /** The writes that the outbox has sent. */
  sentWrites: [] as Write[],
  /** Receives the callable's name and input. */
  callServer: jest.fn(),

  addRecord<Fields extends object>({ path, schema }: Collection<Fields>, record: WithId<Fields>) {
    storeWrite({
      id: record.id,
      operation: "set",
      path,
      documentId: record.id,
      fields: { ...schema.parse(schema.encode(record)) },
      description: "",
    });
  },

  findRecord({ path }: Collection<object>, id: string) {
    return applyWrites(
      [],
      { path },
      storedWrites.filter((write) => write.path === path),
    ).find((record) => record.id === id);
  },

  /** The collection's listeners get no result until `resumeCollection`. */
  pauseCollection({ path }: Collection<object>) {
    pausedPaths.add(path);
  },

  resumeCollection({ path }: Collection<object>) {
    pausedPaths.delete(path);
    notifyListeners();
  },

  async sendWrite(write: Write) {
    fakeBackend.sentWrites.push(write);
    storeWrite(write);
    return "accepted";
  },

  startListener(target: Target, _schema: unknown, observer: ListenerObserver) {
    function emitRecords() {
      if (pausedPaths.has(target.path)) return;
      const writes = storedWrites.filter(
        ({ path, documentId }) => path === target.path && (target.documentId ?? documentId) === documentId,
      );
      observer.onRecords(applyWrites([], target, writes));
    }
    listeners.add(emitRecords);
    emitRecords();
    return () => listeners.delete(emitRecords);
  },

  reset() {
    storedWrites = [];
    listeners.clear();
    pausedPaths.clear();
    fakeBackend.userId = null;
    fakeBackend.sentWrites = [];
    fakeBackend.callServer.mockReset();
    fakeBackend.callServer.mockImplementation(async (name) =>
      name === "getCapabilities" ? { hasAssistant: true, hasMail: true, hasGoogleCalendar: true } : null,
    );
  },
};

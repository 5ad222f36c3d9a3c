import type { ListenerObserver } from "@/data/cache/listenerRegistry";
import type { CachedRecord } from "@/data/cache/target";
import type { Write } from "@/data/outbox/write";

/** Firestore reduced to what the outbox relies on: a write replaces its document, and listeners get results. */
export class SimulatedServer {
  private readonly recordsByPath = new Map<string, Map<string, CachedRecord>>();

  applyWrite({ operation, path, documentId, fields }: Write) {
    const records = this.recordsByPath.get(path) ?? new Map();
    this.recordsByPath.set(path, records);
    if (operation === "delete") records.delete(documentId);
    else records.set(documentId, { ...fields, id: documentId });
  }

  listRecords(path: string, date?: string) {
    return [...(this.recordsByPath.get(path)?.values() ?? [])].filter(
      (record) => date === undefined || record.date === date,
    );
  }

  sendSnapshot(observer: ListenerObserver, path: string, date?: string) {
    observer.onRecords(this.listRecords(path, date));
  }
}

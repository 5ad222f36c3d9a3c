import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type FirestoreError,
  type Query,
} from "firebase/firestore";
import type { z } from "zod";
import { parseRecord, type Collection } from "@/domain/collections";
import { getFirebase } from "../firebase";
import type { ListenerObserver } from "./listenerRegistry";
import type { CachedRecord, Target } from "./target";

// Without metadata changes, a result that is empty on the server never follows the empty cached one.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function buildQuery(target: Target): Query {
  return query(
    collection(getFirebase().firestore, target.path),
    ...(target.where ?? []).map((filter) => where(...filter)),
    ...(target.orderBy ? [orderBy(...target.orderBy)] : []),
    ...(target.limit ? [limit(target.limit)] : []),
  );
}

function reportError(error: FirestoreError, observer: ListenerObserver): void {
  observer.onError({ isPermissionDenied: error.code === "permission-denied" });
}

/**
 * A listener that starts while its document is being created can receive "missing" with a later timestamp
 * than the creation, which the SDK then ignores as outdated. Only a new listener recovers from that.
 */
function listenToDocument(
  source: Collection<object>,
  documentId: string,
  observer: ListenerObserver,
): () => void {
  let hasExisted = false;
  let stopListening = onSnapshot(
    doc(getFirebase().firestore, source.path, documentId),
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return observer.onDisconnect();
      if (hasExisted && !snapshot.exists()) {
        // Either a deletion or this device's own creation being ignored; the new listener reports which.
        stopListening();
        stopListening = listenToDocument(source, documentId, observer);
        return;
      }
      hasExisted = snapshot.exists();
      const record = hasExisted ? parseRecord(source, documentId, snapshot.data()) : null;
      observer.onRecords(record ? [record] : []);
    },
    (error) => reportError(error, observer),
  );
  return () => stopListening();
}

function listenToQuery(source: Collection<object>, target: Target, observer: ListenerObserver): () => void {
  // Unchanged documents keep their object identity, so memoized rows skip rendering.
  const recordsById = new Map<string, CachedRecord | null>();
  let isLive = false;
  return onSnapshot(
    buildQuery(target),
    LISTEN_OPTIONS,
    (snapshot) => {
      const changes = snapshot.docChanges();
      for (const { type, doc: changed } of changes) {
        if (type === "removed") recordsById.delete(changed.id);
        else recordsById.set(changed.id, parseRecord(source, changed.id, changed.data()));
      }
      const wasLive = isLive;
      isLive = !snapshot.metadata.fromCache;
      if (!isLive) observer.onDisconnect();
      else if (!wasLive || changes.length > 0)
        observer.onRecords(snapshot.docs.flatMap(({ id }) => recordsById.get(id) ?? []));
    },
    (error) => reportError(error, observer),
  );
}

/**
 * Listens to `target` and returns the function that stops. The SDK's cache is empty after a cold start, so
 * a snapshot from it reports a disconnect and never replaces stored records.
 */
export function startFirestoreListener(
  target: Target,
  schema: z.ZodType<object>,
  observer: ListenerObserver,
): () => void {
  const source = { path: target.path, schema };
  return target.documentId === undefined
    ? listenToQuery(source, target, observer)
    : listenToDocument(source, target.documentId, observer);
}

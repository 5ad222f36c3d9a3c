import {
  getFirestore,
  type DocumentReference,
  type Query as FirestoreQuery,
  type QuerySnapshot,
  type Transaction,
} from "firebase-admin/firestore";
import { parseRecord, type Collection } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import type { Query } from "@/domain/query";
import type { WithId } from "@/domain/records/fields";

export type { Transaction };

export function runTransaction<Result>(
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction(update);
}

export function getReference(collection: Collection<unknown>, id: string): DocumentReference {
  return getFirestore().collection(collection.path).doc(id);
}

export function buildQuery<Fields>({
  collection,
  where = [],
  orderBy,
  limit,
}: Query<Fields>): FirestoreQuery {
  let query: FirestoreQuery = getFirestore().collection(collection.path);
  for (const filter of where) query = query.where(...filter);
  if (orderBy) query = query.orderBy(...orderBy);
  return limit ? query.limit(limit) : query;
}

function parseSnapshot<Fields>(collection: Collection<Fields>, snapshot: QuerySnapshot): WithId<Fields>[] {
  return snapshot.docs
    .map((document) => parseRecord(collection, document.id, document.data()))
    .filter((record) => record !== null);
}

export async function listRecords<Fields>(
  query: Query<Fields>,
  transaction?: Transaction,
): Promise<WithId<Fields>[]> {
  const firestoreQuery = buildQuery(query);
  return parseSnapshot(
    query.collection,
    await (transaction ? transaction.get(firestoreQuery) : firestoreQuery.get()),
  );
}

export async function findRecord<Fields>(
  collection: Collection<Fields>,
  id: string,
  transaction?: Transaction,
): Promise<WithId<Fields> | null> {
  const reference = getReference(collection, id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? parseRecord(collection, id, snapshot.data()) : null;
}

/** Like `findRecord`, but throws a "notFound" AppError for a missing document. */
export async function getRecord<Fields>(
  collection: Collection<Fields>,
  id: string,
  transaction?: Transaction,
): Promise<WithId<Fields>> {
  const record = await findRecord(collection, id, transaction);
  if (!record) throw new AppError("notFound");
  return record;
}

/** A transaction or a write batch. */
export type Writer = {
  set(reference: DocumentReference, fields: object): unknown;
  update(reference: DocumentReference, fields: object): unknown;
  delete(reference: DocumentReference): unknown;
};

/** Commits writes that need no reads, atomically. */
export async function commitWrites(addWrites: (writer: Writer) => void): Promise<void> {
  const batch = getFirestore().batch();
  addWrites(batch);
  await batch.commit();
}

export function setRecord<Fields extends object>(
  writer: Writer,
  collection: Collection<Fields>,
  record: WithId<NoInfer<Fields>>,
): void {
  // Encoding also validates, and removes `id` and any derived field.
  writer.set(getReference(collection, record.id), collection.schema.encode(record) as object);
}

/** Replaces top-level fields of an existing document. */
export function updateRecord<Fields extends object>(
  writer: Writer,
  collection: Collection<Fields>,
  id: string,
  fields: Partial<NoInfer<Fields>>,
): void {
  writer.update(getReference(collection, id), fields);
}

export function deleteRecord(writer: Writer, collection: Collection<unknown>, id: string): void {
  writer.delete(getReference(collection, id));
}

import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { commitWrites, type Writer } from "../../core/database";

const PAGE_SIZE = 200;

/** Reads pages until `query` is empty, so `processPage` has to make each document stop matching it. */
export async function drainQuery(
  query: Query,
  processPage: (documents: QueryDocumentSnapshot[]) => Promise<void>,
): Promise<void> {
  const firstPage = query.limit(PAGE_SIZE);
  for (let page = await firstPage.get(); !page.empty; page = await firstPage.get()) {
    await processPage(page.docs);
  }
}

/** Like `drainQuery`, for writes that need no further reads. Each page is one commit. */
export function rewriteMatches(
  query: Query,
  addWrite: (writer: Writer, document: QueryDocumentSnapshot) => unknown,
): Promise<void> {
  return drainQuery(query, (documents) =>
    commitWrites((writer) => documents.forEach((document) => addWrite(writer, document))),
  );
}

export function deleteMatches(query: Query): Promise<void> {
  return rewriteMatches(query.select(), (writer, document) => writer.delete(document.ref));
}

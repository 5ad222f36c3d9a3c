import type { QueryConstraints } from "@/domain/query";

export type CachedRecord = { id: string } & Record<string, unknown>;

/** What a listener watches: a query on the collection at `path`, or one document of it. */
export type Target = QueryConstraints & { path: string; documentId?: string };

/** True when `target` is the document at `documentPath` or lies beneath it. */
export function isTargetWithin(target: Target, documentPath: string): boolean {
  return `${target.path}/${target.documentId ?? ""}/`.startsWith(`${documentPath}/`);
}

import { createSelector } from "@reduxjs/toolkit";
import { useEffect, useMemo } from "react";
import { useSelector } from "react-redux";
import type { z } from "zod";
import type { Collection } from "@/domain/collections";
import type { LoadStatus } from "@/domain/loadStatus";
import type { Query } from "@/domain/query";
import type { WithId } from "@/domain/records/fields";
import { findAccountData } from "./accountData";
import { startFirestoreListener } from "./cache/firestoreListener";
import { createQuerySelector, type CachedResult } from "./cache/querySelector";
import type { Target } from "./cache/target";
import { useIsOnline } from "./connectivity";

export type QueryResult<Data> = {
  /** Includes this device's unsent writes. Keeps its identity until it changes. */
  data: Data;
  /** "ready" once there is a result, live or cached; "failed" when there is none and no connection. */
  status: LoadStatus;
  /** When a cached result was last in sync; null while the result is live or absent. */
  staleSince: number | null;
};

export type QueryOptions = {
  /** Stores the result on the device, for use after an offline start. */
  keepOffline?: boolean;
  /**
   * Names the cache entry in place of the query's constraints. When the constraints change (a date moves on,
   * a limit grows), the previous result is shown until the new one arrives.
   */
  cacheName?: string;
};

function getLoadStatus({ hasSynced, hasFailed }: CachedResult, isOnline: boolean): LoadStatus {
  if (hasSynced) return "ready";
  return hasFailed || !isOnline ? "failed" : "loading";
}

function useTargets<Fields extends object>(
  targets: Target[],
  schema: z.ZodType<Fields> | undefined,
  { keepOffline = false, cacheName }: QueryOptions,
): QueryResult<WithId<Fields>[]>[] {
  // Callers build queries during render, so targets are compared by value.
  const targetsJson = JSON.stringify(targets);
  const keyedTargets = useMemo(
    () =>
      (JSON.parse(targetsJson) as Target[]).map((target) => ({
        key: cacheName ? `${target.path}#${cacheName}` : JSON.stringify(target),
        target,
      })),
    [targetsJson, cacheName],
  );

  useEffect(() => {
    const listeners = findAccountData()?.listeners;
    if (!listeners || !schema) return;
    const unsubscribeFunctions = keyedTargets.map(({ key, target }) =>
      listeners.subscribe({
        key,
        target,
        keepOffline,
        startListener: (observer) => startFirestoreListener(target, schema, observer),
      }),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [keyedTargets, schema, keepOffline]);

  const selectResults = useMemo(
    () =>
      createSelector(
        keyedTargets.map(({ key, target }) => createQuerySelector(key, target)),
        (...results: CachedResult[]) => results,
      ),
    [keyedTargets],
  );
  const results = useSelector(selectResults);
  const isOnline = useIsOnline();
  return useMemo(
    () =>
      results.map((result) => ({
        // Every cached record was parsed with `schema`, by its listener or by `saveRecord`.
        data: result.records as WithId<Fields>[],
        status: getLoadStatus(result, isOnline),
        staleSince: result.staleSince,
      })),
    [results, isOnline],
  );
}

const SKIPPED_RESULT: QueryResult<never[]> = { data: [], status: "ready", staleSince: null };

/** Listens to several queries of one record type, such as one per dog. */
export function useQueries<Fields extends object>(
  queries: Query<Fields>[],
  options: QueryOptions = {},
): QueryResult<WithId<Fields>[]>[] {
  const targets = queries.map(({ collection, ...constraints }) => ({
    path: collection.path,
    ...constraints,
  }));
  return useTargets(targets, queries[0]?.collection.schema, options);
}

/** Listens to a query. A null `query` reads nothing and gives an empty, ready result. */
export function useQuery<Fields extends object>(
  query: Query<Fields> | null,
  options: QueryOptions = {},
): QueryResult<WithId<Fields>[]> {
  return useQueries(query ? [query] : [], options)[0] ?? SKIPPED_RESULT;
}

/** Listens to several documents of one record type. `data` is null for a document that does not exist. */
export function useDocuments<Fields extends object>(
  documents: { collection: Collection<Fields>; id: string }[],
  options: QueryOptions = {},
): QueryResult<WithId<Fields> | null>[] {
  const targets = documents.map(({ collection, id }) => ({ path: collection.path, documentId: id }));
  const results = useTargets(targets, documents[0]?.collection.schema, options);
  return useMemo(() => results.map((result) => ({ ...result, data: result.data[0] ?? null })), [results]);
}

const SKIPPED_DOCUMENT_RESULT: QueryResult<null> = { ...SKIPPED_RESULT, data: null };

/** Listens to a document. A null `id` reads nothing and gives a null, ready result. */
export function useDocument<Fields extends object>(
  collection: Collection<Fields>,
  id: string | null,
  options: QueryOptions = {},
): QueryResult<WithId<Fields> | null> {
  return useDocuments(id === null ? [] : [{ collection, id }], options)[0] ?? SKIPPED_DOCUMENT_RESULT;
}

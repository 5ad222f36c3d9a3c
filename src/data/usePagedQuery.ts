import { useMemo, useState } from "react";
import type { Query } from "@/domain/query";
import type { WithId } from "@/domain/records/fields";
import { useQuery, type QueryOptions, type QueryResult } from "./useQuery";

type PagedResult<Item> = QueryResult<Item[]> & { hasMore: boolean; loadMore: () => void };

type PagingOptions = QueryOptions & { cacheName: string; pageSize: number; firstPageSize?: number };

/** Listens to a query whose limit grows by `pageSize` with each `loadMore`. */
export function usePagedQuery<Fields extends object>(
  createQuery: (limit: number) => Query<Fields>,
  { pageSize, firstPageSize = pageSize, ...options }: PagingOptions,
): PagedResult<WithId<Fields>> {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  // The extra record shows whether another page exists.
  const result = useQuery(createQuery(visibleCount + 1), options);
  const data = useMemo(() => result.data.slice(0, visibleCount), [result.data, visibleCount]);
  return {
    ...result,
    data,
    hasMore: result.data.length > visibleCount,
    loadMore: () => setVisibleCount(visibleCount + pageSize),
  };
}

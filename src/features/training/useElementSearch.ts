import { useDeferredValue, useMemo, useState } from "react";
import { useQuery } from "@/data/useQuery";
import type { LoadStatus } from "@/domain/loadStatus";
import { queryElementsByTitle, queryElementsOfTypes } from "@/domain/queries/training";
import type { ElementType, MethodElement } from "@/domain/records/element";
import { sortByTitle } from "@/domain/sorting";
import { matchesSearch } from "@/domain/typedInput";
import { useCurrentUser } from "../account/CurrentUserContext";

const INITIAL_LIMIT = 30;

export type ElementSearch = {
  /** The elements loaded so far, ordered by title. */
  elements: MethodElement[];
  /** The status of the first page. */
  status: LoadStatus;
  matches: MethodElement[];
  /** Not "ready" while `matches` covers only a part of the elements. */
  matchStatus: LoadStatus;
  loadNextPage: () => void;
};

/** Lists the user's elements of `types` in pages. The remainder is read only when a search needs it. */
export function useElementSearch(types: readonly ElementType[], searchText: string): ElementSearch {
  const { userId } = useCurrentUser();
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const [needsAllElements, setNeedsAllElements] = useState(false);
  const page = useQuery(queryElementsByTitle(userId, types, limit), { cacheName: `byTitle-${types.join()}` });
  const all = useQuery(needsAllElements ? queryElementsOfTypes(userId, types) : null);
  const exceedsFirstPage = page.data.length >= INITIAL_LIMIT;
  if (searchText !== "" && exceedsFirstPage && !needsAllElements) setNeedsAllElements(true);

  const hasAllElements = needsAllElements && all.status === "ready";
  const elements = useMemo(() => {
    if (hasAllElements) return sortByTitle(all.data);
    // Firestore's order is case-sensitive. Pages keep it, so that a later page only appends rows.
    return exceedsFirstPage ? page.data : sortByTitle(page.data);
  }, [hasAllElements, exceedsFirstPage, all.data, page.data]);

  const deferredSearchText = useDeferredValue(searchText);
  const matches = useMemo(
    () => elements.filter((element) => matchesSearch(element.title, deferredSearchText)),
    [elements, deferredSearchText],
  );

  return {
    elements,
    status: page.status,
    matches,
    matchStatus: needsAllElements && searchText !== "" ? all.status : page.status,
    loadNextPage() {
      if (!needsAllElements && page.data.length >= limit) setLimit(limit * 2);
    },
  };
}

import { useDeferredValue, useMemo } from "react";
import type { LoadStatus } from "@/domain/loadStatus";
import type { ElementType, MethodElement } from "@/domain/records/element";
import { sortByTitle } from "@/domain/training/sortByTitle";
import { matchesSearch } from "@/domain/typedInput";
import { useElements } from "../methodology/useElements";

type ElementSearch = {
  /** Every element of the requested types, ordered by title. */
  elements: MethodElement[];
  matches: MethodElement[];
  status: LoadStatus;
};

export function useElementSearch(types: readonly ElementType[], searchText: string): ElementSearch {
  const { data: allElements, status } = useElements();
  const deferredSearchText = useDeferredValue(searchText);
  // Callers pass `types` as an array literal, so it is compared by value.
  const typesKey = types.join();
  const elements = useMemo(() => {
    const includedTypes = typesKey.split(",");
    return sortByTitle(allElements.filter((element) => includedTypes.includes(element.type)));
  }, [allElements, typesKey]);
  const matches = useMemo(
    () => elements.filter((element) => matchesSearch(element.title, deferredSearchText)),
    [elements, deferredSearchText],
  );
  return { elements, matches, status };
}

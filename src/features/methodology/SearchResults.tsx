import { useMemo, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { createElementSearch } from "@/domain/methodology/searchElements";
import { ElementList } from "./ElementList";
import { useElements } from "./useElements";

/** Searches all six types. Mounting it loads the whole methodology. */
export function SearchResults({ searchText }: { searchText: string }): ReactElement {
  const { data: elements, status } = useElements();
  const searchElements = useMemo(() => createElementSearch(elements), [elements]);
  const matches = useMemo(() => searchElements(searchText), [searchElements, searchText]);
  if (status !== "ready") return <LoadState status={status} />;
  return (
    <ElementList
      data={matches}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={<EmptyState icon="magnify" message="Nothing matches that. Try another word." />}
    />
  );
}

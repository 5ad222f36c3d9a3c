import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { useQuery } from "@/data/useQuery";
import { queryElementsOfType } from "@/domain/queries/methodology";
import type { ElementType } from "@/domain/records/element";
import { routes } from "@/domain/routes";
import { useCurrentUser } from "../account/CurrentUserContext";
import { PendingReviews } from "../handoutImport/PendingReviews";
import { ELEMENT_GUIDANCE } from "./elementGuidance";
import { ElementList } from "./ElementList";
import { StarterLibraryCard } from "./StarterLibraryCard";
import { TypeTabs, type TypeTabsProps } from "./TypeTabs";

const INITIAL_LIMIT = 25;

/** One tab of the methodology. Its query starts small and doubles whenever the end of the list comes near. */
export function ElementsOfType({ type, onSelectType }: TypeTabsProps): ReactElement {
  const [limitsByType, setLimitsByType] = useState<Partial<Record<ElementType, number>>>({});
  const limit = limitsByType[type] ?? INITIAL_LIMIT;
  const query = queryElementsOfType(useCurrentUser().userId, type, limit);
  const { data: elements, status } = useQuery(query, { cacheName: `tab-${type}` });

  function loadMoreElements(): void {
    if (elements.length >= limit) setLimitsByType({ ...limitsByType, [type]: limit * 2 });
  }

  const header = (
    <View className="gap-8 pb-8">
      <View className="-mx-12 flex-row flex-wrap">
        <Button
          label="Import a handout"
          icon="file-import-outline"
          variant="plain"
          isCompact
          className="grow"
          onPress={() => router.push(routes.importHandout)}
        />
        <Button
          label="Programs"
          icon="playlist-check"
          variant="plain"
          isCompact
          className="grow"
          onPress={() => router.push(routes.programs)}
        />
      </View>
      <PendingReviews />
      <TypeTabs type={type} onSelectType={onSelectType} />
    </View>
  );
  const emptyState = (
    <>
      <StarterLibraryCard />
      <EmptyState icon={ELEMENT_TYPES[type].icon} message={ELEMENT_GUIDANCE[type].emptyMessage} />
    </>
  );
  return (
    <ElementList
      data={elements}
      onEndReached={loadMoreElements}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={status === "ready" ? emptyState : <LoadState status={status} />}
      ListFooterComponent={elements.length > 0 && elements.length < limit ? <StarterLibraryCard /> : null}
    />
  );
}

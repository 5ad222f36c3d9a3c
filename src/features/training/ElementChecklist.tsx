import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { ELEMENT_TYPES } from "@/components/elementTypes";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadState } from "@/components/ui/LoadState";
import { Row } from "@/components/ui/Row";
import { SCREEN_CONTENT_STYLE } from "@/components/ui/ScreenFrame";
import type { MethodElement } from "@/domain/records/element";
import { formatCount, joinDetails } from "@/domain/text";
import { spacing } from "@/theme/dimensions";
import type { ElementSearch } from "./useElementSearch";

const CONTENT_STYLE = { ...SCREEN_CONTENT_STYLE, gap: spacing[2] };

type ElementChecklistProps = {
  search: ElementSearch;
  selectedIds: string[];
  /** Listed, but not selectable. */
  assignedIds: string[];
  onToggle: (elementId: string) => void;
};

export function ElementChecklist({
  search,
  selectedIds,
  assignedIds,
  onToggle,
}: ElementChecklistProps): ReactElement {
  function renderElement({ id, type, title, steps }: MethodElement): ReactElement {
    const { icon, label } = ELEMENT_TYPES[type];
    if (assignedIds.includes(id)) return <Row icon="check" title={title} subtitle="Already in the plan" />;
    return (
      <Row
        role="checkbox"
        icon={icon}
        title={title}
        subtitle={joinDetails([label, steps.length > 0 && formatCount(steps.length, "step")])}
        isSelected={selectedIds.includes(id)}
        onPress={() => onToggle(id)}
      />
    );
  }

  return (
    <FlatList
      data={search.matches}
      onEndReached={search.loadNextPage}
      renderItem={({ item }) => renderElement(item)}
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_STYLE}
      ListEmptyComponent={
        search.matchStatus === "ready" ? (
          <EmptyState icon="magnify" message="Nothing matches that search." />
        ) : null
      }
      ListFooterComponent={<LoadState status={search.matchStatus} />}
    />
  );
}

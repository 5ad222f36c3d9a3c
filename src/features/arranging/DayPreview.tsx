import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { showToast } from "@/components/ui/Toast";
import { isMovable, type DayItem } from "@/domain/arranging/dayItem";
import { groupItems, type ItemGroup } from "@/domain/arranging/groupItems";
import { clearItemTime, moveItem } from "@/domain/arranging/moveItem";
import { SortableList } from "../sortable/SortableList";
import { ItemTimeSheet } from "./ItemTimeSheet";
import { GroupHeading, ItemRow } from "./PreviewRows";
import type { ArrangementState } from "./useArrangement";

/** Headings and items share one list, so that a drag can cross groups. A heading's `item` is null. */
type PreviewRow = { key: string; group: ItemGroup; item: DayItem | null };

function listGroupRows(group: ItemGroup): PreviewRow[] {
  return [
    { key: group.type === "window" ? group.window.start : group.type, group, item: null },
    ...group.items.map((item) => ({ key: item.key, group, item })),
  ];
}

export function DayPreview({
  state,
  isManual,
}: {
  state: ArrangementState;
  isManual: boolean;
}): ReactElement {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const { day, editItems } = state;
  const rows = groupItems(day.items, day.windows).flatMap(listGroupRows);
  const selectedItem = day.items.filter(isMovable).find(({ key }) => key === selectedKey);

  function dropItem(item: DayItem, group: ItemGroup, index: number): void {
    if (group.type === "window") {
      const items = moveItem(day, item, { window: group.window, index });
      if (items) editItems(items);
      else showToast({ message: `There isn't enough free time there for ${item.title}.` });
    } else if (group.type === "outsideWindows") {
      setSelectedKey(item.key);
    } else if (group.type === "untimed" || item.time !== null) {
      editItems(clearItemTime(day, item));
    }
  }

  function handleReorder(reorderedRows: PreviewRow[], movedRow: PreviewRow): void {
    const rowsAbove = reorderedRows.slice(0, reorderedRows.indexOf(movedRow));
    const headingIndex = rowsAbove.findLastIndex((row) => row.item === null);
    const heading = rowsAbove[headingIndex];
    if (heading && movedRow.item) dropItem(movedRow.item, heading.group, rowsAbove.length - headingIndex - 1);
  }

  function renderRow({ key, group, item }: PreviewRow, handle: ReactElement | null): ReactElement {
    if (!item) return <GroupHeading key={key} group={group} />;
    return <ItemRow key={key} item={item} handle={handle} onPress={() => setSelectedKey(key)} />;
  }

  if (rows.length === 0)
    return <EmptyState icon="calendar-blank-outline" message="Nothing is planned for this day." />;
  return (
    <View className="-mt-12">
      {isManual ? (
        rows.map((row) => renderRow(row, null))
      ) : (
        <SortableList
          items={rows}
          getKey={(row) => row.key}
          getLabel={(row) => row.item?.title ?? ""}
          isFixed={(row) => row.item === null || !isMovable(row.item)}
          renderItem={(row, { handle }) => renderRow(row, handle)}
          onReorder={handleReorder}
          onPressHandle={(row) => setSelectedKey(row.key)}
        />
      )}
      {selectedItem && (
        <ItemTimeSheet
          state={state}
          item={selectedItem}
          isManual={isManual}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </View>
  );
}

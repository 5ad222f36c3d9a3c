import { Suspense, useState, type ReactElement } from "react";
import { View } from "react-native";
import { playDragHaptic } from "@/device/haptics";
import { DragHandle } from "./DragHandle";
import { MoveSheet } from "./MoveSheet";
import { DraggableRows } from "./platformRows";
import type { DraggableRowsProps, SortableListProps } from "./sortableProps";

function PlaceholderRows<Item>(props: DraggableRowsProps<Item>): ReactElement {
  const { items, getKey, getLabel, isFixed, renderItem, onPressHandle, rowGap } = props;
  return (
    <View testID="sortable-placeholder" style={{ gap: rowGap }}>
      {items.map((item, index) => {
        const handle = isFixed(item) ? null : (
          <DragHandle itemLabel={getLabel(item, index)} onPress={() => onPressHandle(item)} />
        );
        return <View key={getKey(item)}>{renderItem(item, { index, handle, isPlaceholder: true })}</View>;
      })}
    </View>
  );
}

/** A list that is reordered by dragging a row's handle or by tapping it. It does not scroll by itself. */
export function SortableList<Item>(props: SortableListProps<Item>): ReactElement {
  const { items, getKey, getLabel, isFixed = () => false, onReorder, rowGap = 0 } = props;
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const onPressHandle = props.onPressHandle ?? ((item: Item) => setSelectedKey(getKey(item)));
  const rowsProps = { ...props, isFixed, rowGap, onPressHandle };
  const selectedIndex = items.findIndex((item) => getKey(item) === selectedKey);
  const selectedItem = items[selectedIndex];

  function moveItem(item: Item, toIndex: number): void {
    const otherItems = items.filter((other) => other !== item);
    setSelectedKey(null);
    playDragHaptic();
    onReorder([...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)], item);
  }

  return (
    <>
      <Suspense fallback={<PlaceholderRows {...rowsProps} />}>
        <DraggableRows {...rowsProps} />
      </Suspense>
      {selectedItem !== undefined && (
        <MoveSheet
          itemLabel={getLabel(selectedItem, selectedIndex)}
          index={selectedIndex}
          minIndex={items.findIndex(isFixed) === 0 ? 1 : 0}
          maxIndex={items.length - 1}
          onMove={(toIndex) => moveItem(selectedItem, toIndex)}
          onClose={() => setSelectedKey(null)}
        />
      )}
    </>
  );
}

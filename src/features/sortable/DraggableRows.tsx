import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Sortable, { type SortableGridDragEndParams } from "react-native-sortables";
import { playDragHaptic } from "@/device/haptics";
import { durationsMs } from "@/theme/dimensions";
import { DragHandle } from "./DragHandle";
import type { DraggableRowsProps } from "./sortableProps";

/** Replaces the root view's default `flex: 1`, which collapses inside a scroll view. */
const ROOT_STYLE = { width: "100%" } as const;

export function DraggableRows<Item>({
  items,
  getKey,
  getLabel,
  isFixed,
  renderItem,
  onReorder,
  onPressHandle,
  rowGap,
}: DraggableRowsProps<Item>): ReactElement {
  // Releasing a dragged handle also counts as a press of it.
  const didDragRef = useRef(false);
  const [orderBeforeDrop, setOrderBeforeDrop] = useState<string | null>(null);
  const [refusedDropCount, setRefusedDropCount] = useState(0);
  const order = items.map(getKey).join();

  // The grid keeps a dropped order until its keys change, so a refused drop remounts it.
  if (orderBeforeDrop !== null) {
    setOrderBeforeDrop(null);
    if (orderBeforeDrop === order) setRefusedDropCount(refusedDropCount + 1);
  }

  function handleDragStart(): void {
    didDragRef.current = true;
    playDragHaptic();
  }

  function handleDragEnd({ data, fromIndex, toIndex }: SortableGridDragEndParams<Item>): void {
    const movedItem = data[toIndex];
    if (fromIndex === toIndex || movedItem === undefined) return;
    setOrderBeforeDrop(order);
    onReorder(data, movedItem);
  }

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    if (isFixed(item)) {
      return (
        <Sortable.Handle mode={index === 0 ? "fixed-order" : "non-draggable"}>
          {renderItem(item, { index, handle: null, isPlaceholder: false })}
        </Sortable.Handle>
      );
    }
    const handle = (
      <Sortable.Handle>
        <DragHandle
          itemLabel={getLabel(item, index)}
          onPressIn={() => (didDragRef.current = false)}
          onPress={() => {
            if (!didDragRef.current) onPressHandle(item);
            didDragRef.current = false;
          }}
        />
      </Sortable.Handle>
    );
    return (
      <View className="rounded-button bg-page">
        {renderItem(item, { index, handle, isPlaceholder: false })}
      </View>
    );
  }

  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <Sortable.Grid
        key={refusedDropCount}
        data={items}
        keyExtractor={getKey}
        renderItem={renderRow}
        rowGap={rowGap}
        customHandle
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={0.6}
        activationAnimationDuration={durationsMs.short}
        dropAnimationDuration={durationsMs.short}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={handleDragStart}
        onOrderChange={playDragHaptic}
        onDragEnd={handleDragEnd}
      />
    </GestureHandlerRootView>
  );
}

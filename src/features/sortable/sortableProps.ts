import type { ReactElement } from "react";

export type SortableRow = {
  index: number;
  /** The drag handle, for the caller to position in its row; null for a fixed item. */
  handle: ReactElement | null;
  /** True while the drag library loads. A placeholder row is remounted, so it must not take typed input. */
  isPlaceholder: boolean;
};

export type SortableListProps<Item> = {
  items: Item[];
  getKey: (item: Item) => string;
  /** Completes the handle's name, "Move …". */
  getLabel: (item: Item, index: number) => string;
  /** A fixed item cannot be picked up. Other items move past it, unless it is the first item. */
  isFixed?: (item: Item) => boolean;
  renderItem: (item: Item, row: SortableRow) => ReactElement;
  /** To refuse a move, leave `items` unchanged: the row then returns to its position. */
  onReorder: (items: Item[], movedItem: Item) => void;
  /** Replaces the "Move up" and "Move down" sheet that a tap on the handle opens. */
  onPressHandle?: (item: Item) => void;
  rowGap?: number;
};

export type DraggableRowsProps<Item> = Required<SortableListProps<Item>>;

import type { ReactElement } from "react";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";

type MoveSheetProps = {
  itemLabel: string;
  index: number;
  minIndex: number;
  maxIndex: number;
  onMove: (toIndex: number) => void;
  onClose: () => void;
};

/** Reorders a row without dragging. */
export function MoveSheet({
  itemLabel,
  index,
  minIndex,
  maxIndex,
  onMove,
  onClose,
}: MoveSheetProps): ReactElement {
  const moves = [
    { title: "Move to the top", icon: "arrow-collapse-up", toIndex: minIndex, isShown: index > minIndex + 1 },
    { title: "Move up", icon: "arrow-up", toIndex: index - 1, isShown: index > minIndex },
    { title: "Move down", icon: "arrow-down", toIndex: index + 1, isShown: index < maxIndex },
    {
      title: "Move to the end",
      icon: "arrow-collapse-down",
      toIndex: maxIndex,
      isShown: index < maxIndex - 1,
    },
  ] as const;
  return (
    <Sheet title={`Move ${itemLabel}`} onClose={onClose}>
      {moves
        .filter((move) => move.isShown)
        .map(({ title, icon, toIndex }) => (
          <Row key={title} title={title} icon={icon} trailing={null} onPress={() => onMove(toIndex)} />
        ))}
    </Sheet>
  );
}

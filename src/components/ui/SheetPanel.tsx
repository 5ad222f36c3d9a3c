import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "./IconButton";
import { SheetScrollView } from "./keyboard";
import { Heading } from "./Text";

export type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Set to false when `children` scroll by themselves. */
  isScrollable?: boolean;
}>;

/** A covered panel stays mounted, so that it keeps its state. */
export function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  isCovered,
  children,
}: SheetProps & { isCovered: boolean }): ReactElement {
  return (
    <View
      className={`z-10 w-full max-w-column shrink gap-8 self-center rounded-card bg-page py-16 ${isCovered ? "hidden" : ""}`}
    >
      <View className="flex-row items-center gap-12 px-16">
        <Heading variant="title" numberOfLines={3} className="flex-1">
          {title}
        </Heading>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {isScrollable ? (
        <SheetScrollView>{children}</SheetScrollView>
      ) : (
        <View className="shrink gap-12">{children}</View>
      )}
      {footer ? <View className="gap-8 px-16 pt-8">{footer}</View> : null}
    </View>
  );
}

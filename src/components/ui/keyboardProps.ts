import type { PropsWithChildren } from "react";
import type { ViewStyle } from "react-native";

export type KeyboardScrollViewProps = PropsWithChildren<{
  /** The space to keep between the focused field and the keyboard. */
  bottomOffset: number;
  contentContainerStyle: ViewStyle;
}>;

export type KeyboardFooterProps = PropsWithChildren<{ bottomInset: number }>;

import type { PropsWithChildren, RefCallback } from "react";
import type { ScrollView, ViewStyle } from "react-native";

export type KeyboardScrollViewProps = PropsWithChildren<{
  /** The space to keep between the focused field and the keyboard. */
  bottomOffset: number;
  contentContainerStyle: ViewStyle;
  scrollRef?: RefCallback<ScrollView>;
}>;

export type KeyboardFooterProps = PropsWithChildren<{ bottomInset: number; isSticky: boolean }>;

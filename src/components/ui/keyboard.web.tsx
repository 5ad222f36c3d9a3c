import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, View } from "react-native";
import type { KeyboardFooterProps, KeyboardScrollViewProps } from "./keyboardProps";

// A browser scrolls the focused field into view by itself, so the web build omits the keyboard library.

export { Fragment as KeyboardProvider } from "react";

export function KeyboardScrollView({
  contentContainerStyle,
  scrollRef,
  children,
}: KeyboardScrollViewProps): ReactElement {
  // tabIndex lets a keyboard user scroll a screen that has no controls.
  return (
    <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={contentContainerStyle}>
      {children}
    </ScrollView>
  );
}

export function KeyboardFooter({ children }: KeyboardFooterProps): ReactElement {
  return <View>{children}</View>;
}

export function KeyboardPaddedView({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1">{children}</View>;
}

export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView className="grow-0" contentContainerClassName="gap-12 px-16">
      {children}
    </ScrollView>
  );
}

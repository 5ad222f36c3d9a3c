import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { ScrollView, TextInput, View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { spacing } from "@/theme/dimensions";
import type { KeyboardFooterProps, KeyboardScrollViewProps } from "./keyboardProps";

export { KeyboardProvider } from "react-native-keyboard-controller";

export function KeyboardScrollView({ scrollRef, ...props }: KeyboardScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} ref={scrollRef} keyboardShouldPersistTaps="handled" />;
}

export function KeyboardFooter({ bottomInset, isSticky, children }: KeyboardFooterProps): ReactElement {
  return (
    <KeyboardStickyView enabled={isSticky} offset={{ opened: bottomInset }}>
      {children}
    </KeyboardStickyView>
  );
}

/** Fills its parent and shrinks by the keyboard's height. */
export function KeyboardPaddedView({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolls to the focused field when the keyboard shrinks the sheet. */
export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing[32]), animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={scrollToFocusedInput}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
    >
      <View ref={contentRef} collapsable={false} className="gap-12 px-16">
        {children}
      </View>
    </ScrollView>
  );
}

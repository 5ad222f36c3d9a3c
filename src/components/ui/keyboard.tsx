import type { PropsWithChildren, ReactElement } from "react";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import type { KeyboardFooterProps, KeyboardScrollViewProps } from "./keyboardProps";

export { KeyboardProvider } from "react-native-keyboard-controller";

export function KeyboardScrollView({ scrollRef, ...props }: KeyboardScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} ref={scrollRef} keyboardShouldPersistTaps="handled" />;
}

export function KeyboardFooter({ bottomInset, children }: KeyboardFooterProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: bottomInset }}>{children}</KeyboardStickyView>;
}

/** Fills its parent and shrinks by the keyboard's height. */
export function KeyboardPaddedView({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}

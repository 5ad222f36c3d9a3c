import { use, useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { IsScreenFocusedContext } from "./ShellContext";

/** Announces each new `message` on the focused screen. Phones need this, because they ignore `aria-live` on text. */
export function useAnnouncement(
  message: string | undefined,
  { announcesOnMount }: { announcesOnMount: boolean },
): void {
  const isScreenFocused = use(IsScreenFocusedContext);
  const previousMessageRef = useRef(announcesOnMount ? undefined : message);
  useEffect(() => {
    const hasChanged = message !== previousMessageRef.current;
    previousMessageRef.current = message;
    if (message && hasChanged && isScreenFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isScreenFocused]);
}

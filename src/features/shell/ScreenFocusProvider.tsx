import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { IsScreenFocusedContext } from "@/components/ui/ShellContext";

export function ScreenFocusProvider({ children }: PropsWithChildren): ReactElement {
  return <IsScreenFocusedContext value={useIsFocused()}>{children}</IsScreenFocusedContext>;
}

import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { usePalette } from "@/theme/usePalette";
import { ScreenFocusProvider } from "./ScreenFocusProvider";

/** A native stack without the system header; screens draw their own. */
export function AppStack(): ReactElement {
  const palette = usePalette();
  return (
    <Stack
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
    />
  );
}

import { useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";
import { ScreenFocusProvider } from "./ScreenFocusProvider";

/** Hides a tab that is not selected. On the web it would otherwise stay reachable by keyboard. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === key);
  return (
    <View className={isSelected ? "flex-1" : "hidden"}>
      <ScreenFocusProvider>{children}</ScreenFocusProvider>
    </View>
  );
}

import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";
import { palettes, type Palette } from "./colors";

function subscribeToColorScheme(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Unlike react-native-web's `useColorScheme`, this sees a change between the first render and its effects. */
export function useColorSchemeName(): "light" | "dark" {
  return useSyncExternalStore(subscribeToColorScheme, Appearance.getColorScheme) === "dark"
    ? "dark"
    : "light";
}

/** Color values for props that cannot take a class name, such as SVG fills. */
export function usePalette(): Palette {
  return palettes[useColorSchemeName()];
}

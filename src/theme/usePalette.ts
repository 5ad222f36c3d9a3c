import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";
import { createObservable } from "@/domain/observable";
import { palettes, type Palette } from "./colors";

// One subscription for the whole app: in Chromium, reading the media query during a render can suppress its event.
const currentColorScheme = createObservable(Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) => currentColorScheme.setValue(colorScheme));

export function useColorSchemeName(): "light" | "dark" {
  const colorScheme = useSyncExternalStore(currentColorScheme.subscribe, currentColorScheme.getValue);
  return colorScheme === "dark" ? "dark" : "light";
}

/** Color values for props that cannot take a class name, such as SVG fills. */
export function usePalette(): Palette {
  return palettes[useColorSchemeName()];
}

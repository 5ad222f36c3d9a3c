import { useColorScheme } from "react-native";
import { palettes, type Palette } from "./colors";

/** Color values for props that cannot take a class name, such as SVG fills. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? palettes.dark : palettes.light;
}

import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 370;

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}

import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { fontFamilies } from "@/theme/typography";
import { iconFont } from "./ui/Icon";

const FONTS = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
  ...iconFont,
};

/** True once loading has finished. After a failure the app starts with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null;
}

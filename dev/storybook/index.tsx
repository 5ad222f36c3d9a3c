import "@/theme/global.css";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { useAppFonts } from "@/components/useAppFonts";
import { view } from "./storybook.requires";

const StorybookUi = view.getStorybookUI({ storage: AsyncStorage });

function StorybookApp(): ReactElement | null {
  return useAppFonts() ? <StorybookUi /> : null;
}

registerRootComponent(StorybookApp);

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { AppRoot } from "@/features/shell/AppRoot";

const { firebase, publicUrl } = Constants.expoConfig?.extra ?? {};

function ProductionApp(): ReactElement {
  return <AppRoot services={{ firebaseOptions: firebase, publicUrl }} />;
}

registerRootComponent(ProductionApp);

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { parseReleaseConfiguration } from "@/data/releaseConfiguration";
import { AppRoot } from "@/features/shell/AppRoot";
import { MissingConfigurationScreen } from "@/features/shell/MissingConfigurationScreen";

const configuration = parseReleaseConfiguration(Constants.expoConfig?.extra ?? {});

function ProductionApp(): ReactElement {
  if ("services" in configuration) return <AppRoot services={configuration.services} />;
  return <MissingConfigurationScreen variableNames={configuration.invalidVariableNames} />;
}

registerRootComponent(ProductionApp);

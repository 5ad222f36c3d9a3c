import { registerRootComponent } from "expo";
import { router } from "expo-router";
import type { ReactElement } from "react";
import type { AppServices } from "@/data/services";
import { AppRoot } from "@/features/shell/AppRoot";
import { billingStandIn } from "./billing";
import { emulatorServices } from "./emulators";
import { isPushEnabled, pushStandIn } from "./push";

const services: AppServices = {
  ...emulatorServices,
  billing: billingStandIn,
  pushGateway: isPushEnabled() ? pushStandIn : undefined,
};

// Lets the benchmark and the browser console open any screen: `router.push("/settings")`.
Object.assign(globalThis, { router });

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);

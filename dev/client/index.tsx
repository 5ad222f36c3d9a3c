import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import type { AppServices } from "@/data/services";
import { AppRoot } from "@/features/shell/AppRoot";
import { billingStandIn } from "./billing";
import { emulatorServices } from "./emulators";

const services: AppServices = { ...emulatorServices, billing: billingStandIn };

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);

import { registerRootComponent } from "expo";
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

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);

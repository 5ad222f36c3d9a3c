import type { ServerServices } from "../../functions/src/services";
import { getAppUrl, getFunctionsUrl, getProcessPorts } from "../ports";
import { mailStandIn } from "../standIns/mail/mail";

/** The emulators' addresses, without any stand-in. */
export function createEmulatorServices(): ServerServices {
  return {
    getPublicUrl: () => getAppUrl(getProcessPorts()),
    getFunctionsUrl: () => getFunctionsUrl(getProcessPorts()),
  };
}

export function createDevServices(): ServerServices {
  return { ...createEmulatorServices(), mail: mailStandIn };
}

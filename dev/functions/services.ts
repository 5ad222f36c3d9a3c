import type { ServerServices } from "../../functions/src/services";
import { getAppUrl, getFunctionsUrl, getProcessPorts } from "../ports";
import { assistantStandIn } from "../standIns/assistant/assistant";
import { googleStandInConfig } from "../standIns/google/config";
import { mailStandIn } from "../standIns/mail/mail";
import { pushStandIn } from "../standIns/push/push";

/** The emulators' addresses, without any stand-in. */
export function createEmulatorServices(): ServerServices {
  return {
    getPublicUrl: () => getAppUrl(getProcessPorts()),
    getFunctionsUrl: () => getFunctionsUrl(getProcessPorts()),
  };
}

export function createDevServices(): ServerServices {
  return {
    ...createEmulatorServices(),
    assistant: assistantStandIn,
    mail: mailStandIn,
    pushGateway: pushStandIn,
    googleCalendar: googleStandInConfig,
  };
}

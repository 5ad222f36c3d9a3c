import { findAuthUser } from "@/data/auth/authUser";
import { callServer } from "@/data/callServer";
import type { Billing } from "@/data/services";
import { getLoopbackUrl } from "../ports";
import { devBillingCallable } from "../standIns/billing/callable";
import { ports } from "./emulators";

export const billingStandIn: Billing = {
  getPlan: async () => ({
    name: "Treatpouch Pro",
    price: "$19.99",
    period: "month",
    terms:
      "Renews every month until you cancel. Cancel any time in Settings. This test store charges nothing.",
    managementUrl: `${getLoopbackUrl(ports.standIns)}/billing/${(await findAuthUser())?.uid}`,
  }),
  purchase: () => callServer(devBillingCallable, { action: "purchase" }),
  restore: () => callServer(devBillingCallable, { action: "restore" }),
};

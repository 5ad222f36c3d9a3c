import { getCapabilitiesCallable } from "@/domain/callables/accounts";
import { allowAnyone } from "../core/guards";
import { defineHandler } from "../core/handler";

export const getCapabilities = defineHandler(
  getCapabilitiesCallable,
  allowAnyone,
  async (_, { services }) => ({
    hasAssistant: Boolean(services.assistant),
    hasMail: Boolean(services.mail),
    hasGoogleCalendar: Boolean(services.googleCalendar?.getClient()),
  }),
);

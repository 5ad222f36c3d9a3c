import { z } from "zod";
import { defineCallable } from "../callable";
import { nameSchema, timezoneSchema } from "../records/fields";
import { roleSchema } from "../records/user";

/** Creates the caller's profile and account together. A repeated call changes nothing. */
export const completeSignUpCallable = defineCallable({
  name: "completeSignUp",
  input: z.object({ role: roleSchema, displayName: nameSchema, timezone: timezoneSchema }),
  output: z.null(),
});

/** Reports which optional services the operator handed to the server. */
export const getCapabilitiesCallable = defineCallable({
  name: "getCapabilities",
  input: z.object({}),
  output: z.object({ hasAssistant: z.boolean(), hasMail: z.boolean(), hasGoogleCalendar: z.boolean() }),
});

import { z } from "zod";
import { defineCallable } from "@/domain/callable";
import { planTierSchema } from "@/domain/records/user";

export const devBillingCallable = defineCallable({
  name: "devBilling",
  input: z.object({ action: z.enum(["purchase", "restore"]) }),
  output: planTierSchema,
  dedicated: { timeoutSeconds: 60, memory: "256MiB" },
});

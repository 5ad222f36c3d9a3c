import { setPlanTier } from "../../../functions/src/accounts/setPlanTier";
import { requireAccount } from "../../../functions/src/core/guards";
import { defineHandler } from "../../../functions/src/core/handler";
import { devBillingCallable } from "./callable";

export const devBilling = defineHandler(
  devBillingCallable,
  requireAccount,
  async ({ action }, { userId, account }) => {
    if (action === "restore") return account.planTier;
    await setPlanTier(userId, "pro");
    return "pro" as const;
  },
);

import { requireAccount } from "../../../functions/src/core/guards";
import { defineHandler } from "../../../functions/src/core/handler";
import { devBillingCallable } from "./callable";
import { hasRestorablePurchase, setStoreState } from "./store";

export const devBilling = defineHandler(
  devBillingCallable,
  requireAccount,
  async ({ action }, { userId, account }) => {
    if (action === "restore" && !(await hasRestorablePurchase(userId))) return account.planTier;
    await setStoreState(userId, { planTier: "pro", isRestorable: true });
    return "pro" as const;
  },
);

import { z } from "zod";
import { defineCollection, type Collection } from "@/domain/collections";
import type { PlanTier } from "@/domain/records/user";
import { setPlanTier } from "../../../functions/src/accounts/setPlanTier";
import { commitWrites, findRecord, setRecord } from "../../../functions/src/core/database";

const PURCHASE_ID = "pro";

const purchaseSchema = z.object({ isRestorable: z.boolean() });

/** Stored beneath the account, so that it survives a restart of the emulators and is deleted with the account. */
function getPurchases(userId: string): Collection<z.infer<typeof purchaseSchema>> {
  return defineCollection(`accounts/${userId}/devPurchases`, purchaseSchema);
}

type StoreState = { planTier: PlanTier; isRestorable: boolean };

export async function setStoreState(userId: string, { planTier, isRestorable }: StoreState): Promise<void> {
  await setPlanTier(userId, planTier);
  await commitWrites((writer) => setRecord(writer, getPurchases(userId), { id: PURCHASE_ID, isRestorable }));
}

export async function hasRestorablePurchase(userId: string): Promise<boolean> {
  return (await findRecord(getPurchases(userId), PURCHASE_ID))?.isRestorable ?? false;
}

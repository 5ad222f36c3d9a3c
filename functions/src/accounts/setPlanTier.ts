import { collections } from "@/domain/collections";
import type { PlanTier } from "@/domain/records/user";
import { commitWrites, updateRecord } from "../core/database";

/** The only code that changes a tier. A billing webhook and the operator's script both call it. */
export function setPlanTier(userId: string, planTier: PlanTier): Promise<void> {
  return commitWrites((writer) => updateRecord(writer, collections.accounts, userId, { planTier }));
}

import { collections } from "@/domain/collections";
import { getCreditBalance } from "@/domain/credits";
import { AppError } from "@/domain/errors";
import { assertPro } from "@/domain/planTier";
import type { Account } from "@/domain/records/user";
import { updateRecord, type Transaction } from "../core/database";
import type { Caller } from "../core/guards";

function assertCreditRemains(account: Account, nowMs: number): void {
  const { remainingCount, allowance } = getCreditBalance(account, nowMs);
  if (remainingCount > 0) return;
  const userMessage = `You've used this month's ${allowance} assistant credits.`;
  assertPro(account, userMessage);
  throw new AppError("limitExceeded", userMessage);
}

/** Call before sending anything to the assistant. */
export function assertAssistantAllowed({ account, profile }: Caller, nowMs: number): void {
  if (profile.assistantConsentAt === null)
    throw new AppError("forbidden", "Allow the assistant first, then try again.");
  assertCreditRemains(account, nowMs);
}

/**
 * Charges one credit, or throws when none remains. Call it in the transaction that stores the assistant's
 * result, with `account` read in that transaction: a failure then costs nothing, and the limit holds under
 * simultaneous calls.
 */
export function chargeCredit(transaction: Transaction, account: Account, nowMs: number): void {
  assertCreditRemains(account, nowMs);
  const { usedCount, periodStart } = getCreditBalance(account, nowMs);
  updateRecord(transaction, collections.accounts, account.id, {
    assistantCreditsUsed: usedCount + 1,
    creditsPeriodStart: periodStart,
  });
}

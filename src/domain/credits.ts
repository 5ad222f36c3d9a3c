import { addMonths, countMonthsBetween, getLocalDate, type LocalDate } from "./dates";
import { LIMITS } from "./limits";
import type { Account } from "./records/user";

export type CreditBalance = {
  allowance: number;
  usedCount: number;
  remainingCount: number;
  periodStart: LocalDate;
  renewsOn: LocalDate;
};

type CreditFields = Pick<Account, "planTier" | "assistantCreditsUsed" | "creditsPeriodStart" | "createdAt">;

/** Periods are UTC months counted from the sign-up date, so a short month does not shift later renewals. */
export function getCreditBalance(account: CreditFields, nowMs: number): CreditBalance {
  const today = getLocalDate(nowMs, "utc");
  const firstPeriodStart = getLocalDate(account.createdAt, "utc");
  const monthCount = countMonthsBetween(firstPeriodStart, today);
  const periodIndex = addMonths(firstPeriodStart, monthCount) <= today ? monthCount : monthCount - 1;
  const periodStart = addMonths(firstPeriodStart, periodIndex);
  const allowance = LIMITS.monthlyCredits[account.planTier];
  const usedCount = account.creditsPeriodStart < periodStart ? 0 : account.assistantCreditsUsed;
  return {
    allowance,
    usedCount,
    remainingCount: Math.max(0, allowance - usedCount),
    periodStart,
    renewsOn: addMonths(firstPeriodStart, periodIndex + 1),
  };
}

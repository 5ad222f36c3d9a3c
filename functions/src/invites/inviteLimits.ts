import { DAY_MS } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { LIMITS } from "@/domain/limits";
import type { Household } from "@/domain/records/household";
import { tryConsumeRateLimit } from "../core/rateLimit";

export function assertBelowMemberLimit({ memberIds }: Household): void {
  if (memberIds.length < LIMITS.householdMemberCount) return;
  throw new AppError(
    "limitExceeded",
    `This household is full. It can have up to ${LIMITS.householdMemberCount} people.`,
  );
}

/** Counts one use of a daily quota of `userId`, and throws when it is exhausted. */
export async function consumeDailyQuota(
  quotaName: "invites" | "invite emails",
  userId: string,
  nowMs: number,
): Promise<void> {
  const maxCount = LIMITS.dailyInviteCount;
  if (await tryConsumeRateLimit({ key: `${quotaName}:${userId}`, maxCount, windowMs: DAY_MS }, nowMs)) return;
  throw new AppError("limitExceeded", `You can send ${maxCount} ${quotaName} a day. Try again tomorrow.`);
}

import { randomUUID } from "node:crypto";
import { deleteAccountCallable } from "@/domain/callables/accounts";
import { MINUTE_MS } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { accountDeletions } from "@/domain/records/accountRecords";
import { findRecord, runTransaction, setRecord } from "../../core/database";
import { requireSignIn } from "../../core/guards";
import { defineHandler } from "../../core/handler";
import { revokeAccess } from "./revokeAccess";

const MAX_SIGN_IN_AGE_MS = 10 * MINUTE_MS;

/** From this write on, `resumeAccountDeletions` finishes the deletion whatever happens to the request. */
export function recordAccountDeletion(userId: string, nowMs: number): Promise<void> {
  return runTransaction(async (transaction) => {
    if (await findRecord(accountDeletions, userId, transaction)) return;
    setRecord(transaction, accountDeletions, {
      id: userId,
      anonymousId: randomUUID(),
      isAccessRevoked: false,
      requestedAt: nowMs,
    });
  });
}

/** Needs no account document, so that it can be repeated and can delete an unfinished sign-up. */
export const deleteAccount = defineHandler(
  deleteAccountCallable,
  requireSignIn,
  async (_, { userId, token, nowMs }) => {
    if (nowMs - token.auth_time * 1_000 > MAX_SIGN_IN_AGE_MS) throw new AppError("recentSignInRequired");
    await recordAccountDeletion(userId, nowMs);
    await revokeAccess(userId);
    return null;
  },
);

import { completeSignUpCallable } from "@/domain/callables/accounts";
import { collections } from "@/domain/collections";
import { AppError } from "@/domain/errors";
import { accountDeletions } from "@/domain/records/accountRecords";
import { findRecord, runTransaction } from "../core/database";
import { requireSignIn } from "../core/guards";
import { defineHandler } from "../core/handler";
import { findAuthUser } from "./authUsers";
import { writeNewUser } from "./writeNewUser";

export const completeSignUp = defineHandler(
  completeSignUpCallable,
  requireSignIn,
  (input, { userId, nowMs }) =>
    runTransaction(async (transaction) => {
      const [account, deletion] = await Promise.all([
        findRecord(collections.accounts, userId, transaction),
        findRecord(accountDeletions, userId, transaction),
      ]);
      if (account) return null;
      // An ID token outlives its deleted user by up to an hour, and must not bring the account back.
      const authUser = await findAuthUser({ uid: userId });
      if (deletion || !authUser) throw new AppError("unauthenticated", "This account has been deleted.");
      writeNewUser(transaction, { ...input, userId, email: authUser.email ?? "" }, nowMs);
      return null;
    }),
);

import { completeSignUpCallable } from "@/domain/callables/accounts";
import { collections } from "@/domain/collections";
import { findRecord, runTransaction } from "../core/database";
import { requireSignIn } from "../core/guards";
import { defineHandler } from "../core/handler";
import { writeNewUser } from "./writeNewUser";

export const completeSignUp = defineHandler(
  completeSignUpCallable,
  requireSignIn,
  (input, { userId, token, nowMs }) =>
    runTransaction(async (transaction) => {
      const account = await findRecord(collections.accounts, userId, transaction);
      if (!account) writeNewUser(transaction, { ...input, userId, email: token.email ?? "" }, nowMs);
      return null;
    }),
);

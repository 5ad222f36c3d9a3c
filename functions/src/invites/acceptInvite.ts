import { acceptInviteCallable } from "@/domain/callables/invites";
import { AppError } from "@/domain/errors";
import { describeUnusableInvite } from "@/domain/households/inviteText";
import { invitesCollection } from "@/domain/records/invite";
import { runTransaction, setRecord } from "../core/database";
import { requireAccount } from "../core/guards";
import { defineHandler } from "../core/handler";
import { createAcceptanceNotices } from "./acceptanceNotices";
import { evaluateInvite, findInviteByToken } from "./inviteRecords";
import { joinAsHelper } from "./joinAsHelper";
import { joinAsOwner } from "./joinAsOwner";

export const acceptInvite = defineHandler(
  acceptInviteCallable,
  requireAccount,
  async ({ token, merges }, caller) => {
    const accepted = await runTransaction(async (transaction) => {
      const storedInvite = await findInviteByToken(token, transaction);
      if (storedInvite?.acceptance && storedInvite.usedBy === caller.userId)
        return { invite: storedInvite, acceptance: storedInvite.acceptance };

      const result = await evaluateInvite(storedInvite, caller, transaction);
      if (result.status !== "pending")
        throw new AppError(
          result.status === "unknown" ? "notFound" : "conflict",
          describeUnusableInvite(result),
        );
      const { invite } = result;
      const joinResult =
        invite.kind === "client"
          ? await joinAsOwner(transaction, { client: result, owner: caller.profile, merges }, caller.nowMs)
          : joinAsHelper(transaction, result, caller.profile);
      setRecord(transaction, invitesCollection, {
        ...invite,
        state: "used",
        usedBy: caller.userId,
        acceptance: joinResult.acceptance,
      });
      return { invite, ...joinResult };
    });
    await createAcceptanceNotices(accepted.invite, accepted, caller);
    return accepted.acceptance;
  },
);

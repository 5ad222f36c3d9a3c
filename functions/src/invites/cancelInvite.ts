import { cancelInviteCallable } from "@/domain/callables/invites";
import { collections } from "@/domain/collections";
import { runTransaction, updateRecord } from "../core/database";
import { requireHouseholdOwner } from "../core/guards";
import { defineHandler } from "../core/handler";
import { getOwnedHouseholdRecords } from "../households/householdRecords";
import { markInvitesCancelled } from "./inviteRecords";

export const cancelInvite = defineHandler(
  cancelInviteCallable,
  requireHouseholdOwner,
  ({ householdId, inviteId }, { userId }) =>
    runTransaction(async (transaction) => {
      const { household } = await getOwnedHouseholdRecords(householdId, userId, transaction);
      const invite = household.pendingInvites.find(({ id }) => id === inviteId);
      if (!invite) return null;
      markInvitesCancelled(transaction, [invite]);
      updateRecord(transaction, collections.households, householdId, {
        pendingInvites: household.pendingInvites.filter(({ id }) => id !== inviteId),
      });
      return null;
    }),
);

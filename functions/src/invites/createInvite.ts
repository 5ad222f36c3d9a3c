import { createInviteCallable } from "@/domain/callables/invites";
import { collections } from "@/domain/collections";
import { DAY_MS } from "@/domain/dates";
import { AppError } from "@/domain/errors";
import { hasFamilyJoined } from "@/domain/households/household";
import { LIMITS } from "@/domain/limits";
import { assertPro } from "@/domain/planTier";
import { invitesCollection, type Invite } from "@/domain/records/invite";
import { findRecord, runTransaction, setRecord, updateRecord } from "../core/database";
import { requireHouseholdOwner } from "../core/guards";
import { defineHandler } from "../core/handler";
import { createToken } from "../core/tokens";
import { getOwnedHouseholdRecords } from "../households/householdRecords";
import { assertBelowMemberLimit, consumeDailyQuota } from "./inviteLimits";
import { getInviteUrl, markInvitesCancelled } from "./inviteRecords";

const MAX_PENDING_INVITE_COUNT = LIMITS.householdMemberCount;

export const createInvite = defineHandler(
  createInviteCallable,
  requireHouseholdOwner,
  async ({ householdId, inviteId, label, replacedInviteId }, caller) => {
    const { userId, nowMs } = caller;
    const kind = hasFamilyJoined(caller.household) ? "helper" : "client";
    if (kind === "client") assertPro(caller.account);
    assertBelowMemberLimit(caller.household);
    await consumeDailyQuota("invites", userId, nowMs);

    const storedInvite = await runTransaction(async (transaction) => {
      const { household } = await getOwnedHouseholdRecords(householdId, userId, transaction);
      const existingInvite = await findRecord(invitesCollection, inviteId, transaction);
      if (existingInvite?.createdBy === userId) return existingInvite;
      if (existingInvite) throw new AppError("forbidden");

      const replacedInvites = household.pendingInvites.filter(
        (pending) => pending.id === replacedInviteId || pending.kind === "client",
      );
      const keptInvites = household.pendingInvites.filter((pending) => !replacedInvites.includes(pending));
      if (keptInvites.length >= MAX_PENDING_INVITE_COUNT) {
        throw new AppError(
          "limitExceeded",
          `A household can have ${MAX_PENDING_INVITE_COUNT} invites waiting. Cancel one first.`,
        );
      }
      const expiresAt = nowMs + LIMITS.inviteLifetimeDays * DAY_MS;
      const invite: Invite = {
        id: inviteId,
        token: createToken(),
        kind,
        householdId,
        state: "pending",
        createdBy: userId,
        createdAt: nowMs,
        expiresAt,
        usedBy: null,
        acceptance: null,
      };
      markInvitesCancelled(transaction, replacedInvites);
      setRecord(transaction, invitesCollection, invite);
      updateRecord(transaction, collections.households, householdId, {
        pendingInvites: [...keptInvites, { id: inviteId, kind, label, createdAt: nowMs, expiresAt }],
      });
      return invite;
    });
    return { url: getInviteUrl(storedInvite, caller.services) };
  },
);

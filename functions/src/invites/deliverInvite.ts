import {
  emailInviteCallable,
  getClientInviteLinkCallable,
  getInviteLinkCallable,
} from "@/domain/callables/invites";
import { AppError } from "@/domain/errors";
import { isInviteExpired } from "@/domain/households/inviteLinks";
import { formatInviteHeadline } from "@/domain/households/inviteText";
import { LIMITS } from "@/domain/limits";
import type { Household } from "@/domain/records/household";
import { invitesCollection, type Invite } from "@/domain/records/invite";
import { getRecord } from "../core/database";
import { requireHouseholdOwner, requireHouseholdOwnerOrTrainer } from "../core/guards";
import { defineHandler } from "../core/handler";
import { listHouseholdDogs } from "../households/householdRecords";
import { consumeDailyQuota } from "./inviteLimits";
import { getInviteUrl } from "./inviteRecords";

async function getPendingInvite(household: Household, inviteId: string, nowMs: number): Promise<Invite> {
  const pending = household.pendingInvites.find(({ id }) => id === inviteId);
  if (!pending) throw new AppError("notFound", "This invite has been used or canceled.");
  if (isInviteExpired(pending, nowMs)) throw new AppError("conflict", "This invite has expired. Resend it.");
  return getRecord(invitesCollection, inviteId);
}

export const getInviteLink = defineHandler(
  getInviteLinkCallable,
  requireHouseholdOwner,
  async ({ inviteId }, { household, services, nowMs }) => ({
    url: getInviteUrl(await getPendingInvite(household, inviteId, nowMs), services),
  }),
);

export const getClientInviteLink = defineHandler(
  getClientInviteLinkCallable,
  requireHouseholdOwnerOrTrainer,
  async (_, { household, services, nowMs }) => {
    const pending = household.pendingInvites.find(({ kind }) => kind === "client");
    if (!pending || isInviteExpired(pending, nowMs)) return null;
    return { url: getInviteUrl(await getRecord(invitesCollection, pending.id), services) };
  },
);

export const emailInvite = defineHandler(
  emailInviteCallable,
  requireHouseholdOwner,
  async ({ inviteId, email }, { household, profile, services, nowMs }) => {
    if (!services.mail) throw new AppError("unavailable", "Email isn't set up here. Share the link instead.");
    const invite = await getPendingInvite(household, inviteId, nowMs);
    await consumeDailyQuota("invite emails", profile.id, nowMs);
    const dogs = await listHouseholdDogs(household.id);
    const dogNames = dogs.filter((dog) => !dog.archived).map((dog) => dog.name);
    const headline = formatInviteHeadline(invite.kind, profile.displayName, dogNames);
    await services.mail.send({
      to: email,
      replyTo: profile.email,
      subject: headline,
      text: [
        `${headline} on Treatpouch, one daily list for practice, meals, walks and medication.`,
        `Open this link to join. It's free.\n${getInviteUrl(invite, services)}`,
        `The link works once, for up to ${LIMITS.inviteLifetimeDays} days. If you weren't expecting it, you can ignore this email.`,
      ].join("\n\n"),
    });
    return null;
  },
);

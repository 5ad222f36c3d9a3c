import {
  emailInviteCallable,
  getClientInviteLinkCallable,
  getInviteLinkCallable,
  type InviteLink,
} from "@/domain/callables/invites";
import { AppError } from "@/domain/errors";
import { isInviteExpired } from "@/domain/households/inviteLinks";
import { formatInviteHeadline } from "@/domain/households/inviteText";
import { LIMITS } from "@/domain/limits";
import { invitesCollection } from "@/domain/records/invite";
import { getRecord } from "../core/database";
import { requireHouseholdOwner, requireHouseholdOwnerOrTrainer, type HouseholdCaller } from "../core/guards";
import { defineHandler, type RequestContext } from "../core/handler";
import { listHouseholdDogs } from "../households/householdRecords";
import { consumeDailyQuota } from "./inviteLimits";
import { getInviteUrl } from "./inviteRecords";

async function findInviteLink(
  inviteId: string,
  { household, profile, services }: HouseholdCaller & RequestContext,
): Promise<InviteLink | null> {
  const pendingInvite = household.pendingInvites.find(({ id }) => id === inviteId);
  if (!pendingInvite) return null;
  const [invite, dogs] = await Promise.all([
    getRecord(invitesCollection, inviteId),
    listHouseholdDogs(household.id),
  ]);
  const dogNames = dogs.filter((dog) => !dog.archived).map((dog) => dog.name);
  return {
    url: getInviteUrl(invite, services),
    headline: formatInviteHeadline(invite.kind, profile.displayName, dogNames),
    label: pendingInvite.label,
    expiresAt: invite.expiresAt,
    contactEmail: household.contactEmail,
  };
}

export const getInviteLink = defineHandler(
  getInviteLinkCallable,
  requireHouseholdOwner,
  ({ inviteId }, caller) => findInviteLink(inviteId, caller),
);

export const getClientInviteLink = defineHandler(
  getClientInviteLinkCallable,
  requireHouseholdOwnerOrTrainer,
  async (_, caller) => {
    const invite = caller.household.pendingInvites.find(({ kind }) => kind === "client");
    return invite && !isInviteExpired(invite, caller.nowMs) ? findInviteLink(invite.id, caller) : null;
  },
);

export const emailInvite = defineHandler(
  emailInviteCallable,
  requireHouseholdOwner,
  async ({ inviteId, email }, caller) => {
    const { services, profile, nowMs } = caller;
    if (!services.mail) throw new AppError("unavailable", "Email isn't set up here. Share the link instead.");
    const link = await findInviteLink(inviteId, caller);
    if (!link) throw new AppError("notFound", "This invite has been used or canceled.");
    if (isInviteExpired(link, nowMs)) throw new AppError("conflict", "This invite has expired. Resend it.");
    await consumeDailyQuota("invite emails", profile.id, nowMs);
    await services.mail.send({
      to: email,
      replyTo: profile.email,
      subject: link.headline,
      text: [
        `${link.headline} on Treatpouch, one daily list for practice, meals, walks and medication.`,
        `Open this link to join. It's free.\n${link.url}`,
        `The link works once, for up to ${LIMITS.inviteLifetimeDays} days. If you weren't expecting it, you can ignore this email.`,
      ].join("\n\n"),
    });
    return null;
  },
);

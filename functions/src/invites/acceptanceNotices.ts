import type { Invite } from "@/domain/records/invite";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import type { Caller } from "../core/guards";
import type { RequestContext } from "../core/handler";
import { createHouseholdNotice } from "../households/householdNotice";
import type { JoinResult } from "./inviteRecords";

/** Notifies the inviter, any replaced trainer, and the caller of each medication difference. Safe to repeat. */
export async function createAcceptanceNotices(
  invite: Invite,
  { acceptance: { householdId, medicationDifferences }, replacedTrainerIds = [] }: JoinResult,
  caller: Caller & RequestContext,
): Promise<void> {
  await createHouseholdNotice(
    {
      eventKey: `inviteAccepted:${invite.id}`,
      recipientId: invite.createdBy,
      title: `${caller.profile.displayName} accepted your invite`,
      body: "They can see the daily list and log what they do.",
      href: invite.kind === "client" ? routes.client(householdId) : routes.household,
    },
    caller,
  );
  for (const trainerId of replacedTrainerIds) {
    await createHouseholdNotice(
      {
        eventKey: `trainerReplaced:${invite.id}`,
        recipientId: trainerId,
        title: `${caller.profile.displayName}'s dog has a new trainer`,
        body: "The dog has left your client list, and its upcoming sessions are canceled.",
        href: routes.clients,
      },
      caller,
    );
  }
  for (const [index, { dogId, dogName, trainerItem }] of medicationDifferences.entries()) {
    await createHouseholdNotice(
      {
        eventKey: `medicationDifference:${invite.id}:${index}`,
        recipientId: caller.userId,
        title: `Check ${dogName}'s medication`,
        body: `Your trainer's entry differs from your list, which we kept: ${joinDetails([trainerItem.title, trainerItem.dose])}.`,
        href: routes.dogProfile(dogId),
      },
      caller,
    );
  }
}

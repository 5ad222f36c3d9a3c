import type { Acceptance, Invite } from "@/domain/records/invite";
import { routes } from "@/domain/routes";
import { joinDetails } from "@/domain/text";
import type { Caller } from "../core/guards";
import type { RequestContext } from "../core/handler";
import { createHouseholdNotice } from "../households/householdNotice";

/** Notifies the inviter of the acceptance, and the caller of each medication difference. Safe to repeat. */
export async function createAcceptanceNotices(
  invite: Invite,
  { householdId, medicationDifferences }: Acceptance,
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

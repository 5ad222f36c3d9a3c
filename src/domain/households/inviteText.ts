import type { UnusableInvite } from "../callables/invites";
import type { InviteKind } from "../records/household";
import { joinNames } from "./household";

/** One line that says who invites and to what. It is also a mail subject, so it never holds a line break. */
export function formatInviteHeadline(kind: InviteKind, inviterName: string, dogNames: string[]): string {
  const dogs = joinNames(dogNames) || "their dog";
  const purpose = kind === "client" ? `follow the plan for ${dogs}` : `help with ${dogs}`;
  return `${inviterName} invites you to ${purpose}`.replace(/\s+/g, " ");
}

/** Says why an invite cannot be accepted and what to do next. */
export function describeUnusableInvite({ status, kind }: UnusableInvite): string {
  const advice = kind === "helper" ? "Ask the dog's owner to resend it." : "Ask your trainer to resend it.";
  switch (status) {
    case "used":
      return `This invite was already used. ${advice}`;
    case "expired":
      return `This invite has expired. ${advice}`;
    case "cancelled":
      return `This invite was canceled or replaced by a newer one. ${advice}`;
    case "unknown":
      return "We couldn't find this invite. Check that you have the whole link, or ask for a new one.";
    case "own":
      return "This is an invite that you made. Pass the link on: it still works for the person it's meant for.";
    case "member":
      return "You're already part of this household, so there's nothing more to do.";
  }
}

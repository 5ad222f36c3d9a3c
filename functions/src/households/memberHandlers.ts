import { leaveHouseholdCallable, removeMemberCallable } from "@/domain/callables/households";
import { routes } from "@/domain/routes";
import { requireHouseholdMember, requireHouseholdOwner } from "../core/guards";
import { defineHandler } from "../core/handler";
import { createHouseholdNotice } from "./householdNotice";
import { removeHouseholdMember } from "./membership";

export const removeMember = defineHandler(
  removeMemberCallable,
  requireHouseholdOwner,
  async ({ householdId, memberId }, caller) => {
    if (!caller.household.memberIds.includes(memberId)) return null;
    await removeHouseholdMember(householdId, memberId);
    await createHouseholdNotice(
      {
        eventKey: `memberRemoved:${householdId}:${caller.nowMs}`,
        recipientId: memberId,
        title: `You're no longer in ${caller.profile.displayName}'s household`,
        body: "Their dogs have left your list. Thank you for helping.",
        href: routes.household,
      },
      caller,
    );
    return null;
  },
);

export const leaveHousehold = defineHandler(
  leaveHouseholdCallable,
  requireHouseholdMember,
  async ({ householdId }, caller) => {
    await removeHouseholdMember(householdId, caller.userId);
    await createHouseholdNotice(
      {
        eventKey: `memberLeft:${caller.userId}:${caller.nowMs}`,
        recipientId: caller.household.ownerId,
        title: `${caller.profile.displayName} left your household`,
        body: "Everything they logged is still there.",
        href: routes.household,
      },
      caller,
    );
    return null;
  },
);

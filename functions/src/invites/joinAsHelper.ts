import { collections } from "@/domain/collections";
import type { Profile } from "@/domain/records/user";
import { updateRecord, type Writer } from "../core/database";
import { updateDogAccess } from "../dogs/dogRecords";
import { assertBelowMemberLimit } from "./inviteLimits";
import type { JoinResult, UsableInvite } from "./inviteRecords";

export function joinAsHelper(
  writer: Writer,
  { invite, household, dogs }: UsableInvite,
  helper: Profile,
): JoinResult {
  assertBelowMemberLimit(household);
  const memberIds = [...household.memberIds, helper.id];
  const memberNames = { ...household.memberNames, [helper.id]: helper.displayName };
  const pendingInvites = household.pendingInvites.filter(({ id }) => id !== invite.id);
  updateRecord(writer, collections.households, household.id, { memberIds, memberNames, pendingInvites });
  for (const dog of dogs) updateDogAccess(writer, dog.id, { memberIds });
  const dogIds = dogs.filter((dog) => !dog.archived).map((dog) => dog.id);
  return { acceptance: { householdId: household.id, dogIds, medicationDifferences: [] } };
}

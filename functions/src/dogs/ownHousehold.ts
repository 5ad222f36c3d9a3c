import { randomUUID } from "node:crypto";
import { queryMemberHouseholds } from "@/domain/queries/dogs";
import type { Household } from "@/domain/records/household";
import type { Profile } from "@/domain/records/user";
import { listRecords, type Transaction } from "../core/database";

/** A person owns at most one household of which they are also a member. */
export async function findOwnHousehold(userId: string, transaction?: Transaction): Promise<Household | null> {
  const households = await listRecords(queryMemberHouseholds(userId), transaction);
  return households.find((household) => household.ownerId === userId) ?? null;
}

export function buildOwnHousehold(
  owner: Pick<Profile, "id" | "displayName" | "timezone">,
  nowMs: number,
): Household {
  return {
    id: randomUUID(),
    name: owner.displayName,
    ownerId: owner.id,
    memberIds: [owner.id],
    memberNames: { [owner.id]: owner.displayName },
    trainerIds: [],
    timezone: owner.timezone,
    contactEmail: null,
    pendingInvites: [],
    createdAt: nowMs,
  };
}

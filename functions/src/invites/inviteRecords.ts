import type { UnusableInvite } from "@/domain/callables/invites";
import { isInviteExpired } from "@/domain/households/inviteLinks";
import { queryInviteByToken } from "@/domain/queries/households";
import type { PendingInvite } from "@/domain/records/household";
import { invitesCollection, type Acceptance, type Invite } from "@/domain/records/invite";
import { routes } from "@/domain/routes";
import { listRecords, updateRecord, type Transaction, type Writer } from "../core/database";
import { findHouseholdRecords, type HouseholdRecords } from "../households/householdRecords";
import type { ServerServices } from "../services";

export function getInviteUrl({ token }: Invite, services: ServerServices): string {
  return `${services.getPublicUrl()}${routes.invite(token)}`;
}

export async function findInviteByToken(token: string, transaction?: Transaction): Promise<Invite | null> {
  const [invite] = await listRecords(queryInviteByToken(token), transaction);
  return invite ?? null;
}

/** The caller removes `invites` from their household in the same commit. */
export function markInvitesCancelled(writer: Writer, invites: PendingInvite[]): void {
  for (const { id } of invites) updateRecord(writer, invitesCollection, id, { state: "cancelled" });
}

/** `replacedTrainerIds` are the trainers who lost a dog, because it was merged with the inviter's. */
export type JoinResult = { acceptance: Acceptance; replacedTrainerIds?: string[] };

export type UsableInvite = HouseholdRecords & { status: "pending"; invite: Invite };

/** Decides whether `userId` can accept `invite`. A null `userId` is someone who is signed out. */
export async function evaluateInvite(
  invite: Invite | null,
  { userId, nowMs }: { userId: string | null; nowMs: number },
  transaction?: Transaction,
): Promise<UsableInvite | UnusableInvite> {
  if (!invite) return { status: "unknown", kind: null };
  const { kind, state } = invite;
  if (state !== "pending") return { status: state, kind };
  if (isInviteExpired(invite, nowMs)) return { status: "expired", kind };

  const records = await findHouseholdRecords(invite.householdId, transaction);
  if (!records || (kind === "client" && records.dogs.every((dog) => dog.archived)))
    return { status: "cancelled", kind };
  if (userId === invite.createdBy) return { status: "own", kind };
  if (userId !== null && records.household.memberIds.includes(userId)) return { status: "member", kind };
  return { ...records, status: "pending", invite };
}

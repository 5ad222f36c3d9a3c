import type { Household } from "../records/household";
import type { Summary } from "../records/progress";
import { sortByText, sortByTitle } from "../sorting";
import { hasFamilyJoined } from "./household";
import { isInviteExpired } from "./inviteLinks";

export type Client = {
  /** The family's name as this trainer knows it. */
  title: string;
  household: Household;
  /** Only the dogs that are linked to this trainer, by name. */
  summaries: Summary[];
  /** The names and the address that a search matches. */
  searchableText: string;
};

export type ClientStatus = "joined" | "notInvited" | "invited" | "inviteExpired";

export function getClientStatus(household: Household, nowMs: number): ClientStatus {
  if (hasFamilyJoined(household)) return "joined";
  const [invite] = household.pendingInvites;
  if (!invite) return "notInvited";
  return isInviteExpired(invite, nowMs) ? "inviteExpired" : "invited";
}

/** Joins a trainer's households with the summaries of their dogs, ordered by the family's name. */
export function listClients(households: Household[], allSummaries: Summary[]): Client[] {
  const summariesByHouseholdId = new Map<string, Summary[]>(households.map(({ id }) => [id, []]));
  for (const summary of allSummaries) summariesByHouseholdId.get(summary.householdId)?.push(summary);

  return sortByTitle(
    households.map((household) => {
      const summaries = sortByText(summariesByHouseholdId.get(household.id) ?? [], ({ dogName }) => dogName);
      const title = summaries[0]?.householdName ?? household.name;
      const dogNames = summaries.map((summary) => summary.dogName);
      const searchableText = [
        title,
        ...dogNames,
        ...Object.values(household.memberNames),
        household.contactEmail,
      ].join(" ");
      return { title, household, summaries, searchableText };
    }),
  );
}

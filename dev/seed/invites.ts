import { randomUUID } from "node:crypto";
import { DAY_MS } from "@/domain/dates";
import type { Dog } from "@/domain/records/dog";
import type { Household } from "@/domain/records/household";
import { invitesCollection, type Invite } from "@/domain/records/invite";
import { getRecord } from "../../functions/src/core/database";
import type { Identity } from "../../functions/src/core/guards";
import { createInvite } from "../../functions/src/invites/createInvite";
import { createEmulatorServices } from "../functions/services";
import { seedDog, seedHousehold, type DogOptions } from "./dogs";
import { seedTrainer, type SeededUser } from "./users";

type InviteOptions = {
  label?: string;
  /** How many days ago the invite was made. From 14 on it has expired. */
  ageDays?: number;
};

/** Creates a client invite for a household that no family has joined, and otherwise a helper invite. */
export async function seedInvite(
  household: Household,
  { label, ageDays = 0 }: InviteOptions = {},
): Promise<Invite> {
  const inviteId = randomUUID();
  await createInvite.handleRequest(
    { userId: household.ownerId } as Identity,
    { householdId: household.id, inviteId, label },
    { services: createEmulatorServices(), nowMs: Date.now() - ageDays * DAY_MS },
  );
  return getRecord(invitesCollection, inviteId);
}

type InvitedClient = { trainer: SeededUser; household: Household; dog: Dog; invite: Invite };

/** Dana's client Rivera, with the dog Biscuit and an invite that nobody has accepted. */
export async function seedInvitedClient(options: DogOptions = {}): Promise<InvitedClient> {
  const trainer = options.trainer ?? (await seedTrainer());
  const household = await seedHousehold({ trainer });
  const dog = await seedDog(household, { ...options, trainer });
  return { trainer, household, dog, invite: await seedInvite(household) };
}

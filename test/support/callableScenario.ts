import { randomUUID } from "node:crypto";
import { parseImportCallable } from "@/domain/callables/methodology";
import { collections } from "@/domain/collections";
import { DEFAULT_ASSIGNMENT_SCHEDULE } from "@/domain/training/assignments";
import type { SeededFamily } from "../../dev/seed/dogs";
import { seedInvite } from "../../dev/seed/invites";
import { seedElement, seedRecord } from "../../dev/seed/plans";
import { seedAssistantConsent } from "../../dev/seed/sessions";
import { seedTrainer, seedUser, type SeededUser } from "../../dev/seed/users";
import { callAs } from "./server";

/** Adds to a trainer and their client family what the rows of `CALLABLE_TABLE` refer to. */
export async function seedCallableScenario({
  trainer,
  owner,
  helper,
  household,
  dog,
}: SeededFamily & { trainer: SeededUser }) {
  const [stranger, otherTrainer, invitee, activity, skill, invite] = await Promise.all([
    seedUser({ planTier: "pro" }),
    seedTrainer(),
    seedUser(),
    seedElement(trainer.id, { title: "Hand target" }),
    seedElement(trainer.id, { type: "skill", title: "Touch" }),
    seedInvite(household),
  ]);
  const program = await seedRecord(collections.programs(trainer.id), {
    id: randomUUID(),
    title: "First steps",
    assignments: [{ elementId: activity.id, ...DEFAULT_ASSIGNMENT_SCHEDULE }],
    milestones: [],
    updatedAt: Date.now(),
  });
  await seedAssistantConsent(trainer);
  const { importId } = await callAs(trainer, parseImportCallable, {
    fileName: "sit.txt",
    contentBase64: Buffer.from("Sit\n\n1. Lure the nose up.\n").toString("base64"),
    usesAssistant: false,
  });
  return {
    users: { trainer, owner, helper, stranger, otherTrainer, invitee },
    householdId: household.id,
    timezone: household.timezone,
    dogId: dog.id,
    elementId: activity.id,
    skillId: skill.id,
    programId: program.id,
    importId,
    token: invite.token,
    // The ids of records that the table's own calls create.
    ownDogId: randomUUID(),
    clientId: randomUUID(),
    inviteId: randomUUID(),
    sessionId: randomUUID(),
    spareSessionId: randomUUID(),
  };
}

export type CallableScenario = Awaited<ReturnType<typeof seedCallableScenario>>;
